export type NotificationChannelId = 'overdueSession' | 'reminder';

export interface NotificationChannel {
  id: NotificationChannelId;
  /** The name in Android's notification settings. */
  name: string;
}

export interface NotificationSchedule {
  channel: NotificationChannel;
  title: string;
  body: string;
  /** Epoch milliseconds. Past values are ignored. iOS keeps 64 across all channels. */
  fireTimes: readonly number[];
}

/** Local notifications. None is shown while the app is in the foreground. */
export interface NotificationScheduler {
  hasPermission: () => Promise<boolean>;
  /** Shows the system prompt if it can still be shown, and resolves to hasPermission(). */
  requestPermission(channel: NotificationChannel): Promise<boolean>;
  /**
   * Replaces the channel's pending and delivered notifications. Without permission, it schedules
   * none. Calls for one channel must not overlap.
   */
  replaceSchedule(schedule: NotificationSchedule): Promise<void>;
}
