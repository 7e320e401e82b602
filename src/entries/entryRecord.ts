import { SECOND_MS } from '../utils/timeUnits';
import type { Entry } from './entry';
import type { ValidRecord } from './recordSchema';
import { computeDurationSec } from './revisions';
import { getFirstErrorCode, validateEntryDraft, type DraftErrorCode } from './validateEntryDraft';

/** The updatedAt of a record that has none. Such a record never replaces a stored entry. */
export const UNKNOWN_UPDATED_AT = 0;

type TimestampField = 'startAt' | 'endAt' | 'createdAt' | 'updatedAt' | 'deletedAt';

/** The file form of an entry or tombstone. Timestamps are ISO 8601 strings. */
export interface EntryRecord extends Omit<Entry, TimestampField> {
  startAt: string;
  endAt: string | null;
  createdAt: string;
  updatedAt: string;
  deletedAt: string | null;
}

export type RecordErrorCode = DraftErrorCode | 'notAnEntry' | 'invalidField';

export type EntryRecordResult =
  | { success: true; entry: Entry }
  /** `field` is set when `reason` is "invalidField". */
  | { success: false; reason: RecordErrorCode; field?: string };

function formatTimestamp(timestamp: number): string {
  return new Date(timestamp).toISOString();
}

/** Returns the file form of `entry`, with its keys in a fixed order. */
export function buildEntryRecord(entry: Entry): EntryRecord {
  return {
    id: entry.id,
    startAt: formatTimestamp(entry.startAt),
    endAt: entry.endAt === null ? null : formatTimestamp(entry.endAt),
    durationSec: entry.durationSec,
    utcOffsetMinutes: entry.utcOffsetMinutes,
    shape: entry.shape,
    color: entry.color,
    amount: entry.amount,
    feeling: entry.feeling,
    odor: entry.odor,
    bloating: entry.bloating,
    blood: entry.blood,
    stickyToilet: entry.stickyToilet,
    placeGroup: entry.placeGroup,
    urgency: entry.urgency,
    pain: entry.pain,
    mucus: entry.mucus,
    tags: entry.tags,
    note: entry.note,
    lat: entry.lat,
    lng: entry.lng,
    createdAt: formatTimestamp(entry.createdAt),
    updatedAt: formatTimestamp(entry.updatedAt),
    deletedAt: entry.deletedAt === null ? null : formatTimestamp(entry.deletedAt),
    syncState: entry.syncState,
  };
}

function convertToEntry(record: ValidRecord): Entry {
  const startAt = Date.parse(record.startAt);
  const durationEndAt = record.durationSec ? startAt + record.durationSec * SECOND_MS : null;
  const endAt = record.endAt ? Date.parse(record.endAt) : durationEndAt;
  return {
    id: record.id,
    startAt,
    endAt,
    utcOffsetMinutes: record.utcOffsetMinutes ?? null,
    shape: record.shape ?? null,
    color: record.color ?? null,
    amount: record.amount ?? null,
    feeling: record.feeling ?? null,
    odor: record.odor ?? null,
    bloating: record.bloating ?? null,
    blood: record.blood ?? false,
    stickyToilet: record.stickyToilet ?? false,
    placeGroup: record.placeGroup ?? null,
    urgency: record.urgency ?? null,
    pain: record.pain ?? null,
    mucus: record.mucus ?? false,
    tags: record.tags ?? [],
    note: record.note ?? '',
    lat: record.lat ?? null,
    lng: record.lng ?? null,
    durationSec: computeDurationSec(startAt, endAt),
    createdAt: record.createdAt ? Date.parse(record.createdAt) : startAt,
    updatedAt: record.updatedAt ? Date.parse(record.updatedAt) : UNKNOWN_UPDATED_AT,
    deletedAt: record.deletedAt ? Date.parse(record.deletedAt) : null,
    syncState: record.syncState ?? 'local',
  };
}

/**
 * Validates one record, of which only id and startAt are required. The result does not depend on
 * the clock: a startAt in the future is accepted.
 */
export function parseEntryRecord(value: unknown): EntryRecordResult {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- keeps zod from loading at launch
  const { recordSchema }: typeof import('./recordSchema') = require('./recordSchema');
  const result = recordSchema.safeParse(value);
  if (!result.success) {
    const field = result.error.issues[0]?.path[0];
    return typeof field === 'string'
      ? { success: false, reason: 'invalidField', field }
      : { success: false, reason: 'notAnEntry' };
  }
  const entry = convertToEntry(result.data);
  if ((entry.lat === null) !== (entry.lng === null)) {
    return { success: false, reason: 'invalidField', field: entry.lat === null ? 'lat' : 'lng' };
  }
  const reason = getFirstErrorCode(validateEntryDraft(entry, Infinity));
  return reason === undefined ? { success: true, entry } : { success: false, reason };
}
