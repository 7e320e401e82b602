import { screen, within } from '@testing-library/react-native';
import { buildEntries } from '../buildEntry';
import { readStoredEntries, renderApp, restartApp } from '../renderApp';
import { advanceClock, enterText, pressButton, pressControl } from '../userActions';

it('acceptance 2: a 90-second session opens the Editor at 1:30 and counts 1 after Save', async () => {
  await renderApp();

  await pressButton('Start');
  await advanceClock(90_000);
  await pressButton('Done');
  expect(screen.getByText('1:30')).toBeOnTheScreen();
  await pressButton('Save');

  expect(screen.getByLabelText('1 entry today')).toBeOnTheScreen();
});

it('acceptance 6: an endAt before startAt blocks Save with a message', async () => {
  const services = await renderApp();
  await pressButton('Add entry');
  await pressButton('Add end time');

  await enterText('End time', '08:30');
  await pressButton('Save');

  expect(screen.getByRole('alert', { name: 'End must be after start' })).toBeOnTheScreen();
  expect(await readStoredEntries(services)).toEqual([]);
});

it.each([
  ['home', 'work', 'Place: Home'],
  ['work', 'home', 'Place: Work'],
])(
  'acceptance 12: the most used place group (%s) is listed first',
  async (mostUsed, lessUsed, expectedName) => {
    const entries = [
      ...buildEntries({ count: 3, placeGroup: mostUsed }),
      ...buildEntries({ count: 2, placeGroup: lessUsed }),
    ];
    await renderApp({ entries });

    await pressButton('Add entry');

    const [firstPlace] = within(screen.getByLabelText('Place')).getAllByRole('radio');
    expect(firstPlace).toHaveAccessibleName(expectedName);
  },
);

it('lists a saved entry after a restart', async () => {
  const services = await renderApp();
  await pressButton('Add entry');
  await pressControl('radio', '4 · Smooth log');
  await pressButton('Save');

  await restartApp(services);

  expect(screen.getByRole('button', { name: /^9:00.*4 · Smooth log/ })).toBeOnTheScreen();
});
