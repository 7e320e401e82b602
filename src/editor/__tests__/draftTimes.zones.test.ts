import { buildEntry, parseLocalTime } from '../../../test/buildEntry';
import { listClockChanges } from '../../../test/clockChanges';
import { DAY_MS, MINUTE_MS } from '../../utils/timeUnits';
import { moveStart, replaceDate, replaceEndTime, replaceTime } from '../draftTimes';

it('keeps the seconds when the time is replaced', () => {
  const timestamp = parseLocalTime('2026-06-10T08:00:40');

  expect(replaceTime(timestamp, parseLocalTime('2026-06-10T07:15'))).toBe(
    parseLocalTime('2026-06-10T07:15:40'),
  );
});

it.each([
  ['after midnight on the next day', '06-10T23:50', '06-10T23:55', '00:05', '06-11T00:05'],
  ['before midnight on the start day', '06-10T23:50', '06-11T00:05', '23:58', '06-10T23:58'],
  [
    'that is valid on neither day on its date',
    '06-10T09:00',
    '06-10T09:05',
    '08:30',
    '06-10T08:30',
  ],
])('puts an end time %s', (_title, start, end, pickedTime, expectedEnd) => {
  const [startAt, endAt, pickedAt, expectedEndAt] = [
    start,
    end,
    `06-10T${pickedTime}`,
    expectedEnd,
  ].map((text) => parseLocalTime(`2026-${text}`));

  expect(replaceEndTime(startAt, endAt, pickedAt)).toBe(expectedEndAt);
});

describe.each(listClockChanges())('at the clock change of $shiftMs ms', ({ changeAt, shiftMs }) => {
  const startAt = changeAt - 3.5 * DAY_MS;
  const times = buildEntry({ startAt, endAt: startAt + 10 * MINUTE_MS });

  it('keeps the duration of a visit that is moved across the change', () => {
    const { endAt } = moveStart(times, changeAt - 5 * MINUTE_MS);

    expect(endAt).toBe(changeAt + 5 * MINUTE_MS);
  });

  it('updates utcOffsetMinutes for the new startAt', () => {
    expect(moveStart(times, changeAt).utcOffsetMinutes).toBe(
      times.utcOffsetMinutes + shiftMs / MINUTE_MS,
    );
  });

  it('keeps the time of day when the date is replaced', () => {
    expect(replaceDate(startAt, startAt + 7 * DAY_MS)).toBe(startAt + 7 * DAY_MS - shiftMs);
  });

  it('keeps the instant when its own date and time are picked again', () => {
    const timestamp = changeAt + 10 * MINUTE_MS;

    expect(replaceTime(replaceDate(timestamp, timestamp), timestamp)).toBe(timestamp);
  });
});
