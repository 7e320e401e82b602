import type { Entry } from '../entries/entry';
import { LONG_DURATION_SEC } from '../entries/flagReasons';
import { HOUR_MS, SECOND_MS, SECONDS_PER_MINUTE } from '../utils/timeUnits';
import { computeBreakdown, type Breakdown } from './breakdown';

const SECONDS_BY_UNIT = { minutes: SECONDS_PER_MINUTE, hours: HOUR_MS / SECOND_MS };

/** The values above `min` and up to and including `max`. The first bin also includes 0. */
export interface Bin {
  unit: keyof typeof SECONDS_BY_UNIT;
  min: number;
  max: number;
}

export interface Distribution extends Breakdown<Bin> {
  /** Null when recordedCount is 0. */
  summary: {
    medianSec: number;
    maxSec: number;
    /** The latest entry that has maxSec. */
    maxEntry: Entry;
  } | null;
}

function createBins(unit: Bin['unit'], boundaries: readonly number[]): Bin[] {
  return [0, ...boundaries].map((min, index) => ({
    unit,
    min,
    max: boundaries[index] ?? Infinity,
  }));
}

const DURATION_BINS = createBins('minutes', [2, 5, 10, 15, LONG_DURATION_SEC / SECONDS_PER_MINUTE]);
const INTERVAL_BINS = createBins('hours', [6, 12, 24, 48, 72]);

function findBin(bins: readonly Bin[], seconds: number | null): Bin | null {
  if (seconds === null) {
    return null;
  }
  return bins.find(({ unit, max }) => seconds <= max * SECONDS_BY_UNIT[unit]) ?? null;
}

/** `values` holds the seconds of the entry at the same index, or null when it has none. */
function computeDistribution(
  entries: readonly Entry[],
  values: readonly (number | null)[],
  bins: readonly Bin[],
): Distribution {
  const breakdown = computeBreakdown(entries, bins, (_, index) =>
    findBin(bins, values[index] ?? null),
  );
  const sortedValues = new Float64Array(values.filter((value) => value !== null)).sort();
  const lastIndex = sortedValues.length - 1;
  if (lastIndex < 0) {
    return { ...breakdown, summary: null };
  }
  const lowerMiddle = sortedValues[Math.floor(lastIndex / 2)] as number;
  const upperMiddle = sortedValues[Math.ceil(lastIndex / 2)] as number;
  const maxSec = sortedValues[lastIndex] as number;
  const maxEntry = entries[values.lastIndexOf(maxSec)] as Entry;
  return {
    ...breakdown,
    summary: { medianSec: (lowerMiddle + upperMiddle) / 2, maxSec, maxEntry },
  };
}

export function computeDurationDistribution(entries: readonly Entry[]): Distribution {
  const durations = entries.map((entry) => entry.durationSec);
  return computeDistribution(entries, durations, DURATION_BINS);
}

/** Measures the gaps between consecutive startAt values. A gap belongs to the entry that ends it. */
export function computeIntervalDistribution(sortedEntries: readonly Entry[]): Distribution {
  const intervals = sortedEntries.map((entry, index) => {
    const previousEntry = sortedEntries[index - 1];
    return previousEntry === undefined ? null : (entry.startAt - previousEntry.startAt) / SECOND_MS;
  });
  return computeDistribution(sortedEntries, intervals, INTERVAL_BINS);
}
