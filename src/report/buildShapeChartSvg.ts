import { getShapeLabel } from '../entry-list/entryLabels';
import { getShapeClass } from '../statistics/detailBreakdowns';
import type { TextContext } from '../statistics/figureLabels';
import { type DayGroup } from '../statistics/frequency';
import { DAYS_PER_YEAR } from '../utils/timeUnits';
import { escapeHtml } from './html';
import { PRINT_COLORS } from './reportStyles';
import { listShapeSeries } from './shapeSeries';

/** Up to this number of days, a count is a numbered marker. Above it, a count is a thin bar. */
export const MAX_MARKER_DAY_COUNT = 31;

const WIDTH = 660;
const LABEL_WIDTH = 118;
const TOTAL_WIDTH = 40;
const PLOT_WIDTH = WIDTH - LABEL_WIDTH - TOTAL_WIDTH;
const TEXT_INSET = 4;
const ROW_HEIGHT = 17;
const TEXT_BASELINE = 12;
const MARKER_RADIUS = 7.2;
const MIN_BAR_HEIGHT = 2;
const MAX_BAR_HEIGHT = ROW_HEIGHT - 2;
const BAR_WIDTH_RATIO = 0.8;
const MAX_DATE_LABEL_COUNTS = { withYear: 5, withoutYear: 7 };

interface ChartRow {
  label: string;
  dailyCounts: readonly number[];
  /** The count that a full-height bar stands for. */
  scaleMax: number;
  style: 'plain' | 'shaded' | 'total';
}

function getMaxCount(counts: readonly number[]): number {
  return counts.reduce((maxCount, count) => Math.max(maxCount, count), 1);
}

function getDayX(dayIndex: number, dayCount: number): string {
  return (LABEL_WIDTH + ((dayIndex + 0.5) * PLOT_WIDTH) / dayCount).toFixed(2);
}

function buildText(text: string, x: number | string, attributes: string): string {
  return `<text x="${x}" y="${TEXT_BASELINE}" ${attributes}>${escapeHtml(text)}</text>`;
}

function buildMarkers({ dailyCounts, style }: ChartRow): string {
  const markers = dailyCounts.map((count, index) => {
    const x = getDayX(index, dailyCounts.length);
    if (style === 'total') {
      return buildText(String(count), x, 'font-weight="700"');
    }
    const circle = `<circle cx="${x}" cy="${ROW_HEIGHT / 2}" r="${MARKER_RADIUS}" fill="${PRINT_COLORS.accent}"/>`;
    return count === 0
      ? ''
      : circle + buildText(String(count), x, 'fill="white" font-weight="700"');
  });
  return markers.join('');
}

function buildBars({ dailyCounts, scaleMax, style }: ChartRow): string {
  const segments = dailyCounts.map((count, index) => {
    const height = Math.max(MIN_BAR_HEIGHT, (count / scaleMax) * MAX_BAR_HEIGHT);
    return count === 0
      ? ''
      : `M${getDayX(index, dailyCounts.length)} ${ROW_HEIGHT}v-${height.toFixed(1)}`;
  });
  const barWidth = (PLOT_WIDTH / dailyCounts.length) * BAR_WIDTH_RATIO;
  const color = style === 'total' ? PRINT_COLORS.secondaryText : PRINT_COLORS.accent;
  return `<path d="${segments.join('')}" stroke="${color}" stroke-width="${barWidth.toFixed(2)}"/>`;
}

function buildRow(row: ChartRow, { formatters }: TextContext): string {
  const total = row.dailyCounts.reduce((sum, count) => sum + count, 0);
  const fill = row.style === 'shaded' ? PRINT_COLORS.shade : 'none';
  return [
    `<rect width="${WIDTH}" height="${ROW_HEIGHT}" fill="${fill}"/>`,
    `<path d="M0 0h${WIDTH}M0 ${ROW_HEIGHT}h${WIDTH}" stroke="${PRINT_COLORS.rule}" stroke-width="0.5"/>`,
    buildText(row.label, TEXT_INSET, 'text-anchor="start"'),
    row.dailyCounts.length <= MAX_MARKER_DAY_COUNT ? buildMarkers(row) : buildBars(row),
    buildText(
      formatters.formatNumber(total),
      WIDTH - TEXT_INSET,
      'text-anchor="end" font-weight="700"',
    ),
  ].join('');
}

function buildDateAxis(days: readonly DayGroup[], { t, formatters }: TextContext): string {
  const hasYear = days.length >= DAYS_PER_YEAR;
  const formatDay = hasYear ? formatters.formatDate : formatters.formatMonthDay;
  const maxLabelCount = MAX_DATE_LABEL_COUNTS[hasYear ? 'withYear' : 'withoutYear'];
  const labelStep = Math.ceil(days.length / maxLabelCount);
  const labels = days.map(({ key }, index) => {
    // A label near the right edge would overlap the heading of the totals.
    if (index % labelStep !== 0 || days.length - index <= labelStep / 2) {
      return '';
    }
    const x = getDayX(index, days.length);
    const tick = `<path d="M${x} ${ROW_HEIGHT}v-3" stroke="${PRINT_COLORS.text}" stroke-width="0.7"/>`;
    return tick + buildText(formatDay(key), x, `fill="${PRINT_COLORS.secondaryText}"`);
  });
  return (
    labels.join('') + buildText(t('report.document.total'), WIDTH - TEXT_INSET, 'text-anchor="end"')
  );
}

function listChartRows(days: readonly DayGroup[], { t }: TextContext): ChartRow[] {
  const series = listShapeSeries(days);
  const scaleMax = getMaxCount(series.map(({ dailyCounts }) => getMaxCount(dailyCounts)));
  const totals = days.map((day) => day.entries.length);
  return [
    ...series.map(({ shape, dailyCounts }): ChartRow => ({
      label: shape === null ? t('insights.notRecorded') : getShapeLabel(shape, t),
      dailyCounts,
      scaleMax,
      style: shape !== null && getShapeClass(shape) === 'middle' ? 'shaded' : 'plain',
    })),
    {
      label: t('report.document.allEntries'),
      dailyCounts: totals,
      scaleMax: getMaxCount(totals),
      style: 'total',
    },
  ];
}

/** Draws a row per shape and a column per day. Position encodes the shape, so it needs no colour. */
export function buildShapeChartSvg(days: readonly DayGroup[], context: TextContext): string {
  const rows = [
    buildDateAxis(days, context),
    ...listChartRows(days, context).map((row) => buildRow(row, context)),
  ].map((row, index) => `<g transform="translate(0 ${index * ROW_HEIGHT})">${row}</g>`);
  const title = escapeHtml(context.t('report.document.shapeByDay'));
  return `<svg class="chart" role="img" aria-label="${title}" viewBox="0 0 ${WIDTH} ${rows.length * ROW_HEIGHT + 1}" font-size="10" text-anchor="middle" fill="${PRINT_COLORS.text}">${rows.join('')}</svg>`;
}
