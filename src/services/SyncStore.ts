import type { Entry } from '../entries/entry';
import { compareVersions } from '../entries/entryVersions';

/** The shard indices. An entry's shard follows from its id, so it never changes. */
export const SYNC_SHARDS: readonly number[] = Array.from({ length: 32 }, (_, shard) => shard);

/** An entry or tombstone as a SyncStore holds it. */
export interface RemoteEntry {
  entry: Entry;
  /** The updatedAt of the remote version that the writer knew when it pushed, or null for none. */
  replacedUpdatedAt: number | null;
}

export interface PullPage {
  /** The complete content of changed shards. An id that a shard lacks is not in the store. */
  entriesByShard: ReadonlyMap<number, readonly RemoteEntry[]>;
  /** The `since` argument of the next pull. */
  cursor: string;
  hasMore: boolean;
}

/** The remote copy of the log. It holds the newest version of each id, and tombstones for good. */
export interface SyncStore {
  /** Returns shards that changed after the cursor `since`. With null, every shard has changed. */
  pull(since: string | null, signal?: AbortSignal): Promise<PullPage>;
  /** Stores each of `entries` unless the store has a newer version. Their shards count as changed. */
  push(entries: readonly Entry[], signal?: AbortSignal): Promise<void>;
}

/** Returns the shard index of a UUID, from its first byte. */
export function getSyncShard(id: string): number {
  return (Number.parseInt(id.slice(0, 2), 16) || 0) % SYNC_SHARDS.length;
}

/** Maps each id to its newest version. Of two equal versions, the first is kept. */
export function selectNewestVersions(
  remoteEntries: readonly RemoteEntry[],
): Map<string, RemoteEntry> {
  const newestById = new Map<string, RemoteEntry>();
  for (const remoteEntry of remoteEntries) {
    const newest = newestById.get(remoteEntry.entry.id);
    if (newest === undefined || compareVersions(remoteEntry.entry, newest.entry) > 0) {
      newestById.set(remoteEntry.entry.id, remoteEntry);
    }
  }
  return newestById;
}

/** The store keeps a tombstone for good, so it must not reveal when the entry happened. */
function buildStoredEntry(entry: Entry): Entry {
  const { startAt, createdAt, deletedAt } = entry;
  return {
    ...entry,
    startAt: deletedAt ?? startAt,
    createdAt: deletedAt ?? createdAt,
    syncState: 'synced',
  };
}

/** Returns the content of a shard that holds `storedEntries` after a push of `entries`. */
export function mergePushedEntries(
  storedEntries: readonly RemoteEntry[],
  entries: readonly Entry[],
): RemoteEntry[] {
  const storedById = selectNewestVersions(storedEntries);
  const pushedEntries = entries.map<RemoteEntry>((entry) => ({
    entry: buildStoredEntry(entry),
    replacedUpdatedAt: storedById.get(entry.id)?.entry.updatedAt ?? null,
  }));
  return [...selectNewestVersions([...storedById.values(), ...pushedEntries]).values()];
}
