import type { Entry } from '../entries/entry';
import type { LegacyValue } from '../entries/note';
import { ImportError, MAX_ROW_COUNT } from '../import-export/ImportError';
import { parseRows, type ParsedRows, type RowFailure } from '../import-export/parsedRows';
import type { IncrementalTask } from '../utils/incrementalTask';
import { memoizeFunction } from '../utils/memoizeFunction';
import {
  assignColumns,
  listUnknownColumns,
  type ColumnMap,
  type ColumnSelection,
} from './assignColumns';
import type { CsvRow } from './csvRows';
import { readCsvTable, type CsvColumn } from './csvTable';
import { parseDateCell, type DateOrder } from './parseDateText';
import { createEntryReader } from './readEntry';
import { repeatDates } from './repeatDates';
import { RowReader } from './RowReader';
import { scanDates, type AmbiguousDate } from './scanDates';
import { alignCells, assertTableIsReadable, isRecognizedLog } from './tableChecks';

const MAX_UNKNOWN_VALUE_COUNT = 1000;

/** The user's answers in the preview. */
export interface CsvOptions {
  dateOrder?: Exclude<DateOrder, 'yearFirst'>;
  selection?: ColumnSelection;
  /** Gives a row without a date the date above it. By default such a row is skipped. */
  shouldRepeatDates?: boolean;
}

export type CsvQuestion = 'dateColumn' | 'shapeColumn' | 'dateOrder';

/** How a CSV file was interpreted. */
export interface CsvAnalysis {
  columns: CsvColumn[];
  columnMap: ColumnMap;
  unknownColumns: CsvColumn[];
  /** The first distinct cells of known columns that have no counterpart. */
  unknownValues: LegacyValue[];
  ambiguousDate: AmbiguousDate | null;
  /** True if CsvOptions.shouldRepeatDates affects the result. */
  canRepeatDates: boolean;
  /** While an answer is missing from CsvOptions, no row is converted. */
  openQuestion: CsvQuestion | null;
}

export interface ParsedCsv extends ParsedRows {
  analysis: CsvAnalysis;
}

function findOpenQuestion(
  { columnMap, unknownColumns, ambiguousDate }: Omit<CsvAnalysis, 'openQuestion'>,
  { dateOrder, selection }: CsvOptions,
): CsvQuestion | null {
  if (columnMap.date === undefined) {
    return 'dateColumn';
  }
  if (selection?.shape === undefined && !isRecognizedLog(columnMap, unknownColumns)) {
    return 'shapeColumn';
  }
  return ambiguousDate !== null && dateOrder === undefined ? 'dateOrder' : null;
}

/** Reads the app's export, another tracker's export or a spreadsheet. May throw an ImportError. */
export function* readCsvFile(
  text: string,
  options: CsvOptions,
  now: number,
): IncrementalTask<ParsedCsv> {
  const table = yield* readCsvTable(text);
  const { columns, rows } = table;
  if (rows.length > MAX_ROW_COUNT) {
    throw new ImportError('tooManyRows');
  }
  const columnMap = assignColumns(columns, options.selection ?? {});
  assertTableIsReadable(table, columnMap, text);

  const parseDate = memoizeFunction(parseDateCell);
  const { inferredOrder, ambiguousDate } = yield* scanDates(rows, columnMap, parseDate);
  const unknownColumns = listUnknownColumns(columns, columnMap);
  const filledRows = repeatDates(rows, columnMap);
  const structure = {
    columns,
    columnMap,
    unknownColumns,
    unknownValues: [],
    ambiguousDate,
    canRepeatDates: filledRows !== null,
  };
  const analysis = { ...structure, openQuestion: findOpenQuestion(structure, options) };
  if (analysis.openQuestion !== null) {
    return { entries: [], skippedRows: [], analysis };
  }

  const dateOrder = inferredOrder ?? options.dateOrder ?? 'dayFirst';
  const readEntry = createEntryReader({
    columns: columnMap,
    unknownColumns,
    dateOrder,
    parseDate,
    now,
  });
  const unknownValues = new Map<string, LegacyValue>();

  function parseRow({ cells }: CsvRow): Entry | RowFailure {
    const alignedCells = alignCells(cells, table, columnMap);
    if (alignedCells === null) {
      return { reason: 'tooManyCells' };
    }
    const row = new RowReader(alignedCells);
    const result = readEntry(row);
    if (unknownValues.size < MAX_UNKNOWN_VALUE_COUNT) {
      row.unknownValues.forEach((cell) => unknownValues.set(`${cell.name}=${cell.value}`, cell));
    }
    return result;
  }

  const parsedRows = yield* parseRows(
    (options.shouldRepeatDates && filledRows) || rows,
    parseRow,
    now,
  );
  return { ...parsedRows, analysis: { ...analysis, unknownValues: [...unknownValues.values()] } };
}
