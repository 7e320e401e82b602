import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `listener` each time the app becomes active. It is not called at mount. */
export function useOnForeground(listener: () => void): void {
  const callListener = useEffectEvent(listener);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') {
        callListener();
      }
    });
    return () => subscription.remove();
  }, []);
}
