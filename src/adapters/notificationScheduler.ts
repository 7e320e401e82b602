import type { NotificationScheduler } from '../services/NotificationScheduler';

export function createNotificationScheduler(): NotificationScheduler {
  return {};
}
