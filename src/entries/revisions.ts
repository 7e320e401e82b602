import { SECOND_MS } from '../utils/timeUnits';
import { EMPTY_DETAILS, type Entry, type EntryDraft } from './entry';
import { getDeviceUtcOffsetMinutes } from './timeOfDay';

export interface RevisionContext {
  now: number;
  isSyncOn: boolean;
}

/** Returns a draft without details, recorded in the device's time zone. */
export function createEntryDraft(id: string, startAt: number, endAt: number | null): EntryDraft {
  const utcOffsetMinutes = getDeviceUtcOffsetMinutes(startAt);
  return { id, startAt, endAt, utcOffsetMinutes, ...EMPTY_DETAILS };
}

export function computeDurationSec(startAt: number, endAt: number | null): number | null {
  return endAt === null ? null : Math.floor((endAt - startAt) / SECOND_MS);
}

/** Returns an updatedAt later than that of `previous`, even when the device's clock is behind. */
export function getNextUpdatedAt(previous: Entry | undefined, now: number): number {
  return previous === undefined ? now : Math.max(now, previous.updatedAt + 1);
}

/** Returns the entry that results from saving `draft` over `previous`, which may be a tombstone. */
export function createRevision(
  draft: EntryDraft,
  previous: Entry | undefined,
  { now, isSyncOn }: RevisionContext,
): Entry {
  const mayExistRemotely = previous !== undefined && previous.syncState !== 'local';
  return {
    ...draft,
    durationSec: computeDurationSec(draft.startAt, draft.endAt),
    createdAt: previous?.createdAt ?? now,
    updatedAt: getNextUpdatedAt(previous, now),
    deletedAt: null,
    syncState: isSyncOn || mayExistRemotely ? 'pending' : 'local',
  };
}

/** Returns the record of a deletion: the id and timestamps, without details or coordinates. */
export function createTombstone(entry: Entry, now: number): Entry {
  const deletedAt = getNextUpdatedAt(entry, now);
  return {
    ...entry,
    ...EMPTY_DETAILS,
    endAt: null,
    durationSec: null,
    utcOffsetMinutes: null,
    updatedAt: deletedAt,
    deletedAt,
    syncState: 'pending',
  };
}
