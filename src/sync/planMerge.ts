import type { Entry, SyncState } from '../entries/entry';
import { getSyncShard, type PullPage } from '../services/SyncStore';
import { chooseMergeAction } from './chooseMergeAction';

export interface MergePlan {
  savedEntries: Entry[];
  purgedIds: string[];
  /** For each conflict, the version that the log does not show. */
  conflictingVersions: Entry[];
}

function planSyncState(plan: MergePlan, entry: Entry, syncState: SyncState): void {
  if (entry.syncState !== syncState) {
    plan.savedEntries.push({ ...entry, syncState });
  }
}

function planRemoteVersion(plan: MergePlan, remote: Entry): void {
  if (remote.deletedAt === null) {
    plan.savedEntries.push(remote);
  } else {
    plan.purgedIds.push(remote.id);
  }
}

function planConflict(plan: MergePlan, local: Entry, remote: Entry): void {
  // A tombstone is in no list, so the user could not reach a conflict marked on it.
  const isLocalVisible = local.deletedAt === null;
  planSyncState(plan, isLocalVisible ? local : remote, 'conflict');
  plan.conflictingVersions.push(isLocalVisible ? remote : local);
}

/** Returns the changes that merge the pulled shards into `localRows` (entries and tombstones). */
export function planMerge(
  localRows: readonly Entry[],
  entriesByShard: PullPage['entriesByShard'],
  getAncestors: (id: string) => readonly number[],
): MergePlan {
  const plan: MergePlan = { savedEntries: [], purgedIds: [], conflictingVersions: [] };
  const unmatchedRowsById = new Map(
    localRows.filter(({ id }) => entriesByShard.has(getSyncShard(id))).map((row) => [row.id, row]),
  );
  for (const remoteEntry of [...entriesByShard.values()].flat()) {
    const { entry: remote } = remoteEntry;
    const local = unmatchedRowsById.get(remote.id);
    unmatchedRowsById.delete(remote.id);
    const action = chooseMergeAction(local, remoteEntry, getAncestors(remote.id));
    if (action === 'acceptRemote') {
      planRemoteVersion(plan, remote);
    } else if (local !== undefined && action === 'pushLocal') {
      planSyncState(plan, local, 'pending');
    } else if (local !== undefined && action === 'markConflict') {
      planConflict(plan, local, remote);
    }
  }
  // Only a tombstone deletes. An id that the store lacks is new to it or was lost with a file.
  unmatchedRowsById.forEach((row) => planSyncState(plan, row, 'pending'));
  return plan;
}
