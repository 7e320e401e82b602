import type { Entry } from '../entries/entry';
import { compareEntries } from '../entries/sortedEntries';
import { getPartitionMonth } from './partitions';

export interface LogState {
  /** The non-deleted entries, sorted by startAt. */
  entries: readonly Entry[];
  tombstones: readonly Entry[];
  /** The UTC months (yyyy-MM) that have a readable partition, which may be empty. */
  storedMonths: readonly string[];
  /** The UTC months (yyyy-MM) that have a partition which could not be read. */
  unreadableMonths: readonly string[];
}

interface Partition {
  rows: readonly Entry[];
  entries: readonly Entry[];
  tombstones: readonly Entry[];
  /** Built on the first lookup, which keeps it out of the launch path. */
  rowsById?: Map<string, Entry>;
}

function createPartition(rows: readonly Entry[]): Partition {
  const tombstones = rows.filter((row) => row.deletedAt !== null);
  const entries = tombstones.length === 0 ? rows : rows.filter((row) => row.deletedAt === null);
  return { rows, entries, tombstones };
}

function listMonths(keys: Iterable<string>): string[] {
  return [...new Set(Array.from(keys, getPartitionMonth))];
}

/** The in-memory copy of the stored partitions, in which each id occurs once. */
export class PartitionIndex {
  readonly unreadableKeys = new Set<string>();
  /** The keys whose stored value still holds a superseded copy of an entry that changed month. */
  readonly staleKeys = new Set<string>();
  private readonly partitionsByKey = new Map<string, Partition>();
  private readonly keysById = new Map<string, string>();

  getRows(key: string): readonly Entry[] {
    return this.partitionsByKey.get(key)?.rows ?? [];
  }

  findKey(id: string): string | undefined {
    return this.keysById.get(id);
  }

  findRow(id: string): Entry | undefined {
    const key = this.findKey(id);
    const partition = key === undefined ? undefined : this.partitionsByKey.get(key);
    if (partition === undefined) {
      return undefined;
    }
    partition.rowsById ??= new Map(partition.rows.map((row) => [row.id, row]));
    return partition.rowsById.get(id);
  }

  /** Adds a partition as read at launch. Of two copies of an id, the newer one is kept. */
  addLoadedPartition(key: string, rows: readonly Entry[]): void {
    const newestRows = rows.filter(
      (row) =>
        !this.keysById.has(row.id) || row.updatedAt >= (this.findRow(row.id)?.updatedAt ?? 0),
    );
    if (newestRows.length < rows.length) {
      this.staleKeys.add(key);
    }
    this.setRows(key, newestRows);
  }

  /** Replaces the rows of `key`, which must be sorted, and removes their ids from other partitions. */
  setRows(key: string, rows: readonly Entry[]): void {
    this.getRows(key).forEach((row) => this.keysById.delete(row.id));
    for (const { id } of rows) {
      const previousKey = this.keysById.get(id);
      if (previousKey !== undefined) {
        const remainingRows = this.getRows(previousKey).filter((row) => row.id !== id);
        this.partitionsByKey.set(previousKey, createPartition(remainingRows));
        this.staleKeys.add(previousKey);
      }
      this.keysById.set(id, key);
    }
    this.partitionsByKey.set(key, createPartition(rows));
  }

  buildLogState(): LogState {
    const keys = [...this.partitionsByKey.keys()].sort();
    const partitions = keys.map((key) => this.partitionsByKey.get(key) as Partition);
    const storedMonths = listMonths(keys);
    // concat copies in native code; on Hermes it is several times faster than flatMap.
    const entries = ([] as Entry[]).concat(...partitions.map((partition) => partition.entries));
    const hasSplitMonth = storedMonths.length < keys.length;
    return {
      entries: hasSplitMonth ? entries.sort(compareEntries) : entries,
      tombstones: partitions.flatMap((partition) => partition.tombstones),
      storedMonths,
      unreadableMonths: listMonths(this.unreadableKeys),
    };
  }
}
