import type { KeyValueStore } from '../services/KeyValueStore';
import type { EntryChangeEvent, EntryStore } from '../storage/entryStore';
import { createPersistedStore } from '../storage/persistedStore';
import { createTaskQueue } from '../utils/createTaskQueue';
import { CONFLICT_WINDOW_MS } from './chooseMergeAction';
import { listRows } from './logRows';

const ANCESTORS_KEY = 'sync/ancestors';

type AncestorsById = Record<string, readonly number[]>;

/**
 * Remembers the updatedAt of each version that a local edit replaced within the conflict window.
 * A pull that returns such a version is then not mistaken for another device's change.
 */
export interface AncestorTracker {
  loadState(): Promise<void>;
  getAncestors: (id: string) => readonly number[];
  /** Takes effect synchronously. The promise covers the write to storage. */
  recordChange(event: EntryChangeEvent): Promise<void>;
  /** Forgets the ids that have no unsynced change. */
  pruneAncestors(): Promise<void>;
}

export function createAncestorTracker(
  keyValueStore: KeyValueStore,
  entryStore: EntryStore,
): AncestorTracker {
  const store = createPersistedStore<AncestorsById>(
    keyValueStore,
    createTaskQueue(),
    ANCESTORS_KEY,
    {},
  );
  const initialLog = entryStore.getState();
  let ancestorsById: AncestorsById = {};
  /** Built on first use, off the launch path. It outlives a purged tombstone, which Undo replaces. */
  let updatedAtsById: Map<string, number> | undefined;

  const getAncestors = (id: string): readonly number[] => ancestorsById[id] ?? [];

  function saveAncestors(nextAncestorsById: AncestorsById): Promise<void> {
    ancestorsById = nextAncestorsById;
    return store.updateState(() => ancestorsById);
  }

  return {
    getAncestors,

    async loadState() {
      await store.loadState();
      ancestorsById = { ...store.getState(), ...ancestorsById };
    },

    async recordChange({ origin, savedEntries }) {
      const additions: AncestorsById = {};
      for (const { id, updatedAt } of savedEntries.filter((row) => row.syncState !== 'local')) {
        updatedAtsById ??= new Map(listRows(initialLog).map((row) => [row.id, row.updatedAt]));
        const previousUpdatedAt = updatedAtsById.get(id) ?? -Infinity;
        updatedAtsById.set(id, updatedAt);
        if (origin !== 'sync' && updatedAt - previousUpdatedAt < CONFLICT_WINDOW_MS) {
          additions[id] = [...getAncestors(id), previousUpdatedAt];
        }
      }
      if (Object.keys(additions).length > 0) {
        await saveAncestors({ ...ancestorsById, ...additions });
      }
    },

    async pruneAncestors() {
      const pairs = Object.entries(ancestorsById);
      const unsyncedPairs = pairs.filter(
        ([id]) => (entryStore.findEntryOrTombstone(id)?.syncState ?? 'synced') !== 'synced',
      );
      if (unsyncedPairs.length < pairs.length) {
        await saveAncestors(Object.fromEntries(unsyncedPairs));
      }
    },
  };
}
