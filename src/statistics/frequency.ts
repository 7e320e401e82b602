import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import {
  getDayStart,
  listDayStarts,
  shiftDayStart,
  shiftMonthStart,
  type TimeRange,
} from '../entries/days';
import type { Entry } from '../entries/entry';
import { countEntriesBefore } from '../entries/sortedEntries';
import { DAYS_PER_WEEK } from '../utils/timeUnits';
import { countGroupEntries, getMaxGroupSize, type EntryGroup } from './breakdown';

/** The entries of one local day. `key` is the day's first instant. */
export type DayGroup = EntryGroup<number>;

export interface Frequency {
  entryCount: number;
  trackedDayCount: number;
  /** The number of days with at least one entry. */
  activeDayCount: number;
  maxPerDay: number;
  /** The largest number of consecutive days without an entry. */
  maxEmptyDayCount: number;
  /** Null when trackedDayCount is 0. */
  averagePerDay: number | null;
  /** Null when trackedDayCount is below 7. */
  averagePerWeek: number | null;
}

/**
 * Returns a group for each day of `range`, including the empty ones, from the day of the log's
 * first entry. `sortedLog` must be the whole log and `range` must consist of whole local days.
 */
export function listTrackedDays(sortedLog: readonly Entry[], range: TimeRange): DayGroup[] {
  const firstEntry = sortedLog[0];
  if (firstEntry === undefined) {
    return [];
  }
  const start = Math.max(range.start, getDayStart(firstEntry.startAt));
  const dayStarts = listDayStarts({ start, end: range.end });
  const boundaries = [...dayStarts, range.end].map((day) => countEntriesBefore(sortedLog, day));
  return dayStarts.map((dayStart, index) => ({
    key: dayStart,
    entries: sortedLog.slice(boundaries[index], boundaries[index + 1]),
  }));
}

function getMaxEmptyDayCount(days: readonly DayGroup[]): number {
  let maxCount = 0;
  let currentCount = 0;
  for (const day of days) {
    currentCount = day.entries.length === 0 ? currentCount + 1 : 0;
    maxCount = Math.max(maxCount, currentCount);
  }
  return maxCount;
}

export function computeFrequency(trackedDays: readonly DayGroup[]): Frequency {
  const entryCount = countGroupEntries(trackedDays);
  const trackedDayCount = trackedDays.length;
  return {
    entryCount,
    trackedDayCount,
    activeDayCount: trackedDays.filter((day) => day.entries.length > 0).length,
    maxPerDay: getMaxGroupSize(trackedDays),
    maxEmptyDayCount: getMaxEmptyDayCount(trackedDays),
    averagePerDay: trackedDayCount === 0 ? null : entryCount / trackedDayCount,
    averagePerWeek:
      trackedDayCount < DAYS_PER_WEEK ? null : (entryCount * DAYS_PER_WEEK) / trackedDayCount,
  };
}

export function selectDaysInRange(days: readonly DayGroup[], range: TimeRange): DayGroup[] {
  return days.filter(({ key }) => key >= range.start && key < range.end);
}

export function countRangeDays({ start, end }: TimeRange): number {
  return differenceInCalendarDays(end, start);
}

/** Returns the range with the same number of days that ends where `range` starts. */
export function getPreviousRange(range: TimeRange): TimeRange {
  return { start: shiftDayStart(range.start, -countRangeDays(range)), end: range.start };
}

/** Returns the part of `range` in each local month that it overlaps. */
export function splitRangeByMonth(range: TimeRange): TimeRange[] {
  const monthRanges: TimeRange[] = [];
  for (let start = range.start; start < range.end; start = shiftMonthStart(start, 1)) {
    monthRanges.push({ start, end: Math.min(range.end, shiftMonthStart(start, 1)) });
  }
  return monthRanges;
}
