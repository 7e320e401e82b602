import { MONTHS_PER_YEAR } from '../utils/timeUnits';
import type { DateOrder, DateText } from './parseDateText';

/** Two-digit years up to this value are in the 2000s. */
const MAX_SHORT_YEAR = 70;
/** yy/MM/dd is selected if its dates span this many times less than in any other order. */
const YEAR_FIRST_SPAN_RATIO = 10;

/** The indexes of the year, the month and the day among a date's parts. */
const PART_INDEXES = {
  dayFirst: { year: 2, month: 1, day: 0 },
  monthFirst: { year: 2, month: 0, day: 1 },
  yearFirst: { year: 0, month: 1, day: 2 },
} as const;

/**
 * Returns 00:00 UTC of the calendar day, or null if that day does not exist. `fileOrder` applies
 * where the notation allows it.
 */
export function resolveDay({ parts, orders }: DateText, fileOrder: DateOrder): number | null {
  const order = orders.length === 1 ? orders[0] : orders.find((other) => other === fileOrder);
  if (order === undefined) {
    return null;
  }
  const indexes = PART_INDEXES[order];
  const month = parts[indexes.month];
  const day = parts[indexes.day];
  // Date.UTC reads the remaining two-digit years as 19xx.
  const year = parts[indexes.year] + (parts[indexes.year] <= MAX_SHORT_YEAR ? 2000 : 0);
  const dayStart = Date.UTC(year, month - 1, day);
  const exists = month >= 1 && month <= MONTHS_PER_YEAR && day >= 1;
  return exists && dayStart < Date.UTC(year, month, 1) ? dayStart : null;
}

function measureOrder(
  dates: readonly DateText[],
  order: DateOrder,
): { validCount: number; span: number } {
  const days = dates.map((date) => resolveDay(date, order)).filter((day) => day !== null);
  const firstDay = days.reduce((minimum, day) => Math.min(minimum, day), Infinity);
  const lastDay = days.reduce((maximum, day) => Math.max(maximum, day), -Infinity);
  return { validCount: days.length, span: lastDay - firstDay };
}

function isYearFirst(dates: readonly DateText[]): boolean {
  const yearFirst = measureOrder(dates, 'yearFirst');
  return (
    yearFirst.validCount > 0 &&
    (['dayFirst', 'monthFirst'] as const).every((order) => {
      const { validCount, span } = measureOrder(dates, order);
      const isMoreCompact = yearFirst.span * YEAR_FIRST_SPAN_RATIO < span;
      return validCount === 0 || (validCount <= yearFirst.validCount && isMoreCompact);
    })
  );
}

/** Returns true if `date` is a different existing day with the day first and with the month first. */
export function isAmbiguousDate(date: DateText): boolean {
  const dayFirst = resolveDay(date, 'dayFirst');
  const monthFirst = resolveDay(date, 'monthFirst');
  return dayFirst !== null && monthFirst !== null && dayFirst !== monthFirst;
}

/** Returns the order of a file's dates, or null if no date decides it or two dates disagree. */
export function inferDateOrder(numericDates: readonly DateText[]): DateOrder | null {
  if (isYearFirst(numericDates)) {
    return 'yearFirst';
  }

  function requiresOrder(order: DateOrder, otherOrder: DateOrder): boolean {
    return numericDates.some(
      (date) => resolveDay(date, otherOrder) === null && resolveDay(date, order) !== null,
    );
  }

  const requiresDayFirst = requiresOrder('dayFirst', 'monthFirst');
  if (requiresDayFirst === requiresOrder('monthFirst', 'dayFirst')) {
    return null;
  }
  return requiresDayFirst ? 'dayFirst' : 'monthFirst';
}
