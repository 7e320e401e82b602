import { HOUR_MS, MINUTE_MS } from '../utils/timeUnits';
import type { EntryDraft } from './entry';
import { getNoteLength, MAX_NOTE_LENGTH } from './note';
import { MAX_TAG_COUNT, MAX_TAG_LENGTH } from './tags';

export const MAX_DURATION_MS = 4 * HOUR_MS;
const MAX_FUTURE_START_MS = MINUTE_MS;
/** An earlier startAt is a typing error or a zero timestamp. */
export const MIN_START_AT = Date.UTC(1971, 0, 1);

export interface DraftErrors {
  startAt?: 'startInFuture' | 'startTooEarly';
  endAt?: 'endNotAfterStart' | 'durationTooLong';
  note?: 'noteTooLong';
  tags?: 'tooManyTags' | 'tagTooLong';
}

export type DraftErrorCode = NonNullable<DraftErrors[keyof DraftErrors]>;

function validateStart({ startAt }: EntryDraft, now: number): DraftErrors['startAt'] {
  if (startAt > now + MAX_FUTURE_START_MS) {
    return 'startInFuture';
  }
  return startAt >= MIN_START_AT ? undefined : 'startTooEarly';
}

function validateEnd(startAt: number, endAt: number | null): DraftErrors['endAt'] {
  if (endAt === null) {
    return undefined;
  }
  if (endAt <= startAt) {
    return 'endNotAfterStart';
  }
  return endAt - startAt > MAX_DURATION_MS ? 'durationTooLong' : undefined;
}

export function isValidEnd(startAt: number, endAt: number | null): boolean {
  return validateEnd(startAt, endAt) === undefined;
}

function validateNote(note: string): DraftErrors['note'] {
  const isTooLong = note.length > MAX_NOTE_LENGTH && getNoteLength(note) > MAX_NOTE_LENGTH;
  return isTooLong ? 'noteTooLong' : undefined;
}

export function validateTags(tags: readonly string[]): DraftErrors['tags'] {
  if (tags.length > MAX_TAG_COUNT) {
    return 'tooManyTags';
  }
  return tags.some((tag) => Array.from(tag).length > MAX_TAG_LENGTH) ? 'tagTooLong' : undefined;
}

/** Returns the error code of each invalid field. A valid field's value is undefined. */
export function validateEntryDraft(draft: EntryDraft, now: number): DraftErrors {
  return {
    startAt: validateStart(draft, now),
    endAt: validateEnd(draft.startAt, draft.endAt),
    note: validateNote(draft.note),
    tags: validateTags(draft.tags),
  };
}

export function getFirstErrorCode(errors: DraftErrors): DraftErrorCode | undefined {
  return errors.startAt ?? errors.endAt ?? errors.note ?? errors.tags;
}
