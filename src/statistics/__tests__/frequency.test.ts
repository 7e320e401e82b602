import { buildEntry, parseLocalTime } from '../../../test/buildEntry';
import {
  computeFrequency,
  getPreviousRange,
  listTrackedDays,
  splitRangeByMonth,
} from '../frequency';

function parseRange(firstDay, dayAfterLast) {
  return {
    start: parseLocalTime(`${firstDay}T00:00`),
    end: parseLocalTime(`${dayAfterLast}T00:00`),
  };
}

/** Entries per day from January 3: 2, 0, 0, 0, 3, 1. */
const LOG = [
  '2026-01-03T00:00',
  '2026-01-03T23:59:59.999',
  '2026-01-07T07:00',
  '2026-01-07T12:00',
  '2026-01-07T20:00',
  '2026-01-08T08:00',
].map((time) => buildEntry({ startAt: parseLocalTime(time) }));

function computeLogFrequency(firstDay, dayAfterLast) {
  return computeFrequency(listTrackedDays(LOG, parseRange(firstDay, dayAfterLast)));
}

describe('computeFrequency', () => {
  it('computes every figure of 6 entries in 8 days', () => {
    expect(computeLogFrequency('2026-01-03', '2026-01-11')).toEqual({
      entryCount: 6,
      trackedDayCount: 8,
      activeDayCount: 3,
      maxPerDay: 3,
      maxEmptyDayCount: 3,
      averagePerDay: 0.75,
      averagePerWeek: 5.25,
    });
  });

  it('does not count the days before the first entry of the log', () => {
    expect(computeLogFrequency('2025-12-01', '2026-01-11')).toMatchObject({
      trackedDayCount: 8,
      averagePerDay: 0.75,
    });
  });

  it('counts the leading empty days of a range that starts after the first entry', () => {
    expect(computeLogFrequency('2026-01-04', '2026-01-09')).toMatchObject({
      trackedDayCount: 5,
      averagePerDay: 0.8,
    });
  });

  it('counts the empty days after the last entry as a run', () => {
    expect(computeLogFrequency('2026-01-03', '2026-01-14').maxEmptyDayCount).toBe(5);
  });

  it('does not extrapolate averagePerWeek from 6 days', () => {
    expect(computeLogFrequency('2026-01-03', '2026-01-09').averagePerWeek).toBeNull();
  });

  it('returns no average for a range before the first entry', () => {
    expect(computeLogFrequency('2025-12-01', '2026-01-03').averagePerDay).toBeNull();
  });
});

it('returns the preceding range with the same number of days', () => {
  expect(getPreviousRange(parseRange('2026-01-03', '2026-01-10'))).toEqual(
    parseRange('2025-12-27', '2026-01-03'),
  );
});

it('splits a range that starts on a 31st at each month boundary', () => {
  expect(splitRangeByMonth(parseRange('2026-01-31', '2026-03-05'))).toEqual([
    parseRange('2026-01-31', '2026-02-01'),
    parseRange('2026-02-01', '2026-03-01'),
    parseRange('2026-03-01', '2026-03-05'),
  ]);
});
