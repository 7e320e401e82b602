import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';

/** A half-open interval of epoch milliseconds: `start` is included and `end` is excluded. */
export interface TimeRange {
  start: number;
  end: number;
}

/** Returns the first instant of the local day of `timestamp`. This value identifies the day. */
export function getDayStart(timestamp: number): number {
  return startOfDay(timestamp).getTime();
}

/** Returns the first instant of the local day that is `dayOffset` days after `timestamp`. */
export function shiftDayStart(timestamp: number, dayOffset: number): number {
  return getDayStart(addDays(timestamp, dayOffset).getTime());
}

/** Returns the first instant of the local month that is `monthOffset` months after `timestamp`. */
export function shiftMonthStart(timestamp: number, monthOffset: number): number {
  return startOfMonth(addMonths(timestamp, monthOffset)).getTime();
}

export function getDayRange(timestamp: number): TimeRange {
  return { start: getDayStart(timestamp), end: shiftDayStart(timestamp, 1) };
}

export function getMonthRange(timestamp: number): TimeRange {
  return { start: shiftMonthStart(timestamp, 0), end: shiftMonthStart(timestamp, 1) };
}

/** Returns the range of `dayCount` whole local days, the last of which contains `timestamp`. */
export function getTrailingDaysRange(timestamp: number, dayCount: number): TimeRange {
  return { start: shiftDayStart(timestamp, 1 - dayCount), end: shiftDayStart(timestamp, 1) };
}

/** Returns the first instant of each local day that overlaps `range`. */
export function listDayStarts(range: TimeRange): number[] {
  const dayStarts: number[] = [];
  for (let day = getDayStart(range.start); day < range.end; day = shiftDayStart(day, 1)) {
    dayStarts.push(day);
  }
  return dayStarts;
}
