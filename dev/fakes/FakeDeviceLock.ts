import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceLock } from '../../src/services/DeviceLock';

export const PROMPT_RESULTS = ['authenticated', 'cancelled', 'failed'] as const;

interface FakeDeviceLockState {
  hasPasscode: boolean;
  /** The result of each following prompt. */
  promptResult: (typeof PROMPT_RESULTS)[number];
  promptCount: number;
  isScreenProtected: boolean;
}

export interface FakeDeviceLock extends DeviceLock {
  store: StoreApi<FakeDeviceLockState>;
}

export function createFakeDeviceLock(): FakeDeviceLock {
  const store = createStore<FakeDeviceLockState>(() => ({
    hasPasscode: true,
    promptResult: 'authenticated',
    promptCount: 0,
    isScreenProtected: false,
  }));

  return {
    store,
    hasPasscode: async () => store.getState().hasPasscode,
    enableScreenProtection: async () => store.setState({ isScreenProtected: true }),
    disableScreenProtection: async () => store.setState({ isScreenProtected: false }),
    async authenticateUser() {
      const { hasPasscode, promptResult, promptCount } = store.getState();
      if (!hasPasscode) {
        return 'noPasscode';
      }
      store.setState({ promptCount: promptCount + 1 });
      return promptResult;
    },
  };
}
