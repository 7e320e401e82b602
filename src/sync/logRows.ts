import type { Entry } from '../entries/entry';
import type { LogState } from '../storage/PartitionIndex';

/** Returns the entries and the tombstones. */
export function listRows({ entries, tombstones }: LogState): Entry[] {
  return entries.concat(tombstones);
}

export function needsPush({ syncState }: Entry): boolean {
  return syncState === 'pending' || syncState === 'local';
}

export function isConflict(entry: Entry | undefined): boolean {
  return entry?.syncState === 'conflict';
}
