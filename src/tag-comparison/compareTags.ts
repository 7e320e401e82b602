import type { Entry } from '../entries/entry';
import { getShapeClass } from '../statistics/detailBreakdowns';
import {
  computeAutocorrelation,
  computeCriticalValue,
  computeNewcombeInterval,
  type Proportion,
} from './proportions';
import { collectTagDays } from './tagDays';

/** The group size from which counts are shown. */
export const MIN_DISPLAY_DAY_COUNT = 10;
/** The group size from which a difference can be significant. */
const MIN_TEST_DAY_COUNT = 20;
const SIGNIFICANCE_LEVEL = 0.05;
const OUTCOMES = ['loose', 'hard'] as const;

/** `part` of `total` days have the outcome. */
export interface DayShare {
  part: number;
  total: number;
}

export interface OutcomeComparison {
  outcome: (typeof OUTCOMES)[number];
  withTag: DayShare;
  withoutTag: DayShare;
  isSignificant: boolean;
}

export interface TagComparison {
  tag: string;
  taggedDayCount: number;
  untaggedDayCount: number;
  /** Empty while either group is smaller than MIN_DISPLAY_DAY_COUNT. */
  outcomes: OutcomeComparison[];
}

/** One value per compared day. */
interface Series {
  values: boolean[];
  /** The lag-1 autocorrelation, floored at 0. */
  autocorrelation: number;
}

function createSeries(values: boolean[]): Series {
  return { values, autocorrelation: Math.max(0, computeAutocorrelation(values)) };
}

function compareSeries(
  tagSeries: Series,
  outcomeSeries: Series,
  criticalValue: number,
): Omit<OutcomeComparison, 'outcome'> {
  const withTag = { part: 0, total: 0 };
  const withoutTag = { part: 0, total: 0 };
  tagSeries.values.forEach((hasTag, index) => {
    const share = hasTag ? withTag : withoutTag;
    share.total += 1;
    share.part += outcomeSeries.values[index] ? 1 : 0;
  });

  // Autocorrelated days carry less information than the same number of independent days.
  const correlation = tagSeries.autocorrelation * outcomeSeries.autocorrelation;
  const getProportion = ({ part, total }: DayShare): Proportion => ({
    rate: part / total,
    sampleSize: (total * (1 - correlation)) / (1 + correlation),
  });
  const { lower, upper } = computeNewcombeInterval(
    getProportion(withTag),
    getProportion(withoutTag),
    criticalValue,
  );
  const isTestable = Math.min(withTag.total, withoutTag.total) >= MIN_TEST_DAY_COUNT;
  return { withTag, withoutTag, isSignificant: isTestable && (lower > 0 || upper < 0) };
}

function getDisplayPriority({ outcomes }: TagComparison): number {
  if (outcomes.length === 0) {
    return 0;
  }
  return outcomes.some((outcome) => outcome.isSignificant) ? 2 : 1;
}

/**
 * Compares the last year's days with and without each tag, as docs/figures.md defines. The order is
 * significant tags, other tags with counts, then tags with too few days, each by taggedDayCount.
 */
export function compareTags(sortedLog: readonly Entry[], now: number): TagComparison[] {
  const { comparedDays, usages } = collectTagDays(sortedLog, now);
  const hasEnoughDays = (dayStarts: Set<number>): boolean =>
    Math.min(dayStarts.size, comparedDays.length - dayStarts.size) >= MIN_DISPLAY_DAY_COUNT;
  const comparisonCount =
    usages.filter(({ dayStarts }) => hasEnoughDays(dayStarts)).length * OUTCOMES.length;
  const criticalValue = computeCriticalValue(SIGNIFICANCE_LEVEL / Math.max(1, comparisonCount));
  const outcomeSeries = OUTCOMES.map((outcome) => ({
    outcome,
    series: createSeries(
      comparedDays.map(({ entries }) =>
        entries.some(({ shape }) => shape !== null && getShapeClass(shape) === outcome),
      ),
    ),
  }));

  function compareOutcomes(dayStarts: Set<number>): OutcomeComparison[] {
    const tagSeries = createSeries(comparedDays.map((day) => dayStarts.has(day.key)));
    return outcomeSeries.map(({ outcome, series }) => ({
      outcome,
      ...compareSeries(tagSeries, series, criticalValue),
    }));
  }

  return usages
    .map(({ tag, dayStarts }) => ({
      tag,
      taggedDayCount: dayStarts.size,
      untaggedDayCount: comparedDays.length - dayStarts.size,
      outcomes: hasEnoughDays(dayStarts) ? compareOutcomes(dayStarts) : [],
    }))
    .sort(
      (first, second) =>
        getDisplayPriority(second) - getDisplayPriority(first) ||
        second.taggedDayCount - first.taggedDayCount ||
        (first.tag < second.tag ? -1 : 1),
    );
}
