import type { NotificationScheduler } from '../../src/services/NotificationScheduler';

export type FakeNotificationScheduler = NotificationScheduler;

export function createFakeNotificationScheduler(): FakeNotificationScheduler {
  return {};
}
