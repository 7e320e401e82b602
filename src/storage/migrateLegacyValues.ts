import { EMPTY_DETAILS, type Entry } from '../entries/entry';
import { convertLegacyValues } from '../entries/legacyValues';
import type { KeyValueStore } from '../services/KeyValueStore';
import { logError } from '../utils/logError';
import { isPartitionKey, parsePartition, serializePartition } from './partitions';

function convertRow(row: Entry): Entry {
  const utcOffsetMinutes = row.utcOffsetMinutes ?? null;
  return convertLegacyValues({ ...EMPTY_DETAILS, ...row, utcOffsetMinutes });
}

/** Returns null if the value of `key` cannot be read or would become too large. */
async function convertPartition(
  keyValueStore: KeyValueStore,
  key: string,
): Promise<{ value: string; hasChanged: boolean } | null> {
  try {
    const storedValue = await keyValueStore.getItem(key);
    const value = serializePartition(key, parsePartition(key, storedValue).map(convertRow));
    return { value, hasChanged: value !== storedValue };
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
    const conversion = await convertPartition(keyValueStore, key);
    if (conversion === null) {
      isComplete = false;
    } else if (conversion.hasChanged) {
      await keyValueStore.setItem(key, conversion.value);
    }
  }
  return isComplete;
}
