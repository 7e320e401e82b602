import { screen } from '@testing-library/react-native';
import { buildEntries } from '../../../test/buildEntry';
import { renderApp } from '../../../test/renderApp';
import { pressButton, pressControl } from '../../../test/userActions';
import { DAY_MS } from '../../utils/timeUnits';

/** Every second day has the tag "dairy" and a loose shape. */
function buildAlternatingLog(count) {
  return buildEntries({ count, intervalMs: DAY_MS, shape: 4 }).map((entry, index) =>
    index % 2 === 0 ? { ...entry, tags: ['dairy'], shape: 6 } : entry,
  );
}

it('opens from Habits and states how many more days each group needs', async () => {
  await renderApp({ url: '/insights', entries: buildAlternatingLog(17) });

  await pressControl('tab', 'Habits');
  await pressButton('Compare tags');

  expect(screen.getByText('Needs 1 more day with this tag.')).toBeOnTheScreen();
  expect(screen.getByText('Needs 2 more days without this tag.')).toBeOnTheScreen();
});

it.each([
  [20, 'Loose (6–7) on 10 of 10 days with dairy, 0 of 10 days without. This could be chance.'],
  [
    40,
    'Loose (6–7) on 20 of 20 days with dairy, 0 of 20 days without. More than chance usually explains.',
  ],
])('captions the counts of %i days', async (dayCount, expectedName) => {
  await renderApp({ url: '/tag-comparison', entries: buildAlternatingLog(dayCount) });

  expect(screen.getByRole('img', { name: expectedName })).toBeOnTheScreen();
});

it('shows an empty state for a log without tags', async () => {
  await renderApp({ url: '/tag-comparison', entries: buildEntries({ count: 3 }) });

  expect(screen.getByRole('heading', { name: 'No tags to compare yet' })).toBeOnTheScreen();
});
