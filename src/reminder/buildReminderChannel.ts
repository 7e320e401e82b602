import type { TFunction } from 'i18next';
import type { NotificationChannel } from '../services/NotificationScheduler';

export function buildReminderChannel(t: TFunction): NotificationChannel {
  return { id: 'reminder', name: t('reminder.title') };
}
