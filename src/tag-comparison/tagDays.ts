import { getDayStart, getTrailingDaysRange } from '../entries/days';
import type { Entry } from '../entries/entry';
import { getTagKey } from '../entries/tags';
import { listTrackedDays, type DayGroup } from '../statistics/frequency';
import { memoizeFunction } from '../utils/memoizeFunction';
import { DAYS_PER_YEAR } from '../utils/timeUnits';

interface TagUsage {
  /** The most recent spelling. */
  tag: string;
  /** The first instant of each compared day that has the tag. */
  dayStarts: Set<number>;
}

interface TagDays {
  /** The days that have a recorded shape, in time order. */
  comparedDays: DayGroup[];
  usages: TagUsage[];
}

/** Collects the last year's days and tags, from the first day on which any tag was used. */
export function collectTagDays(sortedLog: readonly Entry[], now: number): TagDays {
  const firstTaggedEntry = sortedLog.find((entry) => entry.tags.length > 0);
  if (firstTaggedEntry === undefined) {
    return { comparedDays: [], usages: [] };
  }
  const year = getTrailingDaysRange(now, DAYS_PER_YEAR);
  const start = Math.max(year.start, getDayStart(firstTaggedEntry.startAt));
  const getCachedTagKey = memoizeFunction(getTagKey);
  const comparedDays: DayGroup[] = [];
  const usagesByKey = new Map<string, TagUsage>();

  for (const day of listTrackedDays(sortedLog, { start, end: year.end })) {
    const hasShape = day.entries.some((entry) => entry.shape !== null);
    if (hasShape) {
      comparedDays.push(day);
    }
    for (const tag of day.entries.flatMap((entry) => entry.tags)) {
      const key = getCachedTagKey(tag);
      const dayStarts = usagesByKey.get(key)?.dayStarts ?? new Set();
      usagesByKey.set(key, { tag, dayStarts: hasShape ? dayStarts.add(day.key) : dayStarts });
    }
  }
  return { comparedDays, usages: [...usagesByKey.values()] };
}
