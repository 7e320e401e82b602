import { screen } from '@testing-library/react-native';
import { buildLiveTimerLink } from '../../src/services/liveTimerLinks';
import { logError } from '../../src/utils/logError';
import { HOUR_MS, MINUTE_MS } from '../../src/utils/timeUnits';
import { buildEntries, buildEntry, parseLocalTime, TEST_NOW } from '../buildEntry';
import { createSeededServices, readStoredEntries, renderApp, restartApp } from '../renderApp';
import {
  buildSession,
  getLiveTimerContent,
  listPendingNotifications,
  openLiveTimerLink,
  pressLiveTimerAction,
  readStoredSession,
} from '../systemActions';
import { advanceClock, pressButton, setAppState, suspendApp } from '../userActions';

const session = buildSession();
const doneLink = buildLiveTimerLink('done', session.id);
const discardLink = buildLiveTimerLink('discard', session.id);

function queryDiscardQuestion() {
  return screen.queryByRole('heading', { name: 'Discard this timer?' });
}

it('acceptance 3: the lock screen shows the running session, and Discard saves no entry', async () => {
  const services = await renderApp();
  await pressButton('Start');

  await setAppState('background');
  expect(getLiveTimerContent(services)).toMatchObject({
    startAt: TEST_NOW,
    labels: { title: 'Privy', status: 'Timer running', done: 'Done', discard: 'Discard' },
  });
  await pressLiveTimerAction(services, 'discard');
  await setAppState('active');
  await pressButton('Discard');

  expect(getLiveTimerContent(services)).toBeNull();
  expect(await readStoredEntries(services)).toEqual([]);
  expect(screen.getByText('No entries yet')).toBeOnTheScreen();
});

