import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { enterBackground, enterForeground, releaseLock, type LockState } from './lockState';

const UNLOCKED_STATE: LockState = { lockedAt: null, backgroundedAt: null };

/** Starts locked if `isEnabled`. Enabling it later does not lock until the next timeout. */
export function useLockState(isEnabled: boolean): [state: LockState, unlockApp: () => void] {
  const [state, setState] = useState(() =>
    isEnabled ? { ...UNLOCKED_STATE, lockedAt: Date.now() } : UNLOCKED_STATE,
  );
  if (!isEnabled && state !== UNLOCKED_STATE) {
    setState(UNLOCKED_STATE);
  }

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    // "inactive" is ignored, because the authentication prompt itself causes it on iOS.
    const subscription = AppState.addEventListener('change', (status) => {
      const now = Date.now();
      if (status === 'background') {
        setState((previous) => enterBackground(previous, now));
      } else if (status === 'active') {
        setState((previous) => enterForeground(previous, now));
      }
    });
    return () => subscription.remove();
  }, [isEnabled]);

  function unlockApp(): void {
    const now = Date.now();
    setState((previous) => releaseLock(previous, now));
  }

  return [state, unlockApp];
}
