import { ImportError } from '../import-export/ImportError';
import type { CsvRow } from './csvRows';
import { parseDateText } from './parseDateText';

/** A row with fewer of the header's names may be a title, such as "Date". */
const MIN_SHARED_NAME_COUNT = 2;

/**
 * Returns `rows` without title rows and copies of `headerRow`. A copy may lack columns that were
 * added later, and may stand above `headerRow`. Throws an ImportError if dated rows follow a header
 * with other columns, because their cells would be read as the wrong fields.
 */
export function selectDataRows(rows: readonly CsvRow[], headerRow: CsvRow): CsvRow[] {
  const headers = headerRow.cells.map((cell) => cell.trim());
  const names = new Set(headers.filter(Boolean));
  const minNameCount = Math.min(names.size, MIN_SHARED_NAME_COUNT);

  function hasHeaderNames({ cells }: CsvRow): boolean {
    return cells.filter((cell) => names.has(cell.trim())).length >= minNameCount;
  }

  function isHeaderCopy(row: CsvRow): boolean {
    return (
      row.cells.every((cell, index) => ['', headers[index]].includes(cell.trim())) &&
      hasHeaderNames(row)
    );
  }

  // A data row can hold names too, as "Blood" and "Mucus", but not that of the first column.
  const [firstName] = names;
  const hasConflictingHeader = rows.some(
    (row, index) =>
      row.cells.some((cell) => cell.trim() === firstName) &&
      hasHeaderNames(row) &&
      !isHeaderCopy(row) &&
      rows[index + 1]?.cells.some((cell) => parseDateText(cell) !== null),
  );
  if (hasConflictingHeader) {
    throw new ImportError('multipleTables');
  }
  return rows.slice(rows.findIndex(isHeaderCopy)).filter((row) => !isHeaderCopy(row));
}
