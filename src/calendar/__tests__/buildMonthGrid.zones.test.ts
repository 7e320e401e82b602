import { buildEntries, parseLocalTime } from '../../../test/buildEntry';
import { buildMonthGrid } from '../buildMonthGrid';

const MARCH_START = parseLocalTime('2026-03-01T00:00');

function listDays({ weeks }) {
  return weeks.flat().filter((day) => day !== null);
}

it('has one cell for each day of every month', () => {
  const dayCounts = Array.from({ length: 12 }, (_, monthIndex) => {
    const days = listDays(buildMonthGrid([], new Date(2026, monthIndex).getTime(), 0));
    return days.filter(({ dayStart }, index) => new Date(dayStart).getDate() === index + 1).length;
  });

  expect(dayCounts).toEqual([31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31]);
});

it.each([
  [0, 0],
  [1, 6],
  [6, 1],
])('with firstWeekday %i, puts Sunday 1 March in column %i', (firstWeekday, expectedIndex) => {
  const [firstWeek] = buildMonthGrid([], MARCH_START, firstWeekday).weeks;

  expect(firstWeek.findIndex((day) => day !== null)).toBe(expectedIndex);
});

it('marks only the day of the 10th entry as golden', () => {
  const entries = [1, 2, 3].flatMap((day) =>
    buildEntries({ count: 5, intervalMs: 1, lastStartAt: parseLocalTime(`2026-03-0${day}T12:00`) }),
  );

  const days = listDays(buildMonthGrid(entries, MARCH_START, 0));

  expect(days.slice(0, 3).map(({ isGolden }) => isGolden)).toEqual([false, true, false]);
});

it('reads the entries of the month and O(log n) others in a log of 10,000', () => {
  let readCount = 0;
  const entries = new Proxy(buildEntries({ count: 10_000 }), {
    get(target, property) {
      readCount += /^\d+$/.test(String(property)) ? 1 : 0;
      return target[property];
    },
  });

  const { entryCount } = buildMonthGrid(entries, MARCH_START, 0);

  expect(readCount).toBeLessThanOrEqual(entryCount + 2 * Math.ceil(Math.log2(10_000)));
});
