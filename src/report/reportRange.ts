import { getDayStart, getTrailingDaysRange, shiftDayStart, type TimeRange } from '../entries/days';
import { DAYS_PER_YEAR } from '../utils/timeUnits';

export const REPORT_PERIODS = ['twoWeeks', 'month', 'quarter', 'year', 'custom'] as const;

type ReportPeriod = (typeof REPORT_PERIODS)[number];

const PRESET_DAY_COUNTS = { twoWeeks: 14, month: 30, quarter: 90, year: DAYS_PER_YEAR };

/** `firstDay` and `lastDay` are any instants of the two days, which are both included. */
export type PeriodSelection =
  | { period: Exclude<ReportPeriod, 'custom'> }
  | { period: 'custom'; firstDay: number; lastDay: number };

/**
 * Returns the selected days, or null when lastDay precedes firstDay. Days after today are left out,
 * since they would lower the averages, so a range in the future is empty.
 */
export function getReportRange(selection: PeriodSelection, now: number): TimeRange | null {
  if (selection.period !== 'custom') {
    return getTrailingDaysRange(now, PRESET_DAY_COUNTS[selection.period]);
  }
  const start = getDayStart(selection.firstDay);
  if (selection.lastDay < start) {
    return null;
  }
  return { start, end: Math.max(start, shiftDayStart(Math.min(selection.lastDay, now), 1)) };
}

/** Returns the selection for `period`. A new custom selection starts with the current one's days. */
export function changePeriod(
  current: PeriodSelection,
  period: ReportPeriod,
  now: number,
): PeriodSelection {
  if (period !== 'custom') {
    return { period };
  }
  if (current.period === 'custom') {
    return current;
  }
  const { start } = getTrailingDaysRange(now, PRESET_DAY_COUNTS[current.period]);
  return { period, firstDay: start, lastDay: now };
}
