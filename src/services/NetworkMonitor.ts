import type { Unsubscribe } from '../utils/createEventEmitter';

/** The connection state, in the form that useSyncExternalStore takes. */
export interface NetworkMonitor {
  isOnline: () => boolean;
  addListener: (listener: (isOnline: boolean) => void) => Unsubscribe;
}
