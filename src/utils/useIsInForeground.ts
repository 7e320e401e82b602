import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { Unsubscribe } from './createEventEmitter';

function subscribeToAppState(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function useIsInForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background');
}
