import { SHAPES, type Shape } from '../entries/entry';
import type { DayGroup } from '../statistics/frequency';

interface ShapeSeries {
  /** Null stands for the entries without a recorded shape. */
  shape: Shape | null;
  /** The number of entries on the day at the same index. */
  dailyCounts: number[];
}

/** Returns a series for each of the seven shapes, and one for unrecorded shapes if there are any. */
export function listShapeSeries(days: readonly DayGroup[]): ShapeSeries[] {
  return [...SHAPES, null]
    .map((shape) => ({
      shape,
      dailyCounts: days.map((day) => day.entries.filter((entry) => entry.shape === shape).length),
    }))
    .filter(({ shape, dailyCounts }) => shape !== null || dailyCounts.some((count) => count > 0));
}
