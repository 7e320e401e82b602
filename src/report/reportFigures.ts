import type { Entry } from '../entries/entry';
import { formatDuration } from '../i18n/formatDuration';
import { computeHourBreakdown, countNightEntries } from '../statistics/detailBreakdowns';
import {
  computeDurationDistribution,
  computeIntervalDistribution,
} from '../statistics/distributions';
import {
  formatAverage,
  formatMaxIntervalDates,
  formatNightHours,
  formatShare,
  type TextContext,
} from '../statistics/figureLabels';
import { computeFrequency, type DayGroup } from '../statistics/frequency';

const MISSING_VALUE = '–';

export interface ReportFigure {
  label: string;
  value: string;
  caption?: string;
}

export interface SummaryContext extends TextContext {
  /** Formats a day of the report, with its year when the report spans several. */
  formatDay: (timestamp: number) => string;
}

export function listFrequencyFigures(
  days: readonly DayGroup[],
  context: TextContext,
): ReportFigure[] {
  const { t, formatters } = context;
  const frequency = computeFrequency(days);
  const maxEmptyDays = t('common.units.days', { count: frequency.maxEmptyDayCount });
  const weekLabel = t('report.document.averagePerWeek');
  return [
    { label: t('report.document.entries'), value: formatters.formatNumber(frequency.entryCount) },
    {
      label: t('insights.totals.activeDays'),
      value: formatShare(frequency.activeDayCount, frequency.trackedDayCount, t),
      caption:
        frequency.maxEmptyDayCount > 0
          ? t('report.document.maxEmptyDays', { value: maxEmptyDays })
          : undefined,
    },
    {
      label: t('insights.totals.averagePerDay'),
      value: formatAverage(frequency.averagePerDay, context),
      caption: t('report.document.maxPerDay', {
        value: formatters.formatNumber(frequency.maxPerDay),
      }),
    },
    frequency.averagePerWeek === null
      ? { label: weekLabel, value: MISSING_VALUE, caption: t('report.document.shortPeriod') }
      : { label: weekLabel, value: formatAverage(frequency.averagePerWeek, context) },
  ];
}

export function listTimingFigures(
  entries: readonly Entry[],
  context: SummaryContext,
): ReportFigure[] {
  const { t, formatDay } = context;
  const intervals = computeIntervalDistribution(entries).summary;
  const durations = computeDurationDistribution(entries).summary;
  return [
    {
      label: t('report.document.medianInterval'),
      value: intervals ? formatDuration(intervals.medianSec, t) : MISSING_VALUE,
    },
    {
      label: t('insights.interval.max'),
      value: intervals ? formatDuration(intervals.maxSec, t) : MISSING_VALUE,
      caption: intervals ? formatMaxIntervalDates(intervals, formatDay, t) : undefined,
    },
    {
      label: t('insights.timeOfDay.night'),
      value: formatShare(countNightEntries(computeHourBreakdown(entries)), entries.length, t),
      caption: formatNightHours(context),
    },
    {
      label: t('report.document.medianDuration'),
      value: durations ? formatDuration(durations.medianSec, t) : MISSING_VALUE,
      caption: durations
        ? t('report.document.maxDuration', { value: formatDuration(durations.maxSec, t) })
        : t('insights.notRecorded'),
    },
  ];
}
