import { buildEntry, parseLocalTime } from '../../../test/buildEntry';
import { getTrailingDaysRange } from '../../entries/days';
import { computeHourBreakdown, countNightEntries } from '../detailBreakdowns';
import { computeIntervalDistribution } from '../distributions';
import { computeFrequency, getPreviousRange, listTrackedDays } from '../frequency';

/** Each zone's clock changes: [day before, day of the change, hours from noon to noon]. */
const CLOCK_CHANGES = {
  'America/New_York': [
    ['2026-03-07', '2026-03-08', 23],
    ['2026-10-31', '2026-11-01', 25],
  ],
  'Australia/Lord_Howe': [
    ['2026-04-04', '2026-04-05', 24.5],
    ['2026-10-03', '2026-10-04', 23.5],
  ],
  'America/Santiago': [
    ['2026-04-04', '2026-04-05', 25],
    ['2026-09-05', '2026-09-06', 23],
  ],
};

describe.each(CLOCK_CHANGES[process.env.TZ])('from %s to %s', (firstDay, lastDay, hourCount) => {
  const now = parseLocalTime(`${lastDay}T12:00`);

  function buildDailyEntries(times) {
    return [firstDay, lastDay].flatMap((day) =>
      times.map((time) => buildEntry({ startAt: parseLocalTime(`${day}T${time}`) })),
    );
  }

  it('assigns the first and the last minute of each day to that day', () => {
    const log = buildDailyEntries(['00:00', '12:00', '23:59']);

    const days = listTrackedDays(log, getTrailingDaysRange(now, 7));

    expect(days.map((day) => day.entries)).toEqual([log.slice(0, 3), log.slice(3)]);
  });

  it.each([7, 30, 365])('counts %i days in the period and in the previous one', (dayCount) => {
    const log = [buildEntry({ startAt: parseLocalTime('2020-01-01T12:00') })];
    const range = getTrailingDaysRange(now, dayCount);

    const dayCounts = [range, getPreviousRange(range)].map(
      (period) => computeFrequency(listTrackedDays(log, period)).trackedDayCount,
    );

    expect(dayCounts).toEqual([dayCount, dayCount]);
  });

  it('counts 04:59 and 22:00 as night on both days', () => {
    const log = buildDailyEntries(['04:59', '22:00']);

    expect(countNightEntries(computeHourBreakdown(log))).toBe(4);
  });

  it('counts neither 05:00 nor 21:59 as night on either day', () => {
    const log = buildDailyEntries(['05:00', '21:59']);

    expect(countNightEntries(computeHourBreakdown(log))).toBe(0);
  });

  it(`measures ${hourCount} hours from noon to noon`, () => {
    const { summary } = computeIntervalDistribution(buildDailyEntries(['12:00']));

    expect(summary.maxSec).toBe(hourCount * 3600);
  });
});
