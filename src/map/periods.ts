import { getTrailingDaysRange } from '../entries/days';
import type { Entry } from '../entries/entry';
import { selectEntriesInRange } from '../entries/sortedEntries';
import { DAYS_PER_YEAR } from '../utils/timeUnits';

export const PERIODS = ['week', 'month', 'year', 'all'] as const;
export type Period = (typeof PERIODS)[number];

const DAY_COUNTS = { week: 7, month: 30, year: DAYS_PER_YEAR };

export function selectEntriesInPeriod(
  sortedEntries: readonly Entry[],
  period: Period,
  now: number,
): readonly Entry[] {
  return period === 'all'
    ? sortedEntries
    : selectEntriesInRange(sortedEntries, getTrailingDaysRange(now, DAY_COUNTS[period]));
}
