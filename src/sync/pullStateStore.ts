import type { Entry } from '../entries/entry';
import type { KeyValueStore } from '../services/KeyValueStore';
import { createPersistedStore, type PersistedStore } from '../storage/persistedStore';
import { createTaskQueue } from '../utils/createTaskQueue';

const PULL_STATE_KEY = 'sync/pullState';

export interface PullState {
  cursor: string | null;
  /** The log's stored and unreadable months when `cursor` was issued. */
  storedMonths: readonly string[];
  unreadableMonths: readonly string[];
  /** For each entry marked as a conflict, the other version, which may be a tombstone. */
  conflictingVersions: readonly Entry[];
}

export const INITIAL_PULL_STATE: PullState = {
  cursor: null,
  storedMonths: [],
  unreadableMonths: [],
  conflictingVersions: [],
};

export type PullStateStore = PersistedStore<PullState>;

export function createPullStateStore(keyValueStore: KeyValueStore): PullStateStore {
  return createPersistedStore(keyValueStore, createTaskQueue(), PULL_STATE_KEY, INITIAL_PULL_STATE);
}