describe('actions', () => {
  it('opens the Editor and removes the live timer on Done', async () => {
    const services = await renderApp({ session });

    await pressLiveTimerAction(services, 'done');
    expect(getLiveTimerContent(services)).toBeNull();
    await pressButton('Save');

    expect(await readStoredEntries(services)).toMatchObject([{ id: session.id, durationSec: 90 }]);
  });

  it('opens the Timer on a press outside the buttons', async () => {
    const services = await renderApp({ session });

    await pressLiveTimerAction(services, 'open');

    expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
  });

  it.each([
    ['done', 'New entry'],
    ['discard', 'Discard this timer?'],
    ['open', 'Timer running'],
  ])('handles the action "%s" that launches the app', async (type, expectedHeading) => {
    const services = createSeededServices({ session });
    services.liveTimer.openLink(buildLiveTimerLink(type, session.id));

    await renderApp({ services });

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  it('keeps the first endAt and opens one Editor when Done is repeated', async () => {
    const services = await renderApp({ session });

    await openLiveTimerLink(services, doneLink);
    await advanceClock(5000);
    await openLiveTimerLink(services, doneLink);
    await pressButton('Save');
    await openLiveTimerLink(services, doneLink);

    expect(await readStoredEntries(services)).toMatchObject([{ durationSec: 90 }]);
    expect(screen.getByLabelText('1 entry today')).toBeOnTheScreen();
  });

  it('asks once when Discard is repeated, and keeps the session on cancel', async () => {
    const services = await renderApp({ session });

    await openLiveTimerLink(services, discardLink);
    await openLiveTimerLink(services, discardLink);
    await pressButton('Keep timing');

    expect(queryDiscardQuestion()).toBeNull();
    expect(getLiveTimerContent(services).sessionId).toBe(session.id);
  });

  it('ignores Discard after Done', async () => {
    const services = await renderApp({ session });

    await openLiveTimerLink(services, doneLink);
    await openLiveTimerLink(services, discardLink);

    expect(queryDiscardQuestion()).toBeNull();
    expect(readStoredSession(services).endAt).toBe(TEST_NOW);
  });

  it('closes the confirmation of a Discard when Done follows', async () => {
    const services = await renderApp({ session });

    await openLiveTimerLink(services, discardLink);
    await openLiveTimerLink(services, doneLink);

    expect(queryDiscardQuestion()).toBeNull();
    expect(screen.getByText('1:30')).toBeOnTheScreen();
  });

  it('ignores stale and malformed links', async () => {
    const services = await renderApp({ session });
    const staleLinks = ['done', 'discard'].map((type) => buildLiveTimerLink(type, 'previous-id'));

    for (const url of [...staleLinks, `${doneLink}/extra`, 'privy://live-timer/done']) {
      await openLiveTimerLink(services, url);
    }

    expect(readStoredSession(services)).toMatchObject({ id: session.id, endAt: null });
    expect(screen.getByRole('button', { name: 'Back to timer' })).toBeOnTheScreen();
  });

  it('keeps the live timer and reports the failure when Done cannot be stored', async () => {
    const services = await renderApp({ session });
    services.keyValueStore.shouldFailWrite = () => true;

    await pressLiveTimerAction(services, 'done');

    expect(screen.getByText(/^That didn’t work/)).toBeOnTheScreen();
    expect(getLiveTimerContent(services).sessionId).toBe(session.id);
  });
});

describe('icons', () => {
  it.each([
    [0, 'none'],
    [1, 'one'],
    [2, 'two'],
    [3, 'many'],
  ])('maps %i entries today to the level "%s"', async (count, expectedLevel) => {
    const previousDayEntry = buildEntry({ startAt: TEST_NOW - 12 * HOUR_MS });
    const entries = [previousDayEntry, ...buildEntries({ count, intervalMs: HOUR_MS })];

    const services = await renderApp({ session, entries });

    expect(getLiveTimerContent(services).dayCountLevel).toBe(expectedLevel);
  });

  it('resets the level after midnight', async () => {
    const now = parseLocalTime('2026-03-18T23:58');
    const entries = [buildEntry()];
    const services = await renderApp({ now, entries, session: buildSession({ startAt: now }) });

    await suspendApp(5 * MINUTE_MS);

    expect(getLiveTimerContent(services).dayCountLevel).toBe('none');
  });
});

describe('reconciliation', () => {
  it('keeps the same live timer and the elapsed time across a restart', async () => {
    const services = await renderApp();
    await pressButton('Start');

    await restartApp(services, { now: TEST_NOW + 10 * MINUTE_MS });

    expect(services.liveTimer.store.getState().startCount).toBe(1);
    expect(getLiveTimerContent(services).startAt).toBe(TEST_NOW);
    expect(screen.getByText('10:00')).toBeOnTheScreen();
  });

  it.each([
    ['no session', null],
    ['an ended session', buildSession({ endAt: TEST_NOW })],
  ])('removes an orphaned live timer at a launch with %s', async (_, storedSession) => {
    const { liveTimer, notificationScheduler } = await renderApp({ session });
    const services = {
      ...createSeededServices({ session: storedSession }),
      liveTimer,
      notificationScheduler,
    };

    await restartApp(services);

    expect(getLiveTimerContent(services)).toBeNull();
    expect(listPendingNotifications(services, 'overdueSession')).toEqual([]);
  });

  it('restores a dismissed live timer on foreground', async () => {
    const services = await renderApp({ session });
    services.liveTimer.store.setState({ timer: null });

    await suspendApp(MINUTE_MS);

    expect(getLiveTimerContent(services).startAt).toBe(session.startAt);
    expect(readStoredSession(services).liveActivityId).toBe('timer-2');
  });

  it('times and saves a session while the live timer fails and notifications are denied', async () => {
    const services = createSeededServices();
    services.liveTimer.store.setState({ isDisabled: true });
    services.notificationScheduler.store.setState({ permission: 'denied' });
    await renderApp({ services });

    await pressButton('Start');
    await advanceClock(5000);
    await pressButton('Done');
    await pressButton('Save');

    expect(await readStoredEntries(services)).toMatchObject([{ durationSec: 5 }]);
    expect(logError).toHaveBeenCalledWith('Reconciling the live timer failed', expect.any(Error));
  });

  it('requests the notification permission at the first Start, not at launch', async () => {
    const services = createSeededServices();
    const { store } = services.notificationScheduler;
    store.setState({ permission: 'undetermined' });
    await renderApp({ services });
    expect(store.getState().permission).toBe('undetermined');

    await pressButton('Start');

    expect(listPendingNotifications(services, 'overdueSession')).toHaveLength(1);
  });
});
