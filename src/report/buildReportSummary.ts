import { isSameYear } from 'date-fns/isSameYear';
import type { TimeRange } from '../entries/days';
import type { Entry } from '../entries/entry';
import { selectEntriesInRange } from '../entries/sortedEntries';
import { formatDateRange } from '../statistics/figureLabels';
import { listTrackedDays, type DayGroup } from '../statistics/frequency';
import type { EntryTableOptions } from './buildEntryTable';
import { listFrequencyFigures, listTimingFigures, type ReportFigure } from './reportFigures';
import {
  buildColorTable,
  buildFlagTable,
  buildShapeTable,
  buildSymptomTable,
  type ReportTable,
} from './reportTables';

export interface ReportOptions extends EntryTableOptions {
  /** Whole local days, of which at least one has an entry. */
  range: TimeRange;
  now: number;
}

/** The content that the PDF and Markdown reports share. Its text is not escaped. */
export interface ReportSummary {
  entries: readonly Entry[];
  days: readonly DayGroup[];
  period: string;
  /** Null unless the range starts before the day of the log's first entry. */
  logStartNote: string | null;
  creationNote: string;
  figures: ReportFigure[];
  tables: Record<'shapes' | 'colors' | 'symptoms' | 'flags', ReportTable>;
}

export function buildReportSummary(
  sortedLog: readonly Entry[],
  options: ReportOptions,
): ReportSummary {
  const { t, formatters, range, now } = options;
  const { formatDate, formatMonthDay } = formatters;
  const formatDay = isSameYear(range.start, range.end - 1) ? formatMonthDay : formatDate;
  const context = { t, formatters, formatDay };
  const entries = selectEntriesInRange(sortedLog, range);
  const days = listTrackedDays(sortedLog, range);
  const firstDay = days[0]?.key ?? range.start;
  return {
    entries,
    days,
    period: formatDateRange(range, context),
    logStartNote:
      firstDay > range.start ? t('insights.logStart', { date: formatDate(firstDay) }) : null,
    creationNote: t('report.document.generatedOn', { date: formatDate(now) }),
    figures: [...listFrequencyFigures(days, context), ...listTimingFigures(entries, context)],
    tables: {
      shapes: buildShapeTable(entries, context),
      colors: buildColorTable(entries, context),
      symptoms: buildSymptomTable(entries, context),
      flags: buildFlagTable(entries, context),
    },
  };
}
