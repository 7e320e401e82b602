import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { buildEntry, parseLocalTime } from '../../../test/buildEntry';
import { computeReminderTimes, getMinuteOfDay } from '../reminderTimes';

const EVENING_MINUTE = 20 * 60;

function formatLocalTime(timestamp) {
  return lightFormat(timestamp, "yyyy-MM-dd'T'HH:mm");
}

function formatLocalDate(timestamp) {
  return lightFormat(timestamp, 'yyyy-MM-dd');
}

/** Returns the first two reminders at 20:00 as local times. */
function listNextReminders({ now = '2026-03-18T09:00', entryTimes = [], sessionTime = undefined }) {
  const entries = entryTimes.map((time) => buildEntry({ startAt: parseLocalTime(time) }));
  const fireTimes = computeReminderTimes(entries, {
    now: parseLocalTime(now),
    minuteOfDay: EVENING_MINUTE,
    sessionStartAt: sessionTime && parseLocalTime(sessionTime),
  });
  return fireTimes.slice(0, 2).map(formatLocalTime);
}

// The 60 days after each date contain one clock change in each of the tested time zones.
describe.each(['2026-02-28T23:59', '2026-09-04T23:59'])(
  'across a clock change after %s',
  (time) => {
    const now = parseLocalTime(time);
    const expectedDates = Array.from({ length: 59 }, (_, index) =>
      formatLocalDate(addDays(now, index + 1)),
    );

    it('keeps the local time of day', () => {
      const fireTimes = computeReminderTimes([], { now, minuteOfDay: EVENING_MINUTE });

      expect(new Set(fireTimes.map((fireAt) => new Date(fireAt).getTimezoneOffset())).size).toBe(2);
      expect(fireTimes.map(formatLocalTime)).toEqual(expectedDates.map((date) => `${date}T20:00`));
    });

    it.each([0, 30, 105, 135, 1410])(
      'fires once a day at minute %i, at most an hour late when the clock skips it',
      (minuteOfDay) => {
        const fireTimes = computeReminderTimes([], { now, minuteOfDay });

        const delays = fireTimes.map((fireAt) => getMinuteOfDay(fireAt) - minuteOfDay);
        expect(fireTimes.map(formatLocalDate)).toEqual(expectedDates);
        expect([[], [30], [60]]).toContainEqual(delays.filter((minutes) => minutes !== 0));
      },
    );

    it.each(['00:00', '23:59'])('returns nothing when each day has an entry at %s', (timeOfDay) => {
      const entries = expectedDates.map((date) =>
        buildEntry({ startAt: parseLocalTime(`${date}T${timeOfDay}`) }),
      );

      expect(computeReminderTimes(entries, { now, minuteOfDay: EVENING_MINUTE })).toEqual([]);
    });
  },
);

it('starts tomorrow once the time of day is reached', () => {
  expect(listNextReminders({ now: '2026-03-18T20:00' })[0]).toBe('2026-03-19T20:00');
});

it('skips only the day that has an entry', () => {
  expect(listNextReminders({ entryTimes: ['2026-03-18T00:00'] })).toEqual([
    '2026-03-19T20:00',
    '2026-03-20T20:00',
  ]);
});

it('keeps today after an entry and a session that started before midnight', () => {
  const [nextReminder] = listNextReminders({
    entryTimes: ['2026-03-17T23:58'],
    sessionTime: '2026-03-17T23:59',
  });

  expect(nextReminder).toBe('2026-03-18T20:00');
});
