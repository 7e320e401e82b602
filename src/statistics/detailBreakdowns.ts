import { COLORS, SHAPES, type Entry, type Shape, type StoolColor } from '../entries/entry';
import { FLAG_REASONS, hasFlagReason, type FlagReason } from '../entries/flagReasons';
import { getRecordedHour, isNightHour } from '../entries/timeOfDay';
import { HOURS_PER_DAY } from '../utils/timeUnits';
import { computeBreakdown, countGroupEntries, type Breakdown, type EntryGroup } from './breakdown';

const SHAPE_CLASSES = ['hard', 'middle', 'loose'] as const;

export type ShapeClass = (typeof SHAPE_CLASSES)[number];

const CLASSES_BY_SHAPE: Record<Shape, ShapeClass> = {
  1: 'hard',
  2: 'hard',
  3: 'middle',
  4: 'middle',
  5: 'middle',
  6: 'loose',
  7: 'loose',
};

export function getShapeClass(shape: Shape): ShapeClass {
  return CLASSES_BY_SHAPE[shape];
}

export function computeShapeBreakdown(entries: readonly Entry[]): Breakdown<Shape> {
  return computeBreakdown(entries, SHAPES, (entry) => entry.shape);
}

export function computeShapeClassBreakdown(entries: readonly Entry[]): Breakdown<ShapeClass> {
  return computeBreakdown(entries, SHAPE_CLASSES, ({ shape }) => shape && getShapeClass(shape));
}

export function computeColorBreakdown(entries: readonly Entry[]): Breakdown<StoolColor> {
  return computeBreakdown(entries, COLORS, (entry) => entry.color);
}

/** Groups by the hour (0 to 23) in the zone where each entry was recorded. */
export function computeHourBreakdown(entries: readonly Entry[]): Breakdown<number> {
  const hours = Array.from({ length: HOURS_PER_DAY }, (_, hour) => hour);
  return computeBreakdown(entries, hours, getRecordedHour);
}

export function countNightEntries(hourBreakdown: Breakdown<number>): number {
  return countGroupEntries(hourBreakdown.groups.filter((group) => isNightHour(group.key)));
}

/** Returns one group per flag reason. An entry with several reasons is in each of their groups. */
export function groupEntriesByFlagReason(entries: readonly Entry[]): EntryGroup<FlagReason>[] {
  return FLAG_REASONS.map((reason) => ({
    key: reason,
    entries: entries.filter((entry) => hasFlagReason(entry, reason)),
  }));
}
