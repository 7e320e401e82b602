import type { Entry } from '../entries/entry';
import { hasSameContent } from '../entries/entryVersions';
import type { RemoteEntry } from '../services/SyncStore';
import { SECOND_MS } from '../utils/timeUnits';

export const CONFLICT_WINDOW_MS = 2 * SECOND_MS;

export type MergeAction = 'none' | 'acceptRemote' | 'pushLocal' | 'markConflict';

/** Returns whether neither version derives from the other. */
function haveBothChanged(
  local: Entry,
  { entry: remote, replacedUpdatedAt }: RemoteEntry,
  ancestorUpdatedAts: readonly number[],
): boolean {
  if (local.syncState !== 'synced') {
    return !ancestorUpdatedAts.includes(remote.updatedAt);
  }
  // Overlapping pushes both succeed. The winner then names an older version as the one it replaced.
  return remote.updatedAt >= local.updatedAt && (replacedUpdatedAt ?? 0) < local.updatedAt;
}

/**
 * Decides between the local and the remote version of one id. Either may be a tombstone.
 * `ancestorUpdatedAts` identifies the recent versions from which `local` derives.
 */
export function chooseMergeAction(
  local: Entry | undefined,
  remoteEntry: RemoteEntry,
  ancestorUpdatedAts: readonly number[],
): MergeAction {
  const { entry: remote } = remoteEntry;
  if (local === undefined) {
    return remote.deletedAt === null ? 'acceptRemote' : 'none';
  }
  const differenceMs = remote.updatedAt - local.updatedAt;
  if (differenceMs === 0 && hasSameContent(local, remote)) {
    return local.syncState === 'synced' || local.syncState === 'conflict' ? 'none' : 'acceptRemote';
  }
  if (
    Math.abs(differenceMs) < CONFLICT_WINDOW_MS &&
    !hasSameContent(local, remote) &&
    haveBothChanged(local, remoteEntry, ancestorUpdatedAts)
  ) {
    return 'markConflict';
  }
  return differenceMs >= 0 ? 'acceptRemote' : 'pushLocal';
}
