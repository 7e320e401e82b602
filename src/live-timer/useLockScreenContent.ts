import { useCallback, useEffect, useEffectEvent, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useToday } from '../clock/useClock';
import { getDayRange } from '../entries/days';
import { selectEntriesInRange } from '../entries/sortedEntries';
import type { DayCountLevel } from '../services/LiveTimer';
import type { NotificationChannel } from '../services/NotificationScheduler';
import { useServices } from '../services/useServices';
import { useStores } from '../storage/useStores';
import { useIsLocked } from '../ui/useIsLocked';
import { logError } from '../utils/logError';
import { useReconciliation } from '../utils/useReconciliation';
import { getOverdueAt, type RunningSession } from './runningSession';

const LEVELS_BY_ENTRY_COUNT: readonly DayCountLevel[] = ['none', 'one', 'two'];

function useDayCountLevel(): DayCountLevel {
  const dayRange = getDayRange(useToday());
  return useStore(
    useStores().entryStore,
    ({ entries }) =>
      LEVELS_BY_ENTRY_COUNT[selectEntriesInRange(entries, dayRange).length] ?? 'many',
  );
}

function useLiveTimerReconciliation(session: RunningSession | null): () => void {
  const { t } = useTranslation();
  const { liveTimer } = useServices();
  const { sessionStore } = useStores();
  const dayCountLevel = useDayCountLevel();

  const reconcileTimer = useCallback(async () => {
    if (session === null) {
      await liveTimer.removeTimers();
      return;
    }
    const labels = {
      title: t('common.appName'),
      status: t('timer.running'),
      done: t('common.done'),
      discard: t('common.discard'),
    };
    const content = { sessionId: session.id, startAt: session.startAt, dayCountLevel, labels };
    const storedTimerId = sessionStore.getState().session?.liveActivityId ?? null;
    const timerId = await liveTimer.showTimer(content, storedTimerId);
    if (timerId !== storedTimerId) {
      await sessionStore.setLiveActivityId(session.id, timerId);
    }
  }, [dayCountLevel, liveTimer, session, sessionStore, t]);

  return useReconciliation('the live timer', reconcileTimer);
}

function useNotificationReconciliation(
  session: RunningSession | null,
  channel: NotificationChannel,
): () => void {
  const { t } = useTranslation();
  const { notificationScheduler } = useServices();

  const reconcileNotification = useCallback(
    () =>
      notificationScheduler.replaceSchedule({
        channel,
        title: t('common.appName'),
        body: t('liveTimer.overdue.notification'),
        fireTimes: session === null ? [] : [getOverdueAt(session)],
      }),
    [channel, notificationScheduler, session, t],
  );

  return useReconciliation('the overdue notification', reconcileNotification);
}

/** Keeps one live timer and one overdue notification while `session` runs, and none otherwise. */
export function useLockScreenContent(session: RunningSession | null): void {
  const { t } = useTranslation();
  const { notificationScheduler } = useServices();
  const isLocked = useIsLocked();
  const channel = useMemo<NotificationChannel>(
    () => ({ id: 'overdueSession', name: t('liveTimer.overdue.channel') }),
    [t],
  );
  const reconcileTimer = useLiveTimerReconciliation(session);
  const reconcileNotification = useNotificationReconciliation(session, channel);

  const handlePermissionResult = useEffectEvent((isGranted: boolean) => {
    if (isGranted) {
      reconcileTimer();
      reconcileNotification();
    }
  });

  // The prompt itself causes a foreground event, so it is not part of the reconciliation.
  useEffect(() => {
    if (session !== null && !isLocked) {
      notificationScheduler.requestPermission(channel).then(
        (isGranted) => handlePermissionResult(isGranted),
        (error) => logError('Requesting the notification permission failed', error),
      );
    }
  }, [channel, isLocked, notificationScheduler, session]);
}
