import { screen } from '@testing-library/react-native';
import { buildEntry, parseLocalTime } from '../../../test/buildEntry';
import { readStoredEntries, renderApp } from '../../../test/renderApp';
import { enterText, pressButton, pressControl } from '../../../test/userActions';

// 8 March 2026 has 23 hours in America/New_York.
const entries = [
  '2026-02-26T23:59:59',
  '2026-02-27T00:00',
  '2026-03-08T23:59:59',
  '2026-03-09T00:00',
].map((time) => buildEntry({ startAt: parseLocalTime(time) }));

async function selectRange(from, to) {
  const services = await renderApp({ url: '/cleanup/range', entries });
  await enterText('From', from);
  await enterText('To', to);
  return services;
}

it('shows the count, then deletes whole local days including both boundaries', async () => {
  const services = await selectRange('2026-02-27', '2026-03-08');

  await pressButton('Delete 2 entries');
  await pressButton('Delete');

  expect(await readStoredEntries(services)).toEqual([entries[0], entries[3]]);
  expect(screen.getByText('2 entries deleted')).toBeOnTheScreen();
});

it('selects the whole log with All, and restores it on Undo', async () => {
  const services = await renderApp({ url: '/cleanup/range', entries });
  await pressControl('radio', 'All');
  await pressButton('Delete 4 entries');
  await pressButton('Delete');
  expect(screen.getByRole('heading', { name: 'Nothing to delete' })).toBeOnTheScreen();

  await pressButton('Undo');

  expect(await readStoredEntries(services)).toHaveLength(4);
});

it('counts today as the last of "7 days"', async () => {
  await renderApp({ url: '/cleanup/range', entries });

  await pressControl('radio', '7 days');

  expect(screen.getByLabelText('From')).toHaveDisplayValue('2026-03-12');
});

it('disables the button for a range without entries', async () => {
  await selectRange('2026-03-10', '2026-03-12');

  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
});

it.each([
  ['To', '2026-03-01', 'From'],
  ['From', '2026-03-15', 'To'],
])('setting %s to %s, past the other boundary, moves %s', async (label, date, otherLabel) => {
  await selectRange('2026-03-10', '2026-03-12');

  await enterText(label, date);

  expect(screen.getByLabelText(otherLabel)).toHaveDisplayValue(date);
});

it('reports a failed write and keeps the entries', async () => {
  const services = await selectRange('2026-02-27', '2026-03-08');
  services.keyValueStore.shouldFailWrite = () => true;

  await pressButton('Delete 2 entries');
  await pressButton('Delete');

  expect(screen.getByText(/^That didn’t work/)).toBeOnTheScreen();
  expect(await readStoredEntries(services)).toEqual(entries);
});
