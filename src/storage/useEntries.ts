import { useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import type { TimeRange } from '../entries/days';
import type { Entry } from '../entries/entry';
import { getGoldenRank } from '../entries/goldenRank';
import { selectEntriesInRange } from '../entries/sortedEntries';
import { useStores } from './useStores';

/**
 * Returns the non-deleted entries, sorted by startAt. An unfocused screen keeps its last value and
 * does not render on changes, so hidden tabs do no work until they are shown.
 */
export function useEntries(): readonly Entry[] {
  const { entryStore } = useStores();
  const isFocused = useIsFocused();
  const [retainedEntries, setRetainedEntries] = useState(entryStore.getState().entries);
  const entries = useStore(entryStore, (state) => (isFocused ? state.entries : retainedEntries));
  if (entries !== retainedEntries) {
    setRetainedEntries(entries);
  }
  return entries;
}

export function useEntriesInRange({ start, end }: TimeRange): readonly Entry[] {
  const entries = useEntries();
  return useMemo(() => selectEntriesInRange(entries, { start, end }), [entries, start, end]);
}

export function useGoldenRank(entry: Entry): number | null {
  return useStore(useStores().entryStore, (state) => getGoldenRank(state.entries, entry));
}
