import { router } from 'expo-router';
import type { Entry } from '../entries/entry';
import { openEntryEditor } from '../entry-list/editorRoutes';
import type { EntryQuery } from './entryQuery';

/** Opens the Editor when `entries`, the result of `query`, is one entry, and otherwise their list. */
export function openQueryEntries(query: EntryQuery, entries: readonly Entry[]): void {
  const [firstEntry] = entries;
  if (firstEntry !== undefined && entries.length === 1) {
    openEntryEditor(firstEntry.id);
  } else {
    router.navigate({ pathname: '/insight-entries', params: { ...query } });
  }
}
