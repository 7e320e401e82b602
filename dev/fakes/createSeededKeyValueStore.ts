import type { Entry } from '../../src/entries/entry';
import { planPartitionWrites } from '../../src/storage/entryRepository';
import { PartitionIndex } from '../../src/storage/PartitionIndex';
import { SCHEMA_VERSION, SCHEMA_VERSION_KEY } from '../../src/storage/schemaVersion';
import { InMemoryKeyValueStore } from './InMemoryKeyValueStore';

/** Returns a store that holds `entries` as the app would have written them. */
export function createSeededKeyValueStore(entries: readonly Entry[]): InMemoryKeyValueStore {
  const partitions = planPartitionWrites(new PartitionIndex(), entries);
  return new InMemoryKeyValueStore([
    [SCHEMA_VERSION_KEY, String(SCHEMA_VERSION)],
    ...partitions.map(({ key, value }): [string, string] => [key, value]),
  ]);
}
