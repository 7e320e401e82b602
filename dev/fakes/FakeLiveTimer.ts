import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LiveTimer, LiveTimerAction, LiveTimerContent } from '../../src/services/LiveTimer';
import { parseLiveTimerLink } from '../../src/services/liveTimerLinks';
import { createBufferedEmitter } from '../../src/utils/createBufferedEmitter';

interface FakeLiveTimerState {
  timer: { id: string; content: LiveTimerContent } | null;
  startCount: number;
  /** Makes showTimer reject, as when the user has turned Live Activities off. */
  isDisabled: boolean;
}

export interface FakeLiveTimer extends LiveTimer {
  store: StoreApi<FakeLiveTimerState>;
  /** Delivers `url` as a tap on the lock screen does. */
  openLink(url: string): void;
}

export function createFakeLiveTimer(): FakeLiveTimer {
  const { addListener, emitEvent } = createBufferedEmitter<LiveTimerAction>();
  const store = createStore<FakeLiveTimerState>(() => ({
    timer: null,
    startCount: 0,
    isDisabled: false,
  }));

  return {
    store,
    addActionListener: addListener,
    removeTimers: async () => store.setState({ timer: null }),
    async showTimer(content, timerId) {
      const state = store.getState();
      if (state.isDisabled) {
        throw new Error('The live timer is disabled');
      }
      const startCount = state.startCount + (state.timer?.id === timerId ? 0 : 1);
      const id = `timer-${startCount}`;
      store.setState({ timer: { id, content }, startCount });
      return id;
    },
    openLink(url) {
      const action = parseLiveTimerLink(url, Date.now());
      if (action !== null) {
        emitEvent(action);
      }
    },
  };
}
