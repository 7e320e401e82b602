import type { Entry } from '../entries/entry';
import { UNKNOWN_UPDATED_AT } from '../entries/entryRecord';
import { createRevision, type RevisionContext } from '../entries/revisions';

/** Returns the stored entry or tombstone with `id`. */
export type FindStoredEntry = (id: string) => Entry | undefined;

/** Returns the newest copy of each id in `entries` that the log lacks or holds an older copy of. */
export function selectChangedEntries(
  entries: readonly Entry[],
  findStoredEntry: FindStoredEntry,
): Entry[] {
  const entriesById = new Map<string, Entry>();
  for (const entry of entries) {
    const current = entriesById.get(entry.id) ?? findStoredEntry(entry.id);
    if (!current || current.deletedAt !== null || entry.updatedAt > current.updatedAt) {
      entriesById.set(entry.id, entry);
    }
  }
  return [...entriesById.values()];
}

function createImportedRevision(
  entry: Entry,
  stored: Entry | undefined,
  context: RevisionContext,
): Entry {
  // An added entry must be newer than its tombstone, which may exist only in the SyncStore.
  const mayHaveTombstone = stored === undefined ? context.isSyncOn : stored.deletedAt !== null;
  if (mayHaveTombstone) {
    const updatedAt = Math.max(entry.updatedAt, stored?.updatedAt ?? UNKNOWN_UPDATED_AT);
    return createRevision(entry, { ...entry, updatedAt, syncState: 'pending' }, context);
  }
  const mayExistRemotely = stored !== undefined && stored.syncState !== 'local';
  return {
    ...entry,
    updatedAt: entry.updatedAt === UNKNOWN_UPDATED_AT ? entry.createdAt : entry.updatedAt,
    syncState: context.isSyncOn || mayExistRemotely ? 'pending' : 'local',
  };
}

/** Returns the rows that importing `entries` writes. The remaining entries are unchanged. */
export function mergeEntries(
  entries: readonly Entry[],
  findStoredEntry: FindStoredEntry,
  context: RevisionContext,
): Entry[] {
  return selectChangedEntries(entries, findStoredEntry).map((entry) =>
    createImportedRevision(entry, findStoredEntry(entry.id), context),
  );
}
