import { screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { parseLocalTime, TEST_NOW } from '../../../test/buildEntry';
import { readStoredEntries, renderApp, restartApp } from '../../../test/renderApp';
import { doublePressButton, pressButton, suspendApp } from '../../../test/userActions';
import { SESSION_KEY } from '../../storage/sessionStore';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../utils/timeUnits';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn().mockResolvedValue(undefined),
}));

async function runTimer(durationMs, options) {
  const services = await renderApp(options);
  await pressButton('Start');
  await suspendApp(durationMs);
  return services;
}

it.each([
  [HOUR_MS - SECOND_MS, '59:59'],
  [HOUR_MS, '1:00:00'],
  [-MINUTE_MS, '0:00'],
])('after the clock moves by %i ms, shows %s', async (durationMs, expectedText) => {
  await runTimer(durationMs);

  expect(screen.getByRole('timer')).toHaveTextContent(expectedText);
});

it('saves the true duration of a session across a clock change', async () => {
  const services = await runTimer(10 * MINUTE_MS, { now: parseLocalTime('2026-03-08T01:55') });

  await pressButton('Done');
  await pressButton('Save');

  expect(await readStoredEntries(services)).toMatchObject([{ durationSec: 600 }]);
});

it('plays haptic feedback on Start and on Done', async () => {
  impactAsync.mockClear();
  await runTimer(MINUTE_MS);

  await pressButton('Done');

  expect(impactAsync).toHaveBeenCalledTimes(2);
});

it('offers the way back from Home while the session runs', async () => {
  await runTimer(MINUTE_MS);
  await pressButton('Back');

  await pressButton('Back to timer');

  expect(screen.getByRole('timer')).toHaveTextContent('1:00');
});

it('saves one entry and returns Home when Start, Done and Save are each tapped twice', async () => {
  await renderApp();

  await doublePressButton('Start');
  await suspendApp(MINUTE_MS);
  await doublePressButton('Done');
  await doublePressButton('Save');

  expect(screen.getByLabelText('1 entry today')).toBeOnTheScreen();
});

it('hides the Undo of the previous entry, which would cover Done', async () => {
  await renderApp();
  await pressButton('Log 4 · Smooth log now');

  await pressButton('Start');

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

it('keeps the session when the discard is cancelled', async () => {
  await runTimer(MINUTE_MS);
  await pressButton('Discard');

  await pressButton('Keep timing');

  expect(screen.getByRole('timer')).toHaveTextContent('1:00');
});

it('continues a running session after a restart', async () => {
  const services = await runTimer(MINUTE_MS);

  await restartApp(services, { now: TEST_NOW + 3 * MINUTE_MS });
  await pressButton('Back to timer');

  expect(screen.getByRole('timer')).toHaveTextContent('3:00');
});

it('reopens the Editor with the timed duration after a restart that follows Done', async () => {
  const services = await runTimer(MINUTE_MS);
  await pressButton('Done');

  await restartApp(services, { now: TEST_NOW + HOUR_MS });
  await pressButton('Save');

  expect(await readStoredEntries(services)).toMatchObject([{ durationSec: 60 }]);
});

it('opens Home with one entry after a stop between saving and clearing the session', async () => {
  const services = await runTimer(MINUTE_MS);
  await pressButton('Done');
  services.keyValueStore.shouldFailWrite = (key) => key === SESSION_KEY;
  await pressButton('Save');
  services.keyValueStore.shouldFailWrite = () => false;

  await restartApp(services);

  expect(screen.getByLabelText('1 entry today')).toBeOnTheScreen();
});

it('asks before the Editor closes with a timed session', async () => {
  await runTimer(MINUTE_MS);
  await pressButton('Done');

  await pressButton('Back');

  expect(screen.getByText('The visit you just timed isn’t in your log yet.')).toBeOnTheScreen();
});
