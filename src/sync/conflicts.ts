import type { Entry } from '../entries/entry';
import { getNextUpdatedAt } from '../entries/revisions';
import type { EntryStore } from '../storage/entryStore';
import { CONFLICT_WINDOW_MS } from './chooseMergeAction';
import { isConflict } from './logRows';
import type { PullStateStore } from './pullStateStore';

/**
 * Saves `chosenVersion`, an entry or a tombstone, as an edit that is later than all `versions` by
 * at least the conflict window, so that it wins on every device. Returns the saved row.
 */
export async function resolveConflict(
  entryStore: EntryStore,
  chosenVersion: Entry,
  versions: readonly Entry[],
): Promise<Entry> {
  const isDeletion = chosenVersion.deletedAt !== null;
  let resolution = chosenVersion;
  await entryStore.applyChanges(isDeletion ? 'delete' : 'restore', ({ now }) => {
    const updatedAt = Math.max(
      getNextUpdatedAt(entryStore.findEntry(chosenVersion.id), now),
      ...versions.map((version) => version.updatedAt + CONFLICT_WINDOW_MS),
    );
    const deletedAt = isDeletion ? updatedAt : null;
    resolution = { ...chosenVersion, updatedAt, deletedAt, syncState: 'pending' };
    return { savedEntries: [resolution], purgedIds: [] };
  });
  return resolution;
}

/** Removes the stored other version of each conflict that has ended. */
export function pruneConflictingVersions(
  entryStore: EntryStore,
  pullStateStore: PullStateStore,
): Promise<void> {
  return pullStateStore.updateState((state) => {
    const versions = state.conflictingVersions.filter(({ id }) =>
      isConflict(entryStore.findEntry(id)),
    );
    const isUnchanged = versions.length === state.conflictingVersions.length;
    return isUnchanged ? state : { ...state, conflictingVersions: versions };
  });
}
