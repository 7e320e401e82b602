import { addEventListener, configure } from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../services/NetworkMonitor';
import { createEventEmitter } from '../utils/createEventEmitter';

export function createNetworkMonitor(): NetworkMonitor {
  const { addListener, emitEvent } = createEventEmitter<boolean>();
  let isOnline = true;

  // By default, NetInfo on iOS requests a Google URL every 60 seconds.
  configure({ reachabilityShouldRun: () => false });
  addEventListener(({ isConnected }) => {
    const wasOnline = isOnline;
    isOnline = isConnected !== false;
    if (isOnline !== wasOnline) {
      emitEvent(isOnline);
    }
  });

  return { isOnline: () => isOnline, addListener };
}
