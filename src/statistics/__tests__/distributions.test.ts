import { buildEntry, parseLocalTime } from '../../../test/buildEntry';
import { computeDurationDistribution, computeIntervalDistribution } from '../distributions';

function buildTimedEntries(durations) {
  return durations.map((durationSec) => buildEntry({ durationSec }));
}

function listBinSizes({ groups }) {
  return groups.map((group) => group.entries.length);
}

describe('computeDurationDistribution', () => {
  it('returns the numeric middle of an odd number of durations', () => {
    const { summary } = computeDurationDistribution(buildTimedEntries([1000, 90, 200]));

    expect(summary).toMatchObject({ medianSec: 200, maxSec: 1000 });
  });

  it('returns the mean of the two middle values of an even number', () => {
    const { summary } = computeDurationDistribution(buildTimedEntries([60, 900, 100, 301]));

    expect(summary.medianSec).toBe(200.5);
  });

  it('does not count an untimed entry as zero', () => {
    const distribution = computeDurationDistribution(buildTimedEntries([null, null, 300]));

    expect(distribution).toMatchObject({ recordedCount: 1, summary: { medianSec: 300 } });
  });

  it('returns no summary without a timed entry', () => {
    expect(computeDurationDistribution(buildTimedEntries([null])).summary).toBeNull();
  });

  it('puts a duration on a boundary into the lower bin', () => {
    const entries = buildTimedEntries([0, 120, 121, 600, 1200, 1201]);

    expect(listBinSizes(computeDurationDistribution(entries))).toEqual([2, 1, 1, 0, 1, 1]);
  });
});

describe('computeIntervalDistribution', () => {
  /** The gaps are 4, 20, 80 and 24 hours. */
  const entries = [
    '2026-01-05T08:00',
    '2026-01-05T12:00',
    '2026-01-06T08:00',
    '2026-01-09T16:00',
    '2026-01-10T16:00',
  ].map((time) => buildEntry({ startAt: parseLocalTime(time), durationSec: 600 }));

  it('returns the median and the longest gap between startAt values', () => {
    expect(computeIntervalDistribution(entries).summary).toEqual({
      medianSec: 22 * 3600,
      maxSec: 80 * 3600,
      maxEntry: entries[3],
    });
  });

  it('counts each gap in its bin', () => {
    expect(listBinSizes(computeIntervalDistribution(entries))).toEqual([1, 0, 2, 0, 0, 1]);
  });

  it('returns no summary for one entry', () => {
    expect(computeIntervalDistribution(entries.slice(0, 1)).summary).toBeNull();
  });
});
