import type { Entry } from '../entries/entry';
import { groupEntriesByDay } from '../entries/sortedEntries';
import { getChoiceLabel } from '../entry-list/entryLabels';
import { countGroupEntries, type EntryGroup } from '../statistics/breakdown';
import {
  computeColorBreakdown,
  computeShapeClassBreakdown,
  groupEntriesByFlagReason,
} from '../statistics/detailBreakdowns';
import { formatShare, getFlagReasonLabel, type TextContext } from '../statistics/figureLabels';
import { groupEntriesBySymptom } from '../statistics/symptoms';
import { preventLineBreaks } from '../utils/preventLineBreaks';
import type { SummaryContext } from './reportFigures';

/** More dates per reason would push the summary onto a second page. */
const MAX_FLAG_DATE_COUNT = 7;

/** Unescaped text. The first cell of `header` is the table's title. */
export interface ReportTable {
  header: [string, ...string[]];
  rows: string[][];
  footnote?: string;
}

/** Rounds to a whole number, but never to 0 or 100 when `part` is neither 0 nor `total`. */
function formatPercent(part: number, total: number, { t, formatters }: TextContext): string {
  const percent = Math.round((part / total) * 100);
  if (percent === 0 && part > 0) {
    return t('insights.lessThan', { value: formatters.formatNumber(1) });
  }
  if (percent === 100 && part < total) {
    return t('insights.moreThan', { value: formatters.formatNumber(99) });
  }
  return formatters.formatNumber(percent);
}

function formatPercentShare(part: number, total: number, context: TextContext): string {
  const { t } = context;
  if (total === 0) {
    return t('insights.notRecorded');
  }
  const percent = formatPercent(part, total, context);
  return t('report.document.percentShare', { part, total, percent });
}

function buildBreakdownTable(
  {
    title,
    groups,
    entryCount,
  }: { title: string; groups: EntryGroup<string>[]; entryCount: number },
  context: TextContext,
): ReportTable {
  const { t } = context;
  const recordedCount = countGroupEntries(groups);
  const unrecordedCount = entryCount - recordedCount;
  return {
    header: [title, t('report.document.entries')],
    rows: groups.map(({ key, entries }) => [
      key,
      formatPercentShare(entries.length, recordedCount, context),
    ]),
    footnote:
      unrecordedCount > 0 ? t('insights.unrecorded', { count: unrecordedCount }) : undefined,
  };
}

export function buildShapeTable(entries: readonly Entry[], context: TextContext): ReportTable {
  const { t } = context;
  const groups = computeShapeClassBreakdown(entries).groups.map((group) => ({
    ...group,
    key: t(`insights.shapeClasses.${group.key}`),
  }));
  return buildBreakdownTable(
    { title: t('entry.fields.shape'), groups, entryCount: entries.length },
    context,
  );
}

export function buildColorTable(entries: readonly Entry[], context: TextContext): ReportTable {
  const { t } = context;
  const groups = computeColorBreakdown(entries)
    .groups.filter((group) => group.entries.length > 0)
    .map((group) => ({ ...group, key: getChoiceLabel('color', group.key, t) }));
  return buildBreakdownTable(
    { title: t('entry.fields.color'), groups, entryCount: entries.length },
    context,
  );
}

export function buildSymptomTable(entries: readonly Entry[], context: TextContext): ReportTable {
  const { t, formatters } = context;
  return {
    header: [
      t('insights.symptoms.title'),
      t('report.document.entries'),
      t('report.document.strong'),
    ],
    rows: groupEntriesBySymptom(entries).map((group) => [
      t(`insights.symptoms.names.${group.key}`),
      formatPercentShare(group.entries.length, group.recordedCount ?? entries.length, context),
      group.strongCount === null || group.entries.length === 0
        ? ''
        : formatters.formatNumber(group.strongCount),
    ]),
    footnote: t('insights.symptoms.footnote'),
  };
}

function formatFlagDates(entries: readonly Entry[], { t, formatDay }: SummaryContext): string {
  const days = [...groupEntriesByDay(entries)].reverse();
  const dates = days
    .slice(0, MAX_FLAG_DATE_COUNT)
    .map(([dayStart, { length: entryCount }]) => {
      const date = preventLineBreaks(formatDay(dayStart));
      return entryCount === 1 ? date : t('report.document.repeatedDate', { date, entryCount });
    })
    .join(t('common.listSeparator'));
  const omittedCount = days.length - MAX_FLAG_DATE_COUNT;
  return omittedCount > 0
    ? t('report.document.earlierDays', { dates, count: omittedCount })
    : dates;
}

export function buildFlagTable(entries: readonly Entry[], context: SummaryContext): ReportTable {
  const { t } = context;
  const rows = groupEntriesByFlagReason(entries)
    .filter((group) => group.entries.length > 0)
    .map((group) => [
      getFlagReasonLabel(group.key, t),
      formatShare(group.entries.length, entries.length, t),
      formatFlagDates(group.entries, context),
    ]);
  const title = t('insights.flags.title');
  return rows.length === 0
    ? { header: [title], rows, footnote: t('insights.flags.none') }
    : { header: [title, t('report.document.entries'), t('report.document.dates')], rows };
}
