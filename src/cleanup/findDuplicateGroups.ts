import { EMPTY_DETAILS, type Entry, type EntryDetails } from '../entries/entry';
import { getTagKey } from '../entries/tags';
import { MINUTE_MS } from '../utils/timeUnits';

const MAX_START_DIFFERENCE_MS = MINUTE_MS;
const DETAIL_FIELDS = Object.keys(EMPTY_DETAILS) as (keyof EntryDetails)[];

export interface DuplicateGroup {
  /** The earliest entry of the group, which is kept. */
  original: Entry;
  duplicates: Entry[];
}

function isWithinWindow(entry: Entry, other: Entry | undefined): boolean {
  return other !== undefined && Math.abs(entry.startAt - other.startAt) <= MAX_START_DIFFERENCE_MS;
}

function getContentKey(entry: Entry): string {
  const details = DETAIL_FIELDS.map((field) =>
    field === 'tags' ? entry.tags.map(getTagKey).sort() : entry[field],
  );
  return JSON.stringify([entry.durationSec, details]);
}

/**
 * Groups entries that have equal details and durationSec and start within 60 seconds of the group's
 * original. The groups are in time order.
 */
export function findDuplicateGroups(sortedEntries: readonly Entry[]): DuplicateGroup[] {
  const groups: DuplicateGroup[] = [];
  const latestGroupsByKey = new Map<string, DuplicateGroup>();
  const candidates = sortedEntries.filter(
    (entry, index) =>
      isWithinWindow(entry, sortedEntries[index - 1]) ||
      isWithinWindow(entry, sortedEntries[index + 1]),
  );
  for (const entry of candidates) {
    const key = getContentKey(entry);
    const latestGroup = latestGroupsByKey.get(key);
    if (latestGroup !== undefined && isWithinWindow(entry, latestGroup.original)) {
      latestGroup.duplicates.push(entry);
    } else {
      const group = { original: entry, duplicates: [] };
      groups.push(group);
      latestGroupsByKey.set(key, group);
    }
  }
  return groups.filter(({ duplicates }) => duplicates.length > 0);
}
