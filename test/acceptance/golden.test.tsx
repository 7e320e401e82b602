import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../src/utils/timeUnits';
import { buildEntries } from '../buildEntry';
import { renderApp } from '../renderApp';
import { enterText, longPressButton, pressButton, pressControl } from '../userActions';

const GOLDEN_MESSAGE = 'Your 10th entry this month. This one comes in gold.';
const GOLDEN_DAY_LABEL = /^Wednesday, March 18.*Golden entry/;

function buildTodayEntries(count) {
  return buildEntries({ count, intervalMs: 30 * MINUTE_MS });
}

it('acceptance 4: the 10th entry of a month is golden until an earlier one is deleted', async () => {
  await renderApp({ entries: buildTodayEntries(9) });

  await pressButton('Add entry');
  await pressButton('Save');
  await pressButton(`Golden entry, ${GOLDEN_MESSAGE}`);
  await pressControl('tab', 'Calendar');
  expect(screen.getByText(GOLDEN_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByLabelText(GOLDEN_DAY_LABEL)).toBeOnTheScreen();
  await longPressButton(/^4:00/);
  await pressButton('Delete');
  await pressButton('Delete');

  expect(screen.queryByText(GOLDEN_MESSAGE)).toBeNull();
  expect(screen.queryByLabelText(GOLDEN_DAY_LABEL)).toBeNull();
});

it('removes the golden mark when an edit moves an earlier entry to another month', async () => {
  await renderApp({ url: '/calendar', entries: buildTodayEntries(10) });
  expect(screen.getByLabelText(GOLDEN_DAY_LABEL)).toBeOnTheScreen();

  await pressButton(/^4:00/);
  await enterText('Start date', '2026-02-10');
  await pressButton('Save');

  expect(screen.getByText('9 entries on 1 day')).toBeOnTheScreen();
  expect(screen.queryByLabelText(GOLDEN_DAY_LABEL)).toBeNull();
});

it.each([
  ['4 · Smooth log', 1],
  ['7 · Liquid', 0],
])('for a golden entry with shape %s, shows %i celebrations', async (shape, expectedCount) => {
  await renderApp({ entries: buildTodayEntries(9) });

  await pressButton(`Log ${shape} now`);

  expect(screen.getByLabelText(`Golden entry, ${GOLDEN_MESSAGE}`)).toBeOnTheScreen();
  expect(screen.queryAllByTestId('sparkle-burst', { hidden: true })).toHaveLength(expectedCount);
});
