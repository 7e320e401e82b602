import type { TFunction } from 'i18next';
import type { TimeRange } from '../entries/days';
import { LONG_DURATION_SEC, type FlagReason } from '../entries/flagReasons';
import { NIGHT_END_HOUR, NIGHT_START_HOUR } from '../entries/timeOfDay';
import type { Formatters } from '../i18n/createFormatters';
import { preventLineBreaks } from '../utils/preventLineBreaks';
import { HOUR_MS, SECOND_MS, SECONDS_PER_MINUTE } from '../utils/timeUnits';
import type { Distribution } from './distributions';

const AVERAGE_PRECISION = 0.1;

export interface TextContext {
  t: TFunction;
  formatters: Formatters;
}

export function formatShare(part: number, total: number, t: TFunction): string {
  return t('common.share', { part, total });
}

/** Returns one decimal, or "< 0.1" for a positive `average` that would otherwise read as 0. */
export function formatAverage(average: number | null, { t, formatters }: TextContext): string {
  if (average === null) {
    return t('insights.notRecorded');
  }
  return average > 0 && average < AVERAGE_PRECISION / 2
    ? t('insights.lessThan', { value: formatters.formatNumber(AVERAGE_PRECISION) })
    : formatters.formatNumber(average);
}

/** Returns "first – last", or one of them when they are equal. */
function formatSpan(first: string, last: string, t: TFunction): string {
  return first === last ? first : t('insights.span', { first, last });
}

/** Returns the first and the last day of `range`. */
export function formatDateRange({ start, end }: TimeRange, { t, formatters }: TextContext): string {
  return formatSpan(formatters.formatDate(start), formatters.formatDate(end - 1), t);
}

export function formatHourRange(
  startHour: number,
  endHour: number,
  { t, formatters: { formatWallClockTime } }: TextContext,
): string {
  return formatSpan(
    preventLineBreaks(formatWallClockTime(startHour * HOUR_MS)),
    preventLineBreaks(formatWallClockTime(endHour * HOUR_MS)),
    t,
  );
}

export function formatNightHours(context: TextContext): string {
  return formatHourRange(NIGHT_START_HOUR, NIGHT_END_HOUR, context);
}

/** Returns the days on which the longest interval starts and ends. */
export function formatMaxIntervalDates(
  { maxSec, maxEntry }: NonNullable<Distribution['summary']>,
  formatDay: (timestamp: number) => string,
  t: TFunction,
): string {
  const intervalStart = maxEntry.startAt - Math.round(maxSec * SECOND_MS);
  return formatSpan(formatDay(intervalStart), formatDay(maxEntry.startAt), t);
}

export function getFlagReasonLabel(reason: FlagReason, t: TFunction): string {
  return t(`insights.flags.reasons.${reason}`, { minutes: LONG_DURATION_SEC / SECONDS_PER_MINUTE });
}
