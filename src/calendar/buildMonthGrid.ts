import { getMonthRange, listDayStarts } from '../entries/days';
import { findDominantSticker, type StickerAppearance } from '../entries/dominantSticker';
import type { Entry } from '../entries/entry';
import { selectGoldenEntries } from '../entries/goldenRank';
import { groupEntriesByDay, selectEntriesInRange } from '../entries/sortedEntries';
import { DAYS_PER_WEEK } from '../utils/timeUnits';

export interface CalendarDay {
  dayStart: number;
  entryCount: number;
  /** Null for a day without entries. */
  sticker: StickerAppearance | null;
  isGolden: boolean;
}

export interface MonthGrid {
  /** Rows of seven cells. A cell outside the month is null. */
  weeks: (CalendarDay | null)[][];
  entryCount: number;
  loggedDayCount: number;
}

/** Builds the grid of the local month that starts at `monthStart`. `firstWeekday` is 0 for Sunday. */
export function buildMonthGrid(
  sortedEntries: readonly Entry[],
  monthStart: number,
  firstWeekday: number,
): MonthGrid {
  const monthRange = getMonthRange(monthStart);
  const monthEntries = selectEntriesInRange(sortedEntries, monthRange);
  const entriesByDay = groupEntriesByDay(monthEntries);
  const goldenEntriesByDay = groupEntriesByDay(selectGoldenEntries(monthEntries));

  const days = listDayStarts(monthRange).map((dayStart) => {
    const dayEntries = entriesByDay.get(dayStart);
    return {
      dayStart,
      entryCount: dayEntries?.length ?? 0,
      sticker: dayEntries ? findDominantSticker(dayEntries) : null,
      isGolden: goldenEntriesByDay.has(dayStart),
    };
  });

  const leadingCellCount =
    (new Date(monthStart).getDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingCellCount + days.length) / DAYS_PER_WEEK);
  const weeks = Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_cell, columnIndex) =>
        days[weekIndex * DAYS_PER_WEEK + columnIndex - leadingCellCount] ?? null,
    ),
  );
  return { weeks, entryCount: monthEntries.length, loggedDayCount: entriesByDay.size };
}
