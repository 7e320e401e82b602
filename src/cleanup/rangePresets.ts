import { getDayRange, getDayStart, getTrailingDaysRange, type TimeRange } from '../entries/days';
import type { Entry } from '../entries/entry';
import { DAYS_PER_WEEK } from '../utils/timeUnits';

export const RANGE_PRESETS = ['today', 'week', 'all'] as const;

export type RangePreset = (typeof RANGE_PRESETS)[number];

/** Returns whole local days. */
export function getPresetRange(
  preset: RangePreset,
  sortedEntries: readonly Entry[],
  now: number,
): TimeRange {
  if (preset !== 'all') {
    return getTrailingDaysRange(now, preset === 'week' ? DAYS_PER_WEEK : 1);
  }
  const firstStartAt = sortedEntries[0]?.startAt ?? now;
  const lastStartAt = sortedEntries.at(-1)?.startAt ?? now;
  return { start: getDayStart(firstStartAt), end: getDayRange(Math.max(lastStartAt, now)).end };
}
