import { useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';
import { useToday } from '../clock/useClock';
import type { Entry } from '../entries/entry';
import { buildSiteIndex, type SiteIndex } from './clusters';
import { selectEntriesInPeriod, type Period } from './periods';

/** Returns the sites of `period`. An unfocused screen keeps them when the day changes. */
export function useSiteIndex(sortedEntries: readonly Entry[], period: Period): SiteIndex {
  const isFocused = useIsFocused();
  const today = useToday();
  const [lastDay, setLastDay] = useState(today);
  if (isFocused && lastDay !== today) {
    setLastDay(today);
  }
  return useMemo(
    () => buildSiteIndex(selectEntriesInPeriod(sortedEntries, period, lastDay)),
    [sortedEntries, period, lastDay],
  );
}
