import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../services/useServices';
import { useActiveSession, useSetting, useStores } from '../storage/useStores';
import { useReconciliation } from '../utils/useReconciliation';
import { buildReminderChannel } from './buildReminderChannel';
import { computeReminderTimes } from './reminderTimes';

/** Keeps the pending reminders in step with the settings and the log. */
export function ReminderScheduler(): null {
  const { t } = useTranslation();
  const { notificationScheduler } = useServices();
  const reminderOn = useSetting('reminderOn');
  const minuteOfDay = useSetting('reminderMinuteOfDay');
  const sessionStartAt = useActiveSession()?.startAt;
  // Null while the reminder is off, so that a save causes no work.
  const entries = useStore(useStores().entryStore, (state) => (reminderOn ? state.entries : null));

  const scheduleReminders = useCallback(() => {
    const options = { now: Date.now(), minuteOfDay, sessionStartAt };
    return notificationScheduler.replaceSchedule({
      channel: buildReminderChannel(t),
      title: t('common.appName'),
      body: t('reminder.notification'),
      fireTimes: entries === null ? [] : computeReminderTimes(entries, options),
    });
  }, [entries, minuteOfDay, notificationScheduler, sessionStartAt, t]);

  useReconciliation('the reminders', scheduleReminders);
  return null;
}
