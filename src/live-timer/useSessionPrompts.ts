import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../i18n/useFormatters';
import { useStores } from '../storage/useStores';
import { finishTimer } from '../timer/sessionActions';
import { useConfirmedDiscard } from '../timer/useConfirmedDiscard';
import { useShowSessionDialog } from '../timer/useShowSessionDialog';
import { useAsyncAction } from '../ui/useAsyncAction';
import { useIsLocked } from '../ui/useIsLocked';
import { useIsInForeground } from '../utils/useIsInForeground';
import { getOverdueAt, type RunningSession } from './runningSession';

/** A Done or Discard that opens the app can arrive after the foreground event. It has priority. */
const MIN_OVERDUE_PROMPT_DELAY_MS = 500;

function useOverduePrompt(): (session: RunningSession) => Promise<void> {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const stores = useStores();
  const showDialog = useShowSessionDialog();

  return async ({ id, startAt }) => {
    const actionId = await showDialog({
      title: t('liveTimer.overdue.title'),
      message: t('liveTimer.overdue.message', { dateTime: formatDateTime(startAt) }),
      actions: [
        { id: 'save', label: t('common.save') },
        { id: 'discard', label: t('common.discard'), variant: 'danger' },
      ],
      cancelLabel: t('liveTimer.overdue.later'),
    });
    if (actionId === 'save') {
      await finishTimer(stores, id, Date.now());
    } else if (actionId === 'discard') {
      await stores.sessionStore.clearSession(id);
    }
  };
}

/**
 * Asks to save or discard an overdue `session` each time the app opens, and returns a function that
 * asks to confirm a Discard. One prompt shows at a time, and none while the app is locked.
 */
export function useSessionPrompts(session: RunningSession | null): (sessionId: string) => void {
  const isLocked = useIsLocked();
  const isInForeground = useIsInForeground();
  const confirmDiscard = useConfirmedDiscard();
  const showOverduePrompt = useOverduePrompt();
  const runExclusively = useAsyncAction((showPrompt: () => Promise<void>) => showPrompt());
  const deferredDiscardId = useRef<string | null>(null);

  function requestDiscard(sessionId: string): void {
    deferredDiscardId.current = isLocked ? sessionId : null;
    if (!isLocked) {
      runExclusively(() => confirmDiscard(sessionId));
    }
  }

  const handleUnlock = useEffectEvent(() => {
    if (session?.id === deferredDiscardId.current) {
      requestDiscard(session.id);
    }
  });

  useEffect(() => {
    if (!isLocked) {
      handleUnlock();
    }
  }, [isLocked]);

  const handleOverdueSession = useEffectEvent((overdueSession: RunningSession) =>
    runExclusively(() => showOverduePrompt(overdueSession)),
  );

  useEffect(() => {
    if (session === null || isLocked || !isInForeground) {
      return undefined;
    }
    const delayMs = Math.max(getOverdueAt(session) - Date.now(), MIN_OVERDUE_PROMPT_DELAY_MS);
    const timer = setTimeout(() => handleOverdueSession(session), delayMs);
    return () => clearTimeout(timer);
  }, [isInForeground, isLocked, session]);

  return requestDiscard;
}
