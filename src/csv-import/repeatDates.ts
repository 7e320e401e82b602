import { trimCell } from '../import-export/csvCells';
import type { ColumnMap } from './assignColumns';
import type { CsvRow } from './csvRows';

/** An empty cell or a ditto mark. */
const OMITTED_DATE_PATTERN = /^(?:["“”〃]|''|-"-|ditto|dito|idem|同上)?$/i;

/**
 * Copies the date of the row above into each row that has a time and no date, as in a sheet with
 * merged date cells. Returns null if there is no such row.
 */
export function repeatDates(rows: readonly CsvRow[], columnMap: ColumnMap): CsvRow[] | null {
  const { date, time, createdAt } = columnMap;
  if (date === undefined || time === undefined || createdAt !== undefined) {
    return null;
  }
  let previousDateText = '';
  const filledRows = rows.map((row) => {
    const dateText = trimCell(row.cells[date.index]);
    if (!OMITTED_DATE_PATTERN.test(dateText)) {
      previousDateText = dateText;
      return row;
    }
    if (previousDateText === '' || trimCell(row.cells[time.index]) === '') {
      return row;
    }
    return { ...row, cells: Object.assign([...row.cells], { [date.index]: previousDateText }) };
  });
  return filledRows.some((row, index) => row !== rows[index]) ? filledRows : null;
}
