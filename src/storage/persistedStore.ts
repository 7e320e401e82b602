import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '../services/KeyValueStore';
import type { EnqueueTask } from '../utils/createTaskQueue';
import { logError } from '../utils/logError';

/** A zustand store whose state is read from storage and changes only after a successful write. */
export interface LoadableStore<State> extends Omit<StoreApi<State>, 'setState'> {
  loadState(): Promise<void>;
}

export interface PersistedStore<State> extends LoadableStore<State> {
  /** Writes the result of `computeState`. Returning the argument itself skips the write. */
  updateState(computeState: (state: State) => State): Promise<void>;
}

function parseState<State extends object>(
  key: string,
  value: string | null,
  defaultState: State,
): State {
  try {
    return { ...defaultState, ...JSON.parse(value ?? '{}') };
  } catch (error) {
    // A retry cannot repair the value, and it must not lock the user out of the log.
    logError(`The value of "${key}" is not valid JSON; using the defaults`, error);
    return defaultState;
  }
}

/** Creates a store for one small JSON object under `key`. */
export function createPersistedStore<State extends object>(
  keyValueStore: KeyValueStore,
  enqueueTask: EnqueueTask,
  key: string,
  defaultState: State,
): PersistedStore<State> {
  const { setState, ...readableStore } = createStore<State>(() => defaultState);

  return {
    ...readableStore,
    async loadState() {
      setState(parseState(key, await keyValueStore.getItem(key), defaultState), true);
    },
    updateState: (computeState) =>
      enqueueTask(async () => {
        const state = readableStore.getState();
        const nextState = computeState(state);
        if (nextState !== state) {
          await keyValueStore.setItem(key, JSON.stringify(nextState));
          setState(nextState, true);
        }
      }),
  };
}
