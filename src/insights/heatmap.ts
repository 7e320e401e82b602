import { startOfWeek } from 'date-fns/startOfWeek';
import type { Day } from 'date-fns';
import { getTrailingDaysRange, shiftDayStart, type TimeRange } from '../entries/days';
import type { Entry } from '../entries/entry';
import {
  countRangeDays,
  listTrackedDays,
  splitRangeByMonth,
  type DayGroup,
} from '../statistics/frequency';
import { DAYS_PER_WEEK, DAYS_PER_YEAR } from '../utils/timeUnits';

export const MAX_LEVEL = 4;
/** The scale ends at this quantile of the daily counts, so that an outlier does not flatten it. */
const SCALE_QUANTILE = 0.95;
/** The number of columns that a month's label occupies. */
const MONTH_LABEL_COLUMN_COUNT = 3;

export interface HeatmapCell {
  column: number;
  row: number;
  /** An index into Heatmap.days. It is negative for a day before the log's first entry. */
  dayIndex: number;
  /** 0 to MAX_LEVEL, or null for a day before the log's first entry. */
  level: number | null;
}

/** Consecutive weeks of the year, one per column. */
export interface HeatmapSection {
  range: TimeRange;
  cells: HeatmapCell[];
  monthLabels: { column: number; timestamp: number }[];
}

interface Heatmap {
  days: DayGroup[];
  /** The number of entries that each level spans. */
  levelStep: number;
  sections: HeatmapSection[];
}

interface HeatmapOptions {
  now: number;
  firstWeekday: Day;
  /** The number of weeks in a section. */
  columnCount: number;
}

function computeLevelStep(days: readonly DayGroup[]): number {
  const counts = days.map((day) => day.entries.length).filter((count) => count > 0);
  const sortedCounts = new Uint32Array(counts).sort();
  const scaleMax = sortedCounts[Math.floor((counts.length - 1) * SCALE_QUANTILE)] ?? 1;
  return Math.ceil(scaleMax / MAX_LEVEL);
}

/** Labels each month at its first column, except a partial month whose label would overlap the next. */
function listMonthLabels(range: TimeRange, gridStart: number): HeatmapSection['monthLabels'] {
  return splitRangeByMonth(range)
    .map(({ start }) => ({
      column: Math.floor(countRangeDays({ start: gridStart, end: start }) / DAYS_PER_WEEK),
      timestamp: start,
    }))
    .filter(
      ({ column }, index, labels) =>
        (labels[index + 1]?.column ?? Infinity) - column >= MONTH_LABEL_COLUMN_COUNT,
    );
}

/** Lays out the last DAYS_PER_YEAR days in sections, so that cells stay legible on a phone. */
export function buildHeatmap(
  sortedLog: readonly Entry[],
  { now, firstWeekday, columnCount }: HeatmapOptions,
): Heatmap {
  const year = getTrailingDaysRange(now, DAYS_PER_YEAR);
  const days = listTrackedDays(sortedLog, year);
  const levelStep = computeLevelStep(days);
  const sections: HeatmapSection[] = [];

  let gridStart = startOfWeek(year.start, { weekStartsOn: firstWeekday }).getTime();
  while (gridStart < year.end) {
    const gridEnd = shiftDayStart(gridStart, columnCount * DAYS_PER_WEEK);
    const range = { start: Math.max(year.start, gridStart), end: Math.min(year.end, gridEnd) };
    const firstSlot = countRangeDays({ start: gridStart, end: range.start });
    const firstDayIndex = days.length - countRangeDays({ start: range.start, end: year.end });
    const cells = Array.from({ length: countRangeDays(range) }, (_, index): HeatmapCell => {
      const dayIndex = firstDayIndex + index;
      const count = days[dayIndex]?.entries.length;
      return {
        column: Math.floor((firstSlot + index) / DAYS_PER_WEEK),
        row: (firstSlot + index) % DAYS_PER_WEEK,
        dayIndex,
        level: count === undefined ? null : Math.min(MAX_LEVEL, Math.ceil(count / levelStep)),
      };
    });
    sections.push({ range, cells, monthLabels: listMonthLabels(range, gridStart) });
    gridStart = gridEnd;
  }
  return { days, levelStep, sections };
}
