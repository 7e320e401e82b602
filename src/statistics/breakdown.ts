import type { Entry } from '../entries/entry';

export interface EntryGroup<Key> {
  key: Key;
  entries: Entry[];
}

export interface Breakdown<Key> {
  /** One group per key, in key order, including the empty ones. */
  groups: EntryGroup<Key>[];
  /** The number of entries that have a key. It is the denominator of each group's share. */
  recordedCount: number;
}

/** Partitions `entries` by `getKey`, which returns null for an unrecorded value. */
export function computeBreakdown<Key>(
  entries: readonly Entry[],
  keys: readonly Key[],
  getKey: (entry: Entry, index: number) => Key | null,
): Breakdown<Key> {
  const groups = keys.map((key): EntryGroup<Key> => ({ key, entries: [] }));
  const groupsByKey = new Map<Key | null, EntryGroup<Key>>(
    groups.map((group) => [group.key, group]),
  );
  entries.forEach((entry, index) => groupsByKey.get(getKey(entry, index))?.entries.push(entry));
  return { groups, recordedCount: countGroupEntries(groups) };
}

export function countGroupEntries(groups: readonly EntryGroup<unknown>[]): number {
  return groups.reduce((count, group) => count + group.entries.length, 0);
}

export function getMaxGroupSize(groups: readonly EntryGroup<unknown>[]): number {
  return groups.reduce((maxSize, group) => Math.max(maxSize, group.entries.length), 0);
}

/** Returns the non-empty groups that share the maximum size. */
export function findLargestGroups<Key>(groups: readonly EntryGroup<Key>[]): EntryGroup<Key>[] {
  const maxSize = getMaxGroupSize(groups);
  return maxSize === 0 ? [] : groups.filter((group) => group.entries.length === maxSize);
}
