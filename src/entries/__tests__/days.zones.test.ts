import { buildEntries, buildEntry, parseLocalTime } from '../../../test/buildEntry';
import { listClockChanges } from '../../../test/clockChanges';
import { DAY_MS, MINUTE_MS } from '../../utils/timeUnits';
import { getElapsedSeconds } from '../activeSession';
import { getDayRange, getTrailingDaysRange, listDayStarts } from '../days';
import { groupEntriesByDay } from '../sortedEntries';
import { getRecordedHour } from '../timeOfDay';

const YEAR_RANGE = {
  start: parseLocalTime('2026-01-01T00:00'),
  end: parseLocalTime('2027-01-01T00:00'),
};

function getLocalDate(timestamp) {
  return new Date(timestamp).toDateString();
}

it('lists each of the 365 days of a year once', () => {
  const dates = listDayStarts(YEAR_RANGE).map(getLocalDate);

  expect(dates).toHaveLength(365);
  expect(new Set(dates).size).toBe(365);
});

it('groups an entry at every half hour of a year under its local date', () => {
  const entries = buildEntries({
    count: 365 * 48,
    intervalMs: 30 * MINUTE_MS,
    lastStartAt: YEAR_RANGE.end - 30 * MINUTE_MS,
  });

  const entriesByDay = groupEntriesByDay(entries);

  const misplacedEntries = [...entriesByDay].flatMap(([dayStart, dayEntries]) =>
    dayEntries.filter(({ startAt }) => getLocalDate(startAt) !== getLocalDate(dayStart)),
  );
  expect(misplacedEntries).toEqual([]);
  expect(entriesByDay.size).toBe(365);
});

it('returns the hour in the zone of utcOffsetMinutes', () => {
  const entry = buildEntry({
    startAt: Date.parse('2026-03-01T08:30+09:00'),
    utcOffsetMinutes: 540,
  });

  expect(getRecordedHour(entry)).toBe(8);
});

describe.each(listClockChanges())('at the clock change of $shiftMs ms', ({ changeAt, shiftMs }) => {
  it('returns two days whose total length differs from 48 hours by the shift', () => {
    const { start, end } = getTrailingDaysRange(changeAt + 60 * MINUTE_MS, 2);

    expect(end - start).toBe(2 * DAY_MS - shiftMs);
  });

  it('starts the day at its first instant', () => {
    const { start } = getDayRange(changeAt);

    expect(getLocalDate(start)).toBe(getLocalDate(changeAt));
    expect(getLocalDate(start - 1)).not.toBe(getLocalDate(changeAt));
  });

  it('measures elapsed time as a difference of instants', () => {
    expect(getElapsedSeconds(changeAt - MINUTE_MS, changeAt + MINUTE_MS)).toBe(120);
  });
});
