import { getDayRange, type TimeRange } from './days';
import type { Entry } from './entry';

type SortKey = Pick<Entry, 'startAt' | 'id'>;

/** Orders by startAt, then by id, so that every device assigns equal ranks. */
export function compareEntries(first: SortKey, second: SortKey): number {
  if (first.startAt !== second.startAt) {
    return first.startAt - second.startAt;
  }
  if (first.id === second.id) {
    return 0;
  }
  return first.id < second.id ? -1 : 1;
}

/** Returns the index of the first entry that does not sort before `key`, by binary search. */
export function findSortedIndex(sortedEntries: readonly Entry[], key: SortKey): number {
  let lowIndex = 0;
  let highIndex = sortedEntries.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (compareEntries(sortedEntries[middleIndex] as Entry, key) < 0) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

export function countEntriesBefore(sortedEntries: readonly Entry[], timestamp: number): number {
  return findSortedIndex(sortedEntries, { startAt: timestamp, id: '' });
}

/** Returns the entries whose startAt is in `range`, without scanning the others. */
export function selectEntriesInRange(sortedEntries: readonly Entry[], range: TimeRange): Entry[] {
  return sortedEntries.slice(
    countEntriesBefore(sortedEntries, range.start),
    countEntriesBefore(sortedEntries, range.end),
  );
}

/** Maps the first instant of each local day that has entries to those entries, in time order. */
export function groupEntriesByDay(sortedEntries: readonly Entry[]): Map<number, Entry[]> {
  const entriesByDay = new Map<number, Entry[]>();
  let dayEntries: Entry[] = [];
  let dayEnd = -Infinity;
  for (const entry of sortedEntries) {
    if (entry.startAt >= dayEnd) {
      const dayRange = getDayRange(entry.startAt);
      dayEnd = dayRange.end;
      dayEntries = [];
      entriesByDay.set(dayRange.start, dayEntries);
    }
    dayEntries.push(entry);
  }
  return entriesByDay;
}
