import { SECOND_MS } from '../utils/timeUnits';
import type { EntryDraft } from './entry';
import { createEntryDraft } from './revisions';
import { isValidEnd } from './validateEntryDraft';

/** A timed visit that has not been saved yet. The entry that it becomes takes its id. */
export interface ActiveSession {
  id: string;
  startAt: number;
  /** Null while the timer runs. */
  endAt: number | null;
  liveActivityId: string | null;
}

export function getElapsedSeconds(startAt: number, now: number): number {
  return Math.max(0, Math.floor((now - startAt) / SECOND_MS));
}

/** Returns the session's draft. endAt is null when the timed duration is not a valid one. */
export function createSessionDraft({ id, startAt, endAt }: ActiveSession): EntryDraft {
  return createEntryDraft(id, startAt, isValidEnd(startAt, endAt) ? endAt : null);
}
