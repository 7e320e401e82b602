import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import type { EntryDraft } from '../entries/entry';
import { createEntryDraft } from '../entries/revisions';
import { MIN_START_AT } from '../entries/validateEntryDraft';
import { replaceDate } from './draftTimes';
import { Editor } from './Editor';

/** Returns a draft at the current time of day on `dayStart`, or now if that is no past day. */
function createNewDraft(dayStart: number): EntryDraft {
  const now = Date.now();
  const isPastDay = dayStart >= MIN_START_AT && dayStart <= now;
  return createEntryDraft(randomUUID(), isPastDay ? replaceDate(now, dayStart) : now, null);
}

export function NewEntryScreen({ dayStart }: { dayStart: number }): ReactNode {
  const [initialDraft] = useState(() => createNewDraft(dayStart));
  return <Editor initialDraft={initialDraft} />;
}
