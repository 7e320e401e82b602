import { EMPTY_DETAILS, type Entry } from '../entries/entry';
import { convertLegacyValues } from '../entries/legacyValues';
import type { KeyValueStore } from '../services/KeyValueStore';
import { logError } from '../utils/logError';
import { isPartitionKey, parsePartition, serializePartition } from './partitions';

function convertRow(row: Entry): Entry {
  const utcOffsetMinutes = row.utcOffsetMinutes ?? null;
  return convertLegacyValues({ ...EMPTY_DETAILS, ...row, utcOffsetMinutes });
}

/** Returns the converted value of `key`, or null if it cannot be read or would become too large. */
async function convertPartition(keyValueStore: KeyValueStore, key: string): Promise<string | null> {
  try {
    const rows = parsePartition(key, await keyValueStore.getItem(key));
    return serializePartition(key, rows.map(convertRow));
  } catch (error) {
    logError(`Converting partition "${key}" failed`, error);
    return null;
  }
}

/**
 * Converts the version 1 values of each partition in one write, which is safe to repeat. Returns
 * false if a partition was left as it is. Rejects if a write fails.
 */
export async function migrateLegacyValues(keyValueStore: KeyValueStore): Promise<boolean> {
  let isComplete = true;
  for (const key of (await keyValueStore.getAllKeys()).filter(isPartitionKey)) {
    const value = await convertPartition(keyValueStore, key);
    if (value === null) {
      isComplete = false;
    } else {
      await keyValueStore.setItem(key, value);
    }
  }
  return isComplete;
}
