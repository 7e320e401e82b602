import notifee, { AndroidImportance, AndroidVisibility, EventType } from 'react-native-notify-kit';
import { TEST_NOW } from '../../../test/buildEntry';
import { logError } from '../../utils/logError';
import { createLiveTimer } from '../liveTimer.android';
import { buildTimerContent, DAY_COUNT_LEVELS } from './buildTimerContent';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

const content = buildTimerContent();

async function displayTimer(overrides = {}) {
  await createLiveTimer().showTimer(buildTimerContent(overrides), null);
  return notifee.displayNotification.mock.lastCall[0];
}

function collectActions(liveTimer) {
  const actions = [];
  liveTimer.addActionListener((action) => actions.push(action));
  return actions;
}

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_NOW });
  notifee.getInitialNotification.mockResolvedValue(null);
});

it('shows an ongoing, public chronometer that counts from startAt', async () => {
  const notification = await displayTimer();

  expect(notification).toMatchObject({
    title: 'Privy',
    body: 'Timer running',
    android: {
      smallIcon: 'notification_icon',
      visibility: AndroidVisibility.PUBLIC,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      showChronometer: true,
      timestamp: content.startAt,
    },
  });
  expect(notification.android).not.toHaveProperty('asForegroundService');
});

it('uses a silent channel that lock screens show', async () => {
  const { android } = await displayTimer();

  const [channel] = notifee.createChannel.mock.lastCall;
  expect(channel).toMatchObject({
    id: android.channelId,
    importance: AndroidImportance.DEFAULT,
    vibration: false,
  });
  expect(channel).not.toHaveProperty('sound');
});

it('launches the app from the body and from both actions', async () => {
  const { android } = await displayTimer();

  expect([android, ...android.actions].map(({ pressAction }) => pressAction)).toEqual([
    { id: 'open', launchActivity: 'default' },
    { id: 'done', launchActivity: 'default' },
    { id: 'discard', launchActivity: 'default' },
  ]);
});

it('has different symbols for Done and Discard at each level', async () => {
  const titles = [];

  for (const dayCountLevel of DAY_COUNT_LEVELS) {
    const { android } = await displayTimer({ dayCountLevel });
    titles.push(...android.actions.map(({ title }) => title));
  }

  expect(titles.slice(0, 2)).toEqual(['✓ Done', '✕ Discard']);
  expect(new Set(titles).size).toBe(8);
});

it('replaces and removes the notification of an earlier launch', async () => {
  const orphan = await displayTimer({ sessionId: 'previous-session' });

  const current = await displayTimer();
  await createLiveTimer().removeTimers();

  expect([orphan.id, current.id]).toEqual(['liveTimer', 'liveTimer']);
  expect(notifee.cancelDisplayedNotification).toHaveBeenCalledWith('liveTimer');
});

it('rejects when the notification cannot be displayed', async () => {
  notifee.displayNotification.mockRejectedValueOnce(new Error('Invalid icon'));

  await expect(displayTimer()).rejects.toThrow('Invalid icon');
});

describe.each(['onForegroundEvent', 'onBackgroundEvent'])('%s', (methodName) => {
  it('delivers a press', async () => {
    const detail = { notification: await displayTimer(), pressAction: { id: 'discard' } };
    const actions = collectActions(createLiveTimer());

    await notifee[methodName].mock.lastCall[0]({ type: EventType.ACTION_PRESS, detail });

    expect(actions).toEqual([{ type: 'discard', sessionId: 'session-1', pressedAt: TEST_NOW }]);
  });

  it('delivers no action for a dismissal', async () => {
    const detail = { notification: await displayTimer() };
    const actions = collectActions(createLiveTimer());

    await notifee[methodName].mock.lastCall[0]({ type: EventType.DISMISSED, detail });

    expect(actions).toEqual([]);
  });
});

it('delivers the press that launched the app to a later listener', async () => {
  const notification = await displayTimer();
  notifee.getInitialNotification.mockResolvedValue({ notification, pressAction: { id: 'done' } });
  const liveTimer = createLiveTimer();

  await jest.advanceTimersByTimeAsync(3000);

  expect(collectActions(liveTimer)).toEqual([
    { type: 'done', sessionId: 'session-1', pressedAt: TEST_NOW },
  ]);
});

it('logs a failure to read the launch notification', async () => {
  const error = new Error('No activity');
  notifee.getInitialNotification.mockRejectedValue(error);

  await displayTimer();

  expect(logError).toHaveBeenCalledWith('Reading the launch notification failed', error);
});
