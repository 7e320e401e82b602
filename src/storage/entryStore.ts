import { createStore } from 'zustand/vanilla';
import type { Entry, EntryDraft } from '../entries/entry';
import {
  createRevision,
  createTombstone,
  getNextUpdatedAt,
  type RevisionContext,
} from '../entries/revisions';
import type { KeyValueStore } from '../services/KeyValueStore';
import { createEventEmitter, type Unsubscribe } from '../utils/createEventEmitter';
import type { EnqueueTask } from '../utils/createTaskQueue';
import { logError } from '../utils/logError';
import { planPartitionWrites, purgeEntries, readPartitions, writeEntries } from './entryRepository';
import { PartitionIndex, type LogState } from './PartitionIndex';
import type { LoadableStore } from './persistedStore';

/** The cause of a change: "save" is the user recording or editing one entry. */
export type ChangeOrigin = 'save' | 'delete' | 'restore' | 'import' | 'sync' | 'location';

export interface EntryChanges {
  /** Entries and tombstones that are written as they are. */
  savedEntries: readonly Entry[];
  /** Ids that are removed from storage without a tombstone. */
  purgedIds: readonly string[];
}

export interface EntryChangeEvent extends EntryChanges {
  origin: ChangeOrigin;
}

export interface EntryStore extends LoadableStore<LogState> {
  /** Returns the non-deleted entry with `id`. */
  findEntry(id: string): Entry | undefined;
  findEntryOrTombstone(id: string): Entry | undefined;
  /** Inserts or replaces the entry with `draft.id`. The caller validates `draft`. */
  saveEntry(draft: EntryDraft): Promise<void>;
  /** Deletes `ids` and returns the argument that restoreEntries needs to undo the deletion. */
  deleteEntries(ids: readonly string[]): Promise<Entry[]>;
  restoreEntries(deletedEntries: readonly Entry[]): Promise<void>;
  /**
   * Calls `computeChanges` once all earlier writes have finished, and writes its result before any
   * later one starts. After a rejection, the state holds the partitions that were written.
   */
  applyChanges(
    origin: ChangeOrigin,
    computeChanges: (context: RevisionContext) => EntryChanges,
  ): Promise<void>;
  /** Throws PartitionTooLargeError if saving `entries` would make a partition unreadable. */
  assertEntriesFit(entries: readonly Entry[]): void;
  /** Calls `listener` after each successful change. An exception in it does not fail the change. */
  addChangeListener(listener: (event: EntryChangeEvent) => void): Unsubscribe;
}

export function createEntryStore(
  keyValueStore: KeyValueStore,
  enqueueTask: EnqueueTask,
  getRevisionContext: () => RevisionContext,
): EntryStore {
  let index = new PartitionIndex();
  const { setState, ...readableStore } = createStore<LogState>(() => index.buildLogState());
  const changeEmitter = createEventEmitter<EntryChangeEvent>();

  function findEntry(id: string): Entry | undefined {
    const row = index.findRow(id);
    return row?.deletedAt === null ? row : undefined;
  }

  const applyChanges: EntryStore['applyChanges'] = (origin, computeChanges) =>
    enqueueTask(async () => {
      const changes = computeChanges(getRevisionContext());
      if (changes.savedEntries.length === 0 && changes.purgedIds.length === 0) {
        return;
      }
      try {
        await writeEntries(keyValueStore, index, changes.savedEntries);
        await purgeEntries(keyValueStore, index, changes.purgedIds);
      } finally {
        setState(index.buildLogState());
      }
      changeEmitter.emitEvent({ ...changes, origin });
    });

  return {
    ...readableStore,
    findEntry,
    applyChanges,
    findEntryOrTombstone: (id) => index.findRow(id),

    async loadState() {
      index = await readPartitions(keyValueStore);
      setState(index.buildLogState());
    },

    saveEntry: (draft) =>
      applyChanges('save', (context) => ({
        savedEntries: [createRevision(draft, index.findRow(draft.id), context)],
        purgedIds: [],
      })),

    async deleteEntries(ids) {
      let deletedEntries: Entry[] = [];
      await applyChanges('delete', ({ now }) => {
        const entries = ids.flatMap((id) => findEntry(id) ?? []);
        // The undo must be newer than the tombstone, which sync may have purged by then.
        deletedEntries = entries.map((entry) => ({
          ...entry,
          updatedAt: getNextUpdatedAt(entry, now),
        }));
        return {
          savedEntries: entries
            .filter((entry) => entry.syncState !== 'local')
            .map((entry) => createTombstone(entry, now)),
          purgedIds: entries.filter((entry) => entry.syncState === 'local').map(({ id }) => id),
        };
      });
      return deletedEntries;
    },

    restoreEntries: (deletedEntries) =>
      applyChanges('restore', (context) => ({
        savedEntries: deletedEntries
          .filter((entry) => findEntry(entry.id) === undefined)
          .map((entry) => createRevision(entry, index.findRow(entry.id) ?? entry, context)),
        purgedIds: [],
      })),

    assertEntriesFit(entries) {
      planPartitionWrites(index, entries);
    },

    addChangeListener: (listener) =>
      changeEmitter.addListener((event) => {
        try {
          listener(event);
        } catch (error) {
          logError(`A listener failed on a change with origin "${event.origin}"`, error);
        }
      }),
  };
}
