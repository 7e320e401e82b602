import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { TEST_NOW } from '../../../test/buildEntry';
import { HOUR_MS } from '../../utils/timeUnits';
import { createNotificationScheduler } from '../notificationScheduler';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 4, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const FIRE_AT = TEST_NOW + HOUR_MS;
const LATER_FIRE_AT = TEST_NOW + 2 * HOUR_MS;
const pendingRequests = new Map();

function buildSchedule(channelId, fireTimes, body = 'Body') {
  return { channel: { id: channelId, name: 'Channel' }, title: 'Privy', body, fireTimes };
}

function mockPermission(granted, canAskAgain = true) {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted, canAskAgain });
}

function requestPermission() {
  return createNotificationScheduler().requestPermission({ id: 'reminder', name: 'Reminder' });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: TEST_NOW });
  pendingRequests.clear();
  mockPermission(true);
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([]);
  Notifications.getAllScheduledNotificationsAsync.mockImplementation(async () => [
    ...pendingRequests.values(),
  ]);
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) => {
    pendingRequests.set(request.identifier, request);
  });
  Notifications.cancelScheduledNotificationAsync.mockImplementation(async (identifier) => {
    pendingRequests.delete(identifier);
  });
});

describe('requestPermission', () => {
  it.each([true, false])('prompts without the badge option and resolves to %s', async (granted) => {
    mockPermission(false);
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted });

    expect(await requestPermission()).toBe(granted);

    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true },
    });
  });

  it('creates the channel before the prompt, on Android only', async () => {
    mockPermission(false);
    let channelsAtPrompt;
    Notifications.requestPermissionsAsync.mockImplementation(async () => {
      channelsAtPrompt = [...Notifications.setNotificationChannelAsync.mock.calls];
      return { granted: true };
    });

    await requestPermission();

    const androidChannel = ['reminder', { name: 'Reminder', importance: 5, showBadge: false }];
    expect(channelsAtPrompt).toEqual(Platform.select({ ios: [], android: [androidChannel] }));
  });

  it.each([
    [true, true],
    [false, false],
  ])('shows no prompt when granted is %s and canAskAgain is %s', async (granted, canAskAgain) => {
    mockPermission(granted, canAskAgain);

    expect(await requestPermission()).toBe(granted);

    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('replaceSchedule', () => {
  it.each([
    ['reminder', true],
    ['overdueSession', false],
  ])('schedules a date trigger on the channel %s with sound %s', async (channelId, sound) => {
    await createNotificationScheduler().replaceSchedule(buildSchedule(channelId, [FIRE_AT]));

    expect([...pendingRequests.values()]).toEqual([
      {
        identifier: `${channelId}-${FIRE_AT}`,
        content: { title: 'Privy', body: 'Body', sound },
        trigger: { type: 'date', date: FIRE_AT, channelId },
      },
    ]);
  });

  it('skips past and imminent fire times', async () => {
    const schedule = buildSchedule('reminder', [TEST_NOW - 1, TEST_NOW + 500, FIRE_AT]);

    await createNotificationScheduler().replaceSchedule(schedule);

    expect([...pendingRequests.keys()]).toEqual([`reminder-${FIRE_AT}`]);
  });

  it('cancels the requests of an earlier launch, in its own channel only', async () => {
    await createNotificationScheduler().replaceSchedule(buildSchedule('reminder', [FIRE_AT]));
    await createNotificationScheduler().replaceSchedule(buildSchedule('overdueSession', [FIRE_AT]));

    await createNotificationScheduler().replaceSchedule(buildSchedule('overdueSession', []));

    expect([...pendingRequests.keys()]).toEqual([`reminder-${FIRE_AT}`]);
  });

  it('cancels but does not schedule without permission', async () => {
    const scheduler = createNotificationScheduler();
    await scheduler.replaceSchedule(buildSchedule('reminder', [FIRE_AT]));
    mockPermission(false);

    await scheduler.replaceSchedule(buildSchedule('reminder', [LATER_FIRE_AT]));

    expect(pendingRequests.size).toBe(0);
  });

  it('schedules an unchanged request once per launch', async () => {
    const schedule = buildSchedule('reminder', [FIRE_AT]);

    for (const scheduler of [createNotificationScheduler(), createNotificationScheduler()]) {
      await scheduler.replaceSchedule(schedule);
      await scheduler.replaceSchedule(schedule);
    }

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
  });

  it('schedules a request again after its cancellation', async () => {
    const scheduler = createNotificationScheduler();

    for (const fireTimes of [[FIRE_AT], [], [FIRE_AT]]) {
      await scheduler.replaceSchedule(buildSchedule('reminder', fireTimes));
    }

    expect([...pendingRequests.keys()]).toEqual([`reminder-${FIRE_AT}`]);
  });

  it('replaces a request whose body changed', async () => {
    const scheduler = createNotificationScheduler();
    await scheduler.replaceSchedule(buildSchedule('reminder', [FIRE_AT]));

    await scheduler.replaceSchedule(buildSchedule('reminder', [FIRE_AT], 'Translated'));

    expect([...pendingRequests.values()]).toMatchObject([{ content: { body: 'Translated' } }]);
  });

  it('rejects on a failure and retries the request at the next call', async () => {
    const scheduler = createNotificationScheduler();
    const schedule = buildSchedule('reminder', [FIRE_AT]);
    Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Alarm limit'));

    await expect(scheduler.replaceSchedule(schedule)).rejects.toThrow('Alarm limit');
    await scheduler.replaceSchedule(schedule);

    expect(pendingRequests.size).toBe(1);
  });

  it('dismisses the delivered notifications of its own channel only', async () => {
    Notifications.getPresentedNotificationsAsync.mockResolvedValue(
      ['overdueSession-1', 'reminder-1', 'liveTimer'].map((identifier) => ({
        request: { identifier },
      })),
    );

    await createNotificationScheduler().replaceSchedule(buildSchedule('overdueSession', []));

    expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([['overdueSession-1']]);
  });
});
