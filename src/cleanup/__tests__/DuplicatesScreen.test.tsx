import { screen } from '@testing-library/react-native';
import { buildEntries, TEST_NOW } from '../../../test/buildEntry';
import { readStoredEntries, renderApp } from '../../../test/renderApp';
import { pressButton, pressControl } from '../../../test/userActions';
import { DAY_MS } from '../../utils/timeUnits';

const pair = buildEntries({ count: 2, intervalMs: 5000, shape: 2, lastStartAt: TEST_NOW - DAY_MS });
const triple = buildEntries({ count: 3, intervalMs: 5000, shape: 4 });
const entries = [...pair, ...triple];

function openDuplicates() {
  return renderApp({ url: '/cleanup/duplicates', entries });
}

it('keeps the earliest entry of each group', async () => {
  const services = await openDuplicates();

  await pressButton('Delete 3 duplicates');
  await pressButton('Delete');

  expect(await readStoredEntries(services)).toEqual([pair[0], triple[0]]);
  expect(screen.getByRole('heading', { name: 'No duplicates' })).toBeOnTheScreen();
});

it('keeps every entry of a deselected group', async () => {
  const services = await openDuplicates();

  await pressControl('checkbox', /4 · Smooth log/);
  await pressButton('Delete 1 duplicate');
  await pressButton('Delete');

  expect(await readStoredEntries(services)).toEqual([pair[0], ...triple]);
  expect(screen.getByRole('checkbox', { name: /4 · Smooth log/ })).not.toBeChecked();
});

it('deletes nothing when the confirmation is cancelled', async () => {
  const services = await openDuplicates();

  await pressButton('Delete 3 duplicates');
  await pressButton('Cancel');

  expect(await readStoredEntries(services)).toEqual(entries);
});

it('restores the duplicates on Undo', async () => {
  const services = await openDuplicates();
  await pressButton('Delete 3 duplicates');
  await pressButton('Delete');

  await pressButton('Undo');

  expect(await readStoredEntries(services)).toHaveLength(5);
});
