import { getDayStart, shiftDayStart } from '../../src/entries/days';
import type { Entry } from '../../src/entries/entry';
import { compareEntries } from '../../src/entries/sortedEntries';
import { HOUR_MS } from '../../src/utils/timeUnits';
import { createRandom } from './createRandom';
import { generateEntry } from './generateEntry';

const WEIGHTED_HOURS = [
  2, 6, 7, 7, 7, 7, 7, 8, 8, 8, 8, 9, 9, 10, 11, 13, 13, 14, 16, 18, 19, 20, 21, 22,
];

interface LogOptions {
  entryCount: number;
  /** Each day's entry count is drawn from this list. */
  dailyCounts: readonly number[];
  seed: number;
}

export const SAMPLES = {
  empty: { entryCount: 0, dailyCounts: [0], seed: 1 },
  firstDays: { entryCount: 4, dailyCounts: [0, 1, 1, 2], seed: 5 },
  typicalYear: { entryCount: 540, dailyCounts: [0, 1, 1, 1, 1, 2, 2, 2, 3], seed: 4 },
  heavy: { entryCount: 10_000, dailyCounts: [2, 3, 4, 5, 6, 7, 8], seed: 2 },
  crowdedDay: { entryCount: 60, dailyCounts: [36], seed: 3 },
} satisfies Record<string, LogOptions>;

export type SampleName = keyof typeof SAMPLES;
export const SAMPLE_NAMES = Object.keys(SAMPLES) as SampleName[];

/** Generates a sorted log backwards from `now`, so a longer log extends a shorter one into the past. */
export function generateLog({ entryCount, dailyCounts, seed }: LogOptions, now: number): Entry[] {
  const random = createRandom(seed);
  const entries: Entry[] = [];
  for (let day = getDayStart(now); entries.length < entryCount; day = shiftDayStart(day, -1)) {
    const startTimes = Array.from(
      { length: random.pickItem(dailyCounts) },
      () => day + random.pickItem(WEIGHTED_HOURS) * HOUR_MS + random.getInteger(0, HOUR_MS - 1),
    );
    entries.push(
      ...startTimes
        .map((startAt) => generateEntry(random, startAt))
        .filter((entry) => entry.updatedAt <= now),
    );
  }
  return entries.slice(0, entryCount).sort(compareEntries);
}

export function buildSampleLog(name: SampleName, now: number): Entry[] {
  return generateLog(SAMPLES[name], now);
}
