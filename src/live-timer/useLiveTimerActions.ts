import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import type { LiveTimerAction } from '../services/LiveTimer';
import { useServices } from '../services/useServices';
import { useStores } from '../storage/useStores';
import { finishTimer } from '../timer/sessionActions';
import { useAsyncAction } from '../ui/useAsyncAction';
import { selectRunningSession } from './runningSession';

/** Handles taps on the live timer. An action for any but the running session is ignored. */
export function useLiveTimerActions(onDiscard: (sessionId: string) => void): void {
  const { liveTimer } = useServices();
  const stores = useStores();
  const finishSession = useAsyncAction(finishTimer);

  const handleAction = useEffectEvent(({ type, sessionId, pressedAt }: LiveTimerAction) => {
    if (selectRunningSession(stores.sessionStore.getState())?.id !== sessionId) {
      return;
    }
    if (type === 'done') {
      finishSession(stores, sessionId, pressedAt);
    } else if (type === 'discard') {
      onDiscard(sessionId);
    } else {
      router.navigate('/timer');
    }
  });

  useEffect(() => liveTimer.addActionListener((action) => handleAction(action)), [liveTimer]);
}
