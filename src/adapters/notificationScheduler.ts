import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  type NotificationRequest,
} from 'expo-notifications';
import { Platform } from 'react-native';
import type {
  NotificationChannel,
  NotificationChannelId,
  NotificationSchedule,
  NotificationScheduler,
} from '../services/NotificationScheduler';
import { SECOND_MS } from '../utils/timeUnits';

/** iOS truncates the date to seconds and rejects a delay that is not positive. */
const MIN_DELAY_MS = 2 * SECOND_MS;

/** A session that starts at bedtime becomes overdue at night, so that channel is silent. */
const HAS_SOUND: Record<NotificationChannelId, boolean> = { overdueSession: false, reminder: true };

function buildIdentifier(channel: NotificationChannel, fireAt: number): string {
  return `${channel.id}-${fireAt}`;
}

function selectIdentifiers(
  requests: NotificationRequest[],
  channel: NotificationChannel,
): string[] {
  return requests
    .map(({ identifier }) => identifier)
    .filter((identifier) => identifier.startsWith(`${channel.id}-`));
}

async function createChannel({ id, name }: NotificationChannel): Promise<void> {
  if (Platform.OS === 'android') {
    const importance = HAS_SOUND[id] ? AndroidImportance.DEFAULT : AndroidImportance.LOW;
    await setNotificationChannelAsync(id, { name, importance, showBadge: false });
  }
}

async function hasPermission(): Promise<boolean> {
  return (await getPermissionsAsync()).granted;
}

async function requestPermission(channel: NotificationChannel): Promise<boolean> {
  const { granted, canAskAgain } = await getPermissionsAsync();
  if (granted || !canAskAgain) {
    return granted;
  }
  // Android 13 shows the prompt only once a channel exists.
  await createChannel(channel);
  return (await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })).granted;
}

async function dismissDeliveredNotifications(channel: NotificationChannel): Promise<void> {
  const requests = (await getPresentedNotificationsAsync()).map(({ request }) => request);
  for (const identifier of selectIdentifiers(requests, channel)) {
    await dismissNotificationAsync(identifier);
  }
}

export function createNotificationScheduler(): NotificationScheduler {
  // A force stop on Android cancels the alarms but leaves their requests listed as pending, so only
  // a request that this process scheduled is known to fire.
  const scheduledBodiesByIdentifier = new Map<string, string>();

  async function cancelObsoleteRequests({
    channel,
    fireTimes,
  }: NotificationSchedule): Promise<void> {
    const retainedIdentifiers = fireTimes.map((fireAt) => buildIdentifier(channel, fireAt));
    const requests = await getAllScheduledNotificationsAsync();
    for (const identifier of selectIdentifiers(requests, channel)) {
      if (!retainedIdentifiers.includes(identifier)) {
        scheduledBodiesByIdentifier.delete(identifier);
        await cancelScheduledNotificationAsync(identifier);
      }
    }
  }

  async function scheduleMissingRequests(schedule: NotificationSchedule): Promise<void> {
    const { channel, title, body, fireTimes } = schedule;
    await createChannel(channel);
    for (const fireAt of fireTimes) {
      const identifier = buildIdentifier(channel, fireAt);
      const isScheduled = scheduledBodiesByIdentifier.get(identifier) === body;
      if (!isScheduled && fireAt - Date.now() >= MIN_DELAY_MS) {
        await scheduleNotificationAsync({
          identifier,
          content: { title, body, sound: HAS_SOUND[channel.id] },
          trigger: { type: SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: channel.id },
        });
        scheduledBodiesByIdentifier.set(identifier, body);
      }
    }
  }

  return {
    hasPermission,
    requestPermission,
    async replaceSchedule(schedule) {
      await cancelObsoleteRequests(schedule);
      if (schedule.fireTimes.length > 0 && (await hasPermission())) {
        await scheduleMissingRequests(schedule);
      }
      await dismissDeliveredNotifications(schedule.channel);
    },
  };
}
