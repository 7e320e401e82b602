import { useRunningSession } from './runningSession';
import { useAppShortcuts } from './useAppShortcuts';
import { useLiveTimerActions } from './useLiveTimerActions';
import { useLockScreenContent } from './useLockScreenContent';
import { useSessionPrompts } from './useSessionPrompts';

/** Connects the session to the lock screen and to the shortcuts of the app's icon. */
export function LiveTimerController(): null {
  const session = useRunningSession();
  const requestDiscard = useSessionPrompts(session);
  useLockScreenContent(session);
  useLiveTimerActions(requestDiscard);
  useAppShortcuts();
  return null;
}
