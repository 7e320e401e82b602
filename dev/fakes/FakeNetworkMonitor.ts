import type { NetworkMonitor } from '../../src/services/NetworkMonitor';
import { createEventEmitter } from '../../src/utils/createEventEmitter';

export interface FakeNetworkMonitor extends NetworkMonitor {
  setIsOnline: (isOnline: boolean) => void;
}

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const { addListener, emitEvent } = createEventEmitter<boolean>();
  let isOnline = true;
  return {
    addListener,
    isOnline: () => isOnline,
    setIsOnline(value) {
      isOnline = value;
      emitEvent(value);
    },
  };
}
