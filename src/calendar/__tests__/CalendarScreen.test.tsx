import { screen, within } from '@testing-library/react-native';
import { buildEntry, parseLocalTime } from '../../../test/buildEntry';
import { setWindowSize } from '../../../test/deviceState';
import { readStoredEntries, renderApp } from '../../../test/renderApp';
import { pressButton, resizeWindow } from '../../../test/userActions';

const entries = [
  ['2023-07-04T08:00', 1],
  ['2026-03-10T07:00', 4],
  ['2026-03-10T19:00', 6],
  ['2026-03-11T07:00', null],
].map(([time, shape]) => buildEntry({ startAt: parseLocalTime(time), shape }));

function renderCalendar() {
  return renderApp({ url: '/calendar', entries });
}

function getButton(name) {
  return screen.getByRole('button', { name });
}

it('labels each day with its count and dominant shape', async () => {
  await renderCalendar();

  expect(getButton('Tuesday, March 10, 2 entries, 6 · Mush')).toBeOnTheScreen();
  expect(getButton('Wednesday, March 11, 1 entry, No shape recorded')).toBeOnTheScreen();
});

it('summarises the month', async () => {
  await renderCalendar();

  expect(screen.getByText('3 entries on 2 days')).toBeOnTheScreen();
});

it('lists the entries of the pressed day in time order', async () => {
  await renderCalendar();

  await pressButton(/^Tuesday, March 10/);

  const [firstRow, secondRow] = screen.getAllByRole('button', { name: /^7:00/ });
  expect(firstRow).toHaveAccessibleName(/4 · Smooth log/);
  expect(secondRow).toHaveAccessibleName(/6 · Mush/);
});

it('adds an entry on the selected day', async () => {
  const services = await renderApp({ url: '/calendar' });
  await pressButton(/^Monday, March 2,/);

  await pressButton('Add entry on Monday, March 2');
  await pressButton('Save');

  expect(await readStoredEntries(services)).toMatchObject([
    { startAt: parseLocalTime('2026-03-02T09:00') },
  ]);
});

it('jumps to a month of an earlier year', async () => {
  await renderCalendar();
  await pressButton(/Choose month/);

  for (let index = 0; index < 3; index++) {
    await pressButton('Previous year');
  }
  await pressButton('July 2023, 1 entry');

  expect(getButton('Tuesday, July 4, 1 entry, 1 · Pebbles')).toBeOnTheScreen();
});

it('returns to the current month on Today', async () => {
  await renderCalendar();
  await pressButton('Previous month');
  expect(screen.getByText('February 2026')).toBeOnTheScreen();

  await pressButton('Today');

  expect(screen.getByText('March 2026')).toBeOnTheScreen();
});

it('shows the month in its own pane at a width of 700', async () => {
  setWindowSize(700, 900);

  await renderCalendar();

  expect(within(screen.getByTestId('month-pane')).getByText('March 2026')).toBeOnTheScreen();
});

it('keeps the selected day when the window is resized', async () => {
  await renderCalendar();
  await pressButton(/^Tuesday, March 10/);

  await resizeWindow(884, 1104);

  expect(getButton(/^Tuesday, March 10/)).toBeSelected();
});
