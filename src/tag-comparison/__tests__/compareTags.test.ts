import { buildEntry, TEST_NOW } from '../../../test/buildEntry';
import { shiftDayStart } from '../../entries/days';
import { compareTags } from '../compareTags';

const DAIRY = ['dairy'];

/** `days` holds the details of each day's entries. The last day is today. */
function compareDays(days) {
  const log = days.flatMap((dayDetails, index) =>
    dayDetails.map((details) =>
      buildEntry({ startAt: shiftDayStart(TEST_NOW, index + 1 - days.length), ...details }),
    ),
  );
  return compareTags(log, TEST_NOW);
}

/** Returns `dayCount` days with one entry each, of which the first `looseCount` are loose. */
function buildDays({ dayCount, looseCount = 0, tags = [] }) {
  return Array.from({ length: dayCount }, (_, index) => [
    { shape: index < looseCount ? 6 : 4, tags },
  ]);
}

/** Alternates the two groups, so that the tag's autocorrelation is floored at 0. */
function interleaveDays(taggedDays, untaggedDays) {
  return taggedDays.flatMap((day, index) => [day, untaggedDays[index]]);
}

describe('counts', () => {
  it('counts the loose and the hard days with and without the tag', () => {
    const [{ outcomes }] = compareDays([
      ...buildDays({ dayCount: 30, looseCount: 12, tags: DAIRY }),
      ...buildDays({ dayCount: 79, looseCount: 9 }),
      [{ shape: 2 }],
    ]);

    expect(outcomes).toMatchObject([
      { outcome: 'loose', withTag: { part: 12, total: 30 }, withoutTag: { part: 9, total: 80 } },
      { outcome: 'hard', withTag: { part: 0, total: 30 }, withoutTag: { part: 1, total: 80 } },
    ]);
  });

  it('combines the tags and shapes of all entries of a day', () => {
    const [{ outcomes }] = compareDays([
      [{ tags: DAIRY }, { shape: 1 }, { shape: 7 }, { shape: 6 }],
      ...buildDays({ dayCount: 9, tags: DAIRY }),
      ...buildDays({ dayCount: 10 }),
    ]);

    expect(outcomes.map(({ withTag }) => withTag)).toEqual([
      { part: 1, total: 10 },
      { part: 1, total: 10 },
    ]);
  });

  it('skips days without a recorded shape', () => {
    const days = [[{ shape: 4, tags: DAIRY }], [{ tags: DAIRY }], [{}], [], [{ shape: 4 }]];

    expect(compareDays(days)).toMatchObject([{ taggedDayCount: 1, untaggedDayCount: 1 }]);
  });

  it('starts on the first day on which any tag was used', () => {
    const comparisons = compareDays([
      ...buildDays({ dayCount: 5 }),
      ...buildDays({ dayCount: 2, tags: ['coffee'] }),
      ...buildDays({ dayCount: 1, tags: DAIRY }),
    ]);

    expect(comparisons[1]).toMatchObject({ tag: 'dairy', untaggedDayCount: 2 });
  });

  it('skips days before the last 365', () => {
    expect(compareDays(buildDays({ dayCount: 400, tags: DAIRY }))[0].taggedDayCount).toBe(365);
  });

  it('merges tags that differ in case under the latest spelling', () => {
    const days = [[{ shape: 4, tags: ['DAIRY'] }], [{ shape: 4, tags: ['Dairy'] }]];

    expect(compareDays(days)).toMatchObject([{ tag: 'Dairy', taggedDayCount: 2 }]);
  });

  it.each([
    [9, 10, 0],
    [10, 9, 0],
    [10, 10, 2],
  ])('returns, for %i and %i days, %i outcomes', (taggedCount, untaggedCount, expectedCount) => {
    const [{ outcomes }] = compareDays([
      ...buildDays({ dayCount: taggedCount, tags: DAIRY }),
      ...buildDays({ dayCount: untaggedCount }),
    ]);

    expect(outcomes).toHaveLength(expectedCount);
  });
});

describe('isSignificant', () => {
  function isLooseSignificant(days) {
    return compareDays(days)[0].outcomes[0].isSignificant;
  }

  it.each([
    [19, false],
    [20, true],
  ])('is, for a total difference with %i days per group, %s', (dayCount, expectedValue) => {
    const taggedDays = buildDays({ dayCount, looseCount: dayCount, tags: DAIRY });

    expect(isLooseSignificant(interleaveDays(taggedDays, buildDays({ dayCount })))).toBe(
      expectedValue,
    );
  });

  it('is true for fewer loose days with the tag', () => {
    const days = interleaveDays(
      buildDays({ dayCount: 30, looseCount: 5, tags: DAIRY }),
      buildDays({ dayCount: 30, looseCount: 15 }),
    );

    expect(isLooseSignificant(days)).toBe(true);
  });

  // The lower bound of 15/30 against 5/30 is 0.0013 at level 0.05 / 8 and -0.0243 at 0.05 / 16.
  it.each([
    [4, true],
    [8, false],
  ])('is, for 15/30 against 5/30 among %i tags, %s', (tagCount, expectedValue) => {
    const tags = Array.from({ length: tagCount }, (_, index) => `tag ${index}`);
    const days = interleaveDays(
      buildDays({ dayCount: 30, looseCount: 15, tags }),
      buildDays({ dayCount: 30, looseCount: 5 }),
    );

    expect(isLooseSignificant(days)).toBe(expectedValue);
  });

  it('is false for 15/30 against 5/30 when the tag and the outcome come in runs', () => {
    const days = [
      ...buildDays({ dayCount: 30, looseCount: 15, tags: DAIRY }),
      ...buildDays({ dayCount: 30, looseCount: 5 }),
    ];

    expect(isLooseSignificant(days)).toBe(false);
  });
});
