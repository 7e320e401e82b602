import { buildEntries, parseLocalTime, TEST_NOW } from '../../../test/buildEntry';
import { importFiles, parseCsvRow, parseText } from '../../../test/importFiles';
import { buildCsvExport } from '../../import-export/csvExport';
import { buildJsonExport } from '../../import-export/jsonExport';
import { MINUTE_MS } from '../../utils/timeUnits';

/** The days of 2025 on which a clock change falls in New York, Lord Howe or Santiago. */
const CLOCK_CHANGE_DAYS = ['2025-03-09', '2025-04-06', '2025-09-07', '2025-10-05', '2025-11-02'];

describe.each(CLOCK_CHANGE_DAYS)('on %s', (day) => {
  it('reads times without a zone as device-local', () => {
    const times = ['00:00', '00:30', '01:45', '02:15', '03:00', '12:00', '23:59'];
    const text = ['Date,Time,Type', ...times.map((time) => `${day},${time},4`)].join('\n');

    expect(parseText(text).entries.map(({ startAt }) => startAt)).toEqual(
      times.map((time) => parseLocalTime(`${day}T${time}`)),
    );
  });

  it('puts a row without a time at local 12:00', () => {
    expect(parseCsvRow({ Date: day, Type: '4' }).startAt).toBe(parseLocalTime(`${day}T12:00`));
  });

  it('adds a duration as elapsed time', () => {
    const { startAt, endAt } = parseCsvRow({ Date: `${day} 01:55`, Type: '4', Minutes: '10' });

    expect(endAt - startAt).toBe(10 * MINUTE_MS);
  });

  it('round-trips entries across the clock change', async () => {
    const lastStartAt = parseLocalTime(`${day}T06:00`);
    const entries = buildEntries({ count: 40, intervalMs: 15 * MINUTE_MS, lastStartAt });

    expect((await importFiles(buildCsvExport(entries))).entries).toEqual(entries);
    expect((await importFiles(buildJsonExport(entries, TEST_NOW))).entries).toEqual(entries);
  });
});

it.each([
  ['2025-03-14T08:05:00+05:30', '2025-03-14T02:35Z', 330],
  ['2025-03-14T08:05:00Z', '2025-03-14T08:05Z', null],
  ['March 14, 2025 8:05 AM (GMT-8)', '2025-03-14T16:05Z', -480],
])('reads "%s" independently of the device’s zone', (text, expectedInstant, utcOffsetMinutes) => {
  expect(parseCsvRow({ Date: text, Type: '4' })).toMatchObject({
    startAt: Date.parse(expectedInstant),
    utcOffsetMinutes,
  });
});

it('derives the same id in every zone and release', () => {
  expect(parseCsvRow({ Date: '2025-03-14 08:05', Type: '4' }).id).toBe(
    'f2109cde-4a39-5a22-8a20-5cfccc66267e',
  );
  expect(parseText('[{"startAt": "2025-03-14T08:05:00", "shape": 4}]').entries[0].id).toBe(
    '4ef9b919-172b-56d4-8ffe-4334ce4af15f',
  );
});
