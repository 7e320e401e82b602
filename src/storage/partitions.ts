import type { Entry } from '../entries/entry';

const PARTITION_KEY_PREFIX = 'entries/';
const MONTH_LENGTH = 'yyyy-MM'.length;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** Android's AsyncStorage writes a value over about 2 MB but cannot read it back. */
export const MAX_PARTITION_BYTES = 1_800_000;

export class PartitionTooLargeError extends Error {
  readonly month: string;

  constructor(key: string) {
    super(`Partition "${key}" would exceed ${MAX_PARTITION_BYTES} bytes`);
    this.name = 'PartitionTooLargeError';
    this.month = getPartitionMonth(key);
  }
}

export function isPartitionKey(key: string): boolean {
  return key.startsWith(PARTITION_KEY_PREFIX);
}

/** Returns the UTC month of `timestamp` as yyyy-MM. */
export function getUtcMonth(timestamp: number): string {
  return new Date(timestamp).toISOString().slice(0, MONTH_LENGTH);
}

/** Returns the yyyy-MM part of a partition key. */
export function getPartitionMonth(key: string): string {
  return key.slice(PARTITION_KEY_PREFIX.length, PARTITION_KEY_PREFIX.length + MONTH_LENGTH);
}

/**
 * Returns the key under which an entry with `startAt` is written: "entries/2026-03". If that key is
 * in `unreadableKeys`, returns the next free one ("entries/2026-03/2"), so that saving continues
 * and the unreadable value stays untouched.
 */
export function getWritableKey(startAt: number, unreadableKeys: ReadonlySet<string>): string {
  const monthKey = PARTITION_KEY_PREFIX + getUtcMonth(startAt);
  let key = monthKey;
  for (let sequenceNumber = 2; unreadableKeys.has(key); sequenceNumber++) {
    key = `${monthKey}/${sequenceNumber}`;
  }
  return key;
}

export function serializePartition(key: string, entries: readonly Entry[]): string {
  const value = JSON.stringify(entries);
  const mayExceedLimit = value.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_PARTITION_BYTES;
  if (mayExceedLimit && new TextEncoder().encode(value).length > MAX_PARTITION_BYTES) {
    throw new PartitionTooLargeError(key);
  }
  return value;
}

function hasSortKey(row: Partial<Entry> | null): boolean {
  return typeof row?.id === 'string' && typeof row.startAt === 'number';
}

/** Parses a stored value. Rows were validated before they were written, so this check is shallow. */
export function parsePartition(key: string, value: string | null): Entry[] {
  // On iOS, a listed key whose value is unreadable yields null.
  const rows: unknown = value === null ? null : JSON.parse(value);
  if (!Array.isArray(rows) || !rows.every(hasSortKey)) {
    throw new Error(`Partition "${key}" is not an array of entries`);
  }
  return rows;
}
