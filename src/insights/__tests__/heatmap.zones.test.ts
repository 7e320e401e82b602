import { buildEntries, buildEntry, parseLocalTime, TEST_NOW } from '../../../test/buildEntry';
import { DAY_MS, MINUTE_MS } from '../../utils/timeUnits';
import { buildHeatmap } from '../heatmap';

const OPTIONS = { now: TEST_NOW, firstWeekday: 1, columnCount: 18 };

/** Returns the levels of the last `dailyCounts.length` days. */
function listLevels(dailyCounts) {
  const log = dailyCounts.flatMap((count, index) =>
    buildEntries({
      count,
      intervalMs: MINUTE_MS,
      lastStartAt: TEST_NOW - (dailyCounts.length - 1 - index) * DAY_MS,
    }),
  );
  const cells = buildHeatmap(log, OPTIONS).sections.flatMap((section) => section.cells);
  return cells.slice(-dailyCounts.length).map((cell) => cell.level);
}

it.each([0, 1, 6])(
  'puts 365 days in the rows of their weekdays (firstWeekday %i)',
  (firstWeekday) => {
    const log = [buildEntry({ startAt: parseLocalTime('2020-01-01T12:00') })];

    const { days, sections } = buildHeatmap(log, { ...OPTIONS, firstWeekday });

    const rows = sections.flatMap(({ cells }) => cells.map((cell) => cell.row));
    expect(rows).toHaveLength(365);
    expect(rows).toEqual(days.map(({ key }) => (new Date(key).getDay() - firstWeekday + 7) % 7));
  },
);

it('labels each of the 12 months', () => {
  const labels = buildHeatmap([], OPTIONS).sections.flatMap((section) => section.monthLabels);

  expect(new Set(labels.map(({ timestamp }) => new Date(timestamp).getMonth())).size).toBe(12);
});

it('distinguishes a day before the first entry from a day without entries', () => {
  expect(listLevels([0, 1, 0, 3])).toEqual([null, 1, 0, 3]);
});

it('widens the levels for a log with many entries per day', () => {
  expect(listLevels([1, 4, 9, 12, 12])).toEqual([1, 2, 3, 4, 4]);
});

it('does not widen the levels for one outlier', () => {
  expect(listLevels([1, 2, 2, 3, 30])).toEqual([1, 2, 2, 3, 4]);
});
