import { trimCell } from '../import-export/csvCells';
import type { IncrementalTask } from '../utils/incrementalTask';
import type { ColumnMap } from './assignColumns';
import type { CsvRow } from './csvRows';
import { inferDateOrder, isAmbiguousDate, resolveDay } from './dateOrder';
import type { DateOrder, DateText } from './parseDateText';
import { getTimestamp, type DateContext } from './readStart';

const ROWS_PER_STEP = 500;

/** A date of the file, with a device-local instant for each way to read it. */
export interface AmbiguousDate {
  rowNumber: number;
  text: string;
  dayFirst: number;
  monthFirst: number;
}

interface DateScan {
  inferredOrder: DateOrder | null;
  /** Set if the order affects the result and the file does not decide it. */
  ambiguousDate: AmbiguousDate | null;
}

function getLocalNoon(date: DateText, order: DateOrder): number {
  return getTimestamp({ day: resolveDay(date, order) ?? 0, time: null });
}

/** Reads every date of the file to decide the order of day and month. */
export function* scanDates(
  rows: readonly CsvRow[],
  { date, endAt, createdAt }: ColumnMap,
  parseDate: DateContext['parseDate'],
): IncrementalTask<DateScan> {
  const columnIndexes = [date, endAt, createdAt].flatMap((column) => column?.index ?? []);
  const numericDates: DateText[] = [];
  let ambiguousDate: AmbiguousDate | null = null;

  function scanCell({ rowNumber, cells }: CsvRow, columnIndex: number): void {
    const text = trimCell(cells[columnIndex]);
    const dateText = parseDate(text);
    if (dateText === null || dateText.orders.length === 1) {
      return;
    }
    numericDates.push(dateText);
    if (ambiguousDate === null && isAmbiguousDate(dateText)) {
      const dayFirst = getLocalNoon(dateText, 'dayFirst');
      ambiguousDate = {
        rowNumber,
        text,
        dayFirst,
        monthFirst: getLocalNoon(dateText, 'monthFirst'),
      };
    }
  }

  for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_STEP) {
    rows
      .slice(startIndex, startIndex + ROWS_PER_STEP)
      .forEach((row) => columnIndexes.forEach((columnIndex) => scanCell(row, columnIndex)));
    yield 0;
  }
  const inferredOrder = inferDateOrder(numericDates);
  return { inferredOrder, ambiguousDate: inferredOrder === null ? ambiguousDate : null };
}
