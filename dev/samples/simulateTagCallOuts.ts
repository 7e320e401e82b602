import { getTrailingDaysRange, listDayStarts } from '../../src/entries/days';
import type { Entry, Shape } from '../../src/entries/entry';
import { createEntryDraft, createRevision } from '../../src/entries/revisions';
import { compareTags } from '../../src/tag-comparison/compareTags';
import { createRandom, type Random } from './createRandom';

const NOW = Date.UTC(2026, 5, 15, 12);
const TAGS = Array.from({ length: 8 }, (_, index) => `tag ${index}`);
const TAG_RATE = 0.3;
const LOOSE_RATE = 0.15;
/** The share of hard days among the days that are not loose. */
const HARD_RATE = 0.15;

export interface SimulationOptions {
  userCount: number;
  dayCount: number;
  /** The probability that a tag or an outcome reuses the previous day's random number. */
  persistence: number;
  /** The share of loose days among the days with the first tag. By default the tag has no effect. */
  taggedLooseRate?: number;
  seed: number;
}

/** The fractions of the simulated users who see a call-out. */
export interface CallOutRates {
  anyTag: number;
  firstTagLoose: number;
}

function generateSeries(random: Random, { dayCount, persistence }: SimulationOptions): number[] {
  let value = random.getFraction();
  return Array.from({ length: dayCount }, () => {
    value = random.getBoolean(persistence) ? value : random.getFraction();
    return value;
  });
}

function addRandomDetails(
  dailyEntries: readonly Entry[],
  random: Random,
  options: SimulationOptions,
): Entry[] {
  const { taggedLooseRate = LOOSE_RATE } = options;
  const tagSeries = TAGS.map(() => generateSeries(random, options));
  const looseSeries = generateSeries(random, options);
  const hardSeries = generateSeries(random, options);
  return dailyEntries.map((entry, dayIndex) => {
    const isBelow = (series: number[] | undefined, rate: number): boolean =>
      (series?.[dayIndex] as number) < rate;
    const tags = TAGS.filter((_, tagIndex) => isBelow(tagSeries[tagIndex], TAG_RATE));
    const looseRate = tags[0] === TAGS[0] ? taggedLooseRate : LOOSE_RATE;
    const formedShape: Shape = isBelow(hardSeries, HARD_RATE) ? 2 : 4;
    return { ...entry, tags, shape: isBelow(looseSeries, looseRate) ? 6 : formedShape };
  });
}

/** Runs compareTags on `userCount` random logs with one entry per day and 8 tags. */
export function simulateTagCallOuts(options: SimulationOptions): CallOutRates {
  const { userCount, dayCount, seed } = options;
  const random = createRandom(seed);
  const dailyEntries = listDayStarts(getTrailingDaysRange(NOW, dayCount)).map((startAt) =>
    createRevision(createEntryDraft(random.getUuid(), startAt, null), undefined, {
      now: startAt,
      isSyncOn: false,
    }),
  );
  const results = Array.from({ length: userCount }, () =>
    compareTags(addRandomDetails(dailyEntries, random, options), NOW).flatMap(({ tag, outcomes }) =>
      outcomes
        .filter(({ isSignificant }) => isSignificant)
        .map(({ outcome }) => ({ tag, outcome })),
    ),
  );
  const detections = results.filter((callOuts) =>
    callOuts.some(({ tag, outcome }) => tag === TAGS[0] && outcome === 'loose'),
  );
  return {
    anyTag: results.filter((callOuts) => callOuts.length > 0).length / userCount,
    firstTagLoose: detections.length / userCount,
  };
}
