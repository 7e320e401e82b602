import { ImportError } from '../import-export/ImportError';
import { MAX_PARTITION_BYTES } from '../storage/partitions';
import { containsDates, type ColumnMap } from './assignColumns';
import type { CsvColumn, CsvTable } from './csvTable';
import type { HeaderKind } from './headerSynonyms';
import { createChoiceParser } from './parseChoice';

/** Columns that an unrelated table, such as a bank statement, does not have. */
const LOG_SPECIFIC_KINDS: readonly HeaderKind[] = [
  'shape',
  'hadStool',
  'blood',
  'mucus',
  'odor',
  'bloating',
  'stickyToilet',
];

/** Returns true if the last row of a program's export, which has ids, ends before its last cell. */
function isTruncated({ columns, rows }: CsvTable, columnMap: ColumnMap, text: string): boolean {
  const shortRowIndex = rows.findIndex(({ cells }) => cells.length < columns.length);
  const endsWithLineBreak = text.endsWith('\n') || text.endsWith('\r');
  return columnMap.id !== undefined && shortRowIndex === rows.length - 1 && !endsWithLineBreak;
}

/** Returns true if the date and shape columns occur twice, as in months that stand side by side. */
function hasAdjacentTable({ columns }: CsvTable, { date, shape }: ColumnMap): boolean {
  return [date, shape].every((column) =>
    columns.some(
      (other) => other !== column && other.name === column?.name && other.samples.length > 0,
    ),
  );
}

/** Throws an ImportError if no answer in the preview can make `table` importable. */
export function assertTableIsReadable(table: CsvTable, columnMap: ColumnMap, text: string): void {
  const { columns, rows } = table;
  const dateHeader = columns.find(({ kind }) => kind === 'date');
  if (rows.length === 0) {
    throw new ImportError(dateHeader ? 'empty' : 'notALog');
  }
  if (columnMap.date === undefined && !columns.some(containsDates)) {
    throw new ImportError(dateHeader ? 'unreadableDates' : 'notALog');
  }
  if (hasAdjacentTable(table, columnMap)) {
    throw new ImportError('multipleTables');
  }
  if (isTruncated(table, columnMap, text)) {
    throw new ImportError('truncated');
  }
  const oversizedRow =
    text.length > MAX_PARTITION_BYTES &&
    rows.find(({ cells }) => cells.some((cell) => cell.length > MAX_PARTITION_BYTES));
  if (oversizedRow) {
    throw new ImportError('rowTooLarge', oversizedRow.rowNumber);
  }
}

/** Returns true if a column is specific to a bowel-movement log, or every column is understood. */
export function isRecognizedLog(
  columnMap: ColumnMap,
  unknownColumns: readonly CsvColumn[],
): boolean {
  const choiceResults = (['color', 'amount', 'feeling', 'urgency'] as const).flatMap((field) => {
    const samples = columnMap[field]?.samples ?? [];
    return samples.length === 0 ? [] : samples.some(createChoiceParser(field, samples));
  });
  return (
    LOG_SPECIFIC_KINDS.some((kind) => columnMap[kind] !== undefined) ||
    choiceResults.includes(true) ||
    (choiceResults.length === 0 && unknownColumns.every(({ kind }) => kind === 'day'))
  );
}

/**
 * Returns `cells` with one cell per column. An unquoted delimiter in a final note is restored. Any
 * other surplus cell means that the columns have shifted, and the result is null.
 */
export function alignCells(
  cells: string[],
  { columns, delimiter }: CsvTable,
  { note }: ColumnMap,
): string[] | null {
  const surplusCells = cells.slice(columns.length).filter((cell) => cell.trim() !== '');
  if (surplusCells.length === 0) {
    return cells;
  }
  if (note?.index !== columns.length - 1 || !surplusCells.every((cell) => cell.startsWith(' '))) {
    return null;
  }
  return [...cells.slice(0, note.index), [cells[note.index], ...surplusCells].join(delimiter)];
}
