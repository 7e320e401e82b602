import { getTrailingDaysRange, type TimeRange } from '../entries/days';
import type { Entry } from '../entries/entry';
import { selectEntriesInRange } from '../entries/sortedEntries';
import { DAYS_PER_YEAR } from '../utils/timeUnits';

/** The size of the log from which Insights has charts and a choice of period. */
export const MIN_ENTRY_COUNT = 3;

export const PERIOD_NAMES = ['week', 'month', 'year'] as const;

export type PeriodName = (typeof PERIOD_NAMES)[number];

const DAY_COUNTS: Record<PeriodName, number> = { week: 7, month: 30, year: DAYS_PER_YEAR };

/** The input of the Insights cards. */
export interface Period {
  name: PeriodName;
  range: TimeRange;
  /** The entries in `range`, sorted by startAt. */
  entries: readonly Entry[];
  /** Every entry, sorted by startAt. */
  sortedLog: readonly Entry[];
}

export function selectPeriod(sortedLog: readonly Entry[], name: PeriodName, now: number): Period {
  const range = getTrailingDaysRange(now, DAY_COUNTS[name]);
  return { name, range, entries: selectEntriesInRange(sortedLog, range), sortedLog };
}
