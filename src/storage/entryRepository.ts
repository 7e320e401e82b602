import type { Entry } from '../entries/entry';
import { compareEntries } from '../entries/sortedEntries';
import type { KeyValueStore } from '../services/KeyValueStore';
import { logError } from '../utils/logError';
import { PartitionIndex } from './PartitionIndex';
import { getWritableKey, isPartitionKey, parsePartition, serializePartition } from './partitions';

/** Reads every partition. One that fails is listed in the result's `unreadableKeys`. */
export async function readPartitions(keyValueStore: KeyValueStore): Promise<PartitionIndex> {
  const keys = (await keyValueStore.getAllKeys()).filter(isPartitionKey).sort();
  const results = await Promise.allSettled(
    keys.map(async (key) => parsePartition(key, await keyValueStore.getItem(key))),
  );
  const index = new PartitionIndex();
  results.forEach((result, keyIndex) => {
    const key = keys[keyIndex] as string;
    if (result.status === 'fulfilled') {
      index.addLoadedPartition(key, result.value);
    } else {
      logError(`Reading partition "${key}" failed`, result.reason);
      index.unreadableKeys.add(key);
    }
  });
  return index;
}

interface PartitionWrite {
  key: string;
  rows: Entry[];
  value: string;
}

/**
 * Returns the content that each affected partition has after saving `entries`.
 * Throws PartitionTooLargeError if one of them could not be read back.
 */
export function planPartitionWrites(
  index: PartitionIndex,
  entries: readonly Entry[],
): PartitionWrite[] {
  const rowsByKey = new Map<string, Map<string, Entry>>();
  for (const entry of entries) {
    const key = getWritableKey(entry.startAt, index.unreadableKeys);
    const rowsById = rowsByKey.get(key) ?? new Map(index.getRows(key).map((row) => [row.id, row]));
    rowsByKey.set(key, rowsById.set(entry.id, entry));
  }
  return Array.from(rowsByKey, ([key, rowsById]) => {
    const rows = [...rowsById.values()].sort(compareEntries);
    return { key, rows, value: serializePartition(key, rows) };
  });
}

async function rewriteStalePartitions(
  keyValueStore: KeyValueStore,
  index: PartitionIndex,
): Promise<void> {
  for (const key of [...index.staleKeys]) {
    await keyValueStore.setItem(key, serializePartition(key, index.getRows(key)));
    index.staleKeys.delete(key);
  }
}

/**
 * Inserts or replaces `entries`, whose ids must be distinct. An entry that changes month is added
 * to its new partition before it is removed from the old one. `index` follows each completed write.
 */
export async function writeEntries(
  keyValueStore: KeyValueStore,
  index: PartitionIndex,
  entries: readonly Entry[],
): Promise<void> {
  const savedEntries = new Set(entries);
  for (const { key, rows, value } of planPartitionWrites(index, entries)) {
    await keyValueStore.setItem(key, value);
    // An earlier write of this batch may have moved one of the planned rows to another partition.
    const currentRows = rows.filter(
      (row) => savedEntries.has(row) || index.findKey(row.id) === key,
    );
    index.setRows(key, currentRows);
  }
  await rewriteStalePartitions(keyValueStore, index);
}

/** Removes `ids` from storage. Superseded copies go first, so that none can reappear at launch. */
export async function purgeEntries(
  keyValueStore: KeyValueStore,
  index: PartitionIndex,
  ids: readonly string[],
): Promise<void> {
  await rewriteStalePartitions(keyValueStore, index);
  const purgedIds = new Set(ids);
  for (const key of new Set(ids.flatMap((id) => index.findKey(id) ?? []))) {
    const rows = index.getRows(key).filter((row) => !purgedIds.has(row.id));
    await keyValueStore.setItem(key, serializePartition(key, rows));
    index.setRows(key, rows);
  }
}
