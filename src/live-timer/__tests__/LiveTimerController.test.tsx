import { screen } from '@testing-library/react-native';
import { buildEntry, TEST_NOW } from '../../../test/buildEntry';
import {
  createSeededServices,
  readStoredEntries,
  renderApp,
  restartApp,
} from '../../../test/renderApp';
import {
  buildSession,
  getLiveTimerContent,
  listPendingNotifications,
  pressLiveTimerAction,
  pressShortcut,
  readStoredSession,
} from '../../../test/systemActions';
import { advanceClock, enterText, pressButton, suspendApp } from '../../../test/userActions';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../utils/timeUnits';

const overdueSession = buildSession({ startAt: TEST_NOW - 5 * HOUR_MS });

function queryOverduePrompt() {
  return screen.queryByRole('heading', { name: 'Your timer is still running' });
}

async function renderOverduePrompt() {
  const services = await renderApp({ session: overdueSession });
  await advanceClock(SECOND_MS);
  return services;
}

describe('a session over 4 hours', () => {
  it('has one discreet notification', async () => {
    const services = await renderApp();

    await pressButton('Start');

    expect(listPendingNotifications(services, 'overdueSession')).toEqual([
      {
        title: 'Privy',
        body: 'Your timer is still running. Open Privy to save or discard it.',
        fireAt: TEST_NOW + 4 * HOUR_MS + SECOND_MS,
      },
    ]);
  });

  it.each([[['Done']], [['Discard', 'Discard']]])(
    'has no notification after the buttons %j',
    async (buttonNames) => {
      const services = await renderApp();

      for (const name of ['Start', ...buttonNames]) {
        await pressButton(name);
      }

      expect(listPendingNotifications(services, 'overdueSession')).toEqual([]);
    },
  );

  it('prompts at 4:00:01 and not at 4:00:00', async () => {
    await renderApp({ session: buildSession({ startAt: TEST_NOW }) });
    await suspendApp(4 * HOUR_MS - SECOND_MS);

    await advanceClock(SECOND_MS);
    expect(queryOverduePrompt()).toBeNull();
    await advanceClock(SECOND_MS);

    expect(queryOverduePrompt()).toBeOnTheScreen();
  });

  it('is saved through the Editor with startAt and without endAt', async () => {
    const services = await renderOverduePrompt();

    await pressButton('Save');
    expect(screen.getByRole('button', { name: 'Add end time' })).toBeOnTheScreen();
    await pressButton('Save');

    expect(await readStoredEntries(services)).toMatchObject([
      { startAt: overdueSession.startAt, endAt: null },
    ]);
  });

  it('is discarded with its live timer', async () => {
    const services = await renderOverduePrompt();

    await pressButton('Discard');

    expect(readStoredSession(services)).toBeNull();
    expect(getLiveTimerContent(services)).toBeNull();
    expect(await readStoredEntries(services)).toEqual([]);
  });

  it('prompts again only at the next open after "Decide later"', async () => {
    await renderOverduePrompt();

    await pressButton('Decide later');
    await advanceClock(2 * SECOND_MS);
    expect(queryOverduePrompt()).toBeNull();
    await suspendApp(MINUTE_MS);
    await advanceClock(SECOND_MS);

    expect(queryOverduePrompt()).toBeOnTheScreen();
  });

  it('queues no second prompt when the app reopens with the prompt open', async () => {
    await renderOverduePrompt();

    await suspendApp(MINUTE_MS);
    await advanceClock(SECOND_MS);
    await pressButton('Decide later');

    expect(queryOverduePrompt()).toBeNull();
  });

  it('does not prompt when a Done from the lock screen opens the app', async () => {
    const services = await renderApp({ session: buildSession() });

    await suspendApp(5 * HOUR_MS);
    await pressLiveTimerAction(services, 'done');
    await advanceClock(SECOND_MS);

    expect(queryOverduePrompt()).toBeNull();
    expect(screen.getByRole('button', { name: 'Add end time' })).toBeOnTheScreen();
  });
});

describe('an ended session at launch', () => {
  const session = buildSession({ endAt: TEST_NOW });

  it('reopens the Editor', async () => {
    await renderApp({ session });

    expect(screen.getByRole('heading', { name: 'New entry' })).toBeOnTheScreen();
    expect(screen.getByText('1:30')).toBeOnTheScreen();
  });

  it('is cleared if its entry is already stored', async () => {
    const services = await renderApp({ session, entries: [buildEntry({ id: session.id })] });

    expect(readStoredSession(services)).toBeNull();
    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });
});

describe('shortcuts', () => {
  it('registers both titles', async () => {
    const { appShortcuts } = await renderApp();

    expect(appShortcuts.store.getState().titles).toEqual({
      startTimer: 'Start timer',
      addEntry: 'Add entry',
    });
  });

  it('starts the session at the time of the press that launches the app', async () => {
    const services = createSeededServices();
    services.appShortcuts.pressShortcut('startTimer', TEST_NOW - 3 * SECOND_MS);

    await renderApp({ services });

    expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
    expect(screen.getByText('0:03')).toBeOnTheScreen();
  });

  it('opens the Editor once for an Add entry that launches the app', async () => {
    const services = createSeededServices();
    services.appShortcuts.pressShortcut('addEntry');

    await renderApp({ services });
    await pressButton('Save');
    await restartApp(services);

    expect(screen.getByLabelText('1 entry today')).toBeOnTheScreen();
  });

  it('keeps the running session on Start timer', async () => {
    const session = buildSession();
    const services = await renderApp({ session });

    await pressShortcut(services, 'startTimer');

    expect(readStoredSession(services)).toMatchObject({ id: session.id, startAt: session.startAt });
    expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
  });

  it('saves an ended session with its times before it starts the next one', async () => {
    const session = buildSession({ endAt: TEST_NOW });
    const services = await renderApp({ session });

    await pressShortcut(services, 'startTimer');

    expect(await readStoredEntries(services)).toMatchObject([{ id: session.id, durationSec: 90 }]);
    expect(readStoredSession(services)).toMatchObject({ startAt: TEST_NOW, endAt: null });
  });

  it('saves both sessions when Start timer launches the app over an ended session', async () => {
    const services = createSeededServices({ session: buildSession({ endAt: TEST_NOW }) });
    services.appShortcuts.pressShortcut('startTimer', TEST_NOW);
    await renderApp({ services });

    await advanceClock(5 * SECOND_MS);
    await pressButton('Done');
    await pressButton('Save');

    expect(await readStoredEntries(services)).toMatchObject([
      { durationSec: 90 },
      { durationSec: 5 },
    ]);
  });

  it('keeps the draft of an ended session under the next Timer', async () => {
    const services = await renderApp({ session: buildSession({ endAt: TEST_NOW }) });
    await enterText('Note', 'After coffee');

    await pressShortcut(services, 'startTimer');
    await pressButton('Back');
    await pressButton('Save');

    expect(await readStoredEntries(services)).toMatchObject([{ note: 'After coffee' }]);
    expect(getLiveTimerContent(services).startAt).toBe(TEST_NOW);
  });
});
