import type { TFunction } from 'i18next';
import { SHAPES, type Entry } from '../entries/entry';
import { getShapeLabel } from '../entry-list/entryLabels';
import type { TextContext } from '../statistics/figureLabels';
import type { DayGroup } from '../statistics/frequency';
import { buildMarkdownEntryTable } from './buildMarkdownEntryTable';
import { buildReportSummary, type ReportOptions } from './buildReportSummary';
import { escapeMarkdown, joinMarkdownTable } from './markdown';
import type { ReportFigure } from './reportFigures';
import type { ReportTable } from './reportTables';
import { listShapeSeries } from './shapeSeries';

function formatHeading(text: string): string {
  return `## ${escapeMarkdown(text)}`;
}

function formatListItem({ label, value, caption }: ReportFigure, t: TFunction): string {
  const item = t('entry.detail', {
    field: escapeMarkdown(label),
    value: `**${escapeMarkdown(value)}**`,
  });
  return caption === undefined ? `- ${item}` : `- ${item} (${escapeMarkdown(caption)})`;
}

function listTableBlocks({ header, rows, footnote }: ReportTable): (string | null)[] {
  const escapedRows = rows.map((cells) => cells.map(escapeMarkdown));
  return [
    formatHeading(header[0]),
    rows.length === 0 ? null : joinMarkdownTable(header.map(escapeMarkdown), escapedRows),
    footnote === undefined ? null : escapeMarkdown(footnote),
  ];
}

function buildShapeByDayTable(days: readonly DayGroup[], { t, formatters }: TextContext): string {
  const series = listShapeSeries(days);
  const header = [
    t('report.table.date'),
    t('report.document.allEntries'),
    ...series.map(({ shape }) => String(shape ?? t('entry.noShape'))),
  ];
  const rows = days.map((day, index) => [
    escapeMarkdown(formatters.formatDate(day.key)),
    String(day.entries.length),
    ...series.map(({ dailyCounts }) => String(dailyCounts[index] || '')),
  ]);
  return joinMarkdownTable(header.map(escapeMarkdown), rows);
}

function buildShapeLegend(t: TFunction): string {
  return SHAPES.map((shape) => {
    const value = t(`report.document.shapeDescriptions.${shape}`);
    return `- ${escapeMarkdown(t('entry.detail', { field: getShapeLabel(shape, t), value }))}`;
  }).join('\n');
}

/** `sortedLog` is the whole log, from which the entries in `options.range` are selected. */
export function buildReportMarkdown(sortedLog: readonly Entry[], options: ReportOptions): string {
  const { t } = options;
  const summary = buildReportSummary(sortedLog, options);
  const blocks = [
    `# ${escapeMarkdown(t('report.document.title'))}`,
    `**${escapeMarkdown(summary.period)}**`,
    summary.logStartNote && escapeMarkdown(summary.logStartNote),
    escapeMarkdown(t('report.document.disclaimer')),
    summary.figures.map((figure) => formatListItem(figure, t)).join('\n'),
    ...Object.values(summary.tables).flatMap(listTableBlocks),
    formatHeading(t('report.document.legend')),
    buildShapeLegend(t),
    formatHeading(t('report.document.shapeByDay')),
    buildShapeByDayTable(summary.days, options),
    formatHeading(t('report.document.entries')),
    escapeMarkdown(t('report.table.hint')),
    buildMarkdownEntryTable(summary.entries, options),
    escapeMarkdown(summary.creationNote),
  ];
  return `${blocks.filter((block) => block !== null).join('\n\n')}\n`;
}
