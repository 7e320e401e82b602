import { useMemo } from 'react';
import { useToday } from '../clock/useClock';
import { useEntries } from '../storage/useEntries';
import { compareTags, type TagComparison } from './compareTags';

export function useTagComparisons(): TagComparison[] {
  const entries = useEntries();
  const today = useToday();
  return useMemo(() => compareTags(entries, today), [entries, today]);
}
