import { createStore, type StoreApi } from 'zustand/vanilla';
import type { BloatingSample, HealthAccess, HealthStore } from '../../src/services/HealthStore';

interface FakeHealthState {
  access: HealthAccess;
  /** The user's answer to the system prompt. */
  promptResult: HealthAccess;
  samples: readonly BloatingSample[];
}

export interface FakeHealthStore extends HealthStore {
  store: StoreApi<FakeHealthState>;
}

export function createFakeHealthStore(): FakeHealthStore {
  const store = createStore<FakeHealthState>(() => ({
    access: 'undetermined',
    promptResult: 'granted',
    samples: [],
  }));
  const getAccess = (): HealthAccess => store.getState().access;

  function replaceSamples(entryId: string, newSamples: readonly BloatingSample[]): void {
    if (getAccess() !== 'granted') {
      throw new Error(`Health access is "${getAccess()}"`);
    }
    store.setState(({ samples }) => ({
      samples: samples.filter((sample) => sample.entryId !== entryId).concat(newSamples),
    }));
  }

  return {
    store,
    getAccess,
    async requestAccess() {
      if (getAccess() === 'undetermined') {
        store.setState(({ promptResult }) => ({ access: promptResult }));
      }
      return getAccess();
    },
    async saveSample(sample) {
      const stored = store.getState().samples.find(({ entryId }) => entryId === sample.entryId);
      replaceSamples(sample.entryId, [
        stored && stored.version >= sample.version ? stored : sample,
      ]);
    },
    deleteSample: async (entryId) => replaceSamples(entryId, []),
  };
}
