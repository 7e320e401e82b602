import { foldText } from '../utils/foldText';
import type { CsvColumn } from './csvTable';
import { HEADER_KEYWORDS, type HeaderKind } from './headerSynonyms';
import { isYearlessDate, parseDateCell, parseDateText } from './parseDateText';
import { parseDurationWithUnits } from './parseDuration';
import { createShapeParser } from './parseShape';
import { parseTimeText } from './parseTimeText';

/** The column that each kind of value is read from. Other columns are kept as text. */
export type ColumnMap = Partial<Record<HeaderKind, CsvColumn>>;

export const SELECTABLE_KINDS = ['date', 'time', 'shape'] as const;
export type SelectableKind = (typeof SELECTABLE_KINDS)[number];

/** The user's choice of column indexes, where null is "no column". It overrides the headers. */
export type ColumnSelection = Partial<Record<SelectableKind, number | null>>;

/** The kinds whose column depends on its cells as well as on its header. */
const CONTENT_DEPENDENT_KINDS: readonly HeaderKind[] = [
  ...SELECTABLE_KINDS,
  'type',
  'day',
  'month',
  'year',
];

type TestCell = (text: string) => unknown;

function countMatches({ samples }: CsvColumn, testCell: TestCell): number {
  return samples.filter((text) => testCell(text)).length;
}

function hasMostly(column: CsvColumn, testCell: TestCell): boolean {
  return countMatches(column, testCell) * 2 > column.samples.length;
}

function selectByKind(columns: readonly CsvColumn[], ...kinds: CsvColumn['kind'][]): CsvColumn[] {
  return kinds.flatMap((kind) => columns.filter((column) => column.kind === kind));
}

function selectByKeyword(columns: readonly CsvColumn[], kind: SelectableKind): CsvColumn[] {
  return selectByKind(columns, undefined).filter(({ name }) =>
    HEADER_KEYWORDS[kind].test(foldText(name.replace(/_/g, ' '))),
  );
}

function getOnlyColumn(columns: readonly CsvColumn[]): CsvColumn | undefined {
  return columns.length === 1 ? columns[0] : undefined;
}

export function containsDates(column: CsvColumn): boolean {
  return countMatches(column, parseDateText) > 0;
}

function findDateColumn(columns: readonly CsvColumn[]): CsvColumn | undefined {
  const namedColumn = selectByKind(columns, 'date', 'day', 'time').find(
    (column) =>
      countMatches(column, column.kind === 'date' ? parseDateCell : parseDateText) > 0 ||
      hasMostly(column, (text) => parseDateCell(text) ?? isYearlessDate(text)),
  );
  const unnamedColumns = selectByKind(columns, undefined).filter((column) =>
    hasMostly(column, parseDateText),
  );
  return (
    namedColumn ??
    getOnlyColumn(selectByKeyword(unnamedColumns, 'date')) ??
    getOnlyColumn([...unnamedColumns, ...selectByKind(columns, 'createdAt')])
  );
}

function findTimeColumn(columns: readonly CsvColumn[], date?: CsvColumn): CsvColumn | undefined {
  const dateIncludesTime =
    date !== undefined &&
    date.kind !== 'createdAt' &&
    hasMostly(date, (text) => parseTimeText(parseDateCell(text)?.timeText ?? '')?.wallClockMs);
  if (dateIncludesTime) {
    return undefined;
  }
  const namedColumns = selectByKind(columns, 'time');
  const candidates = [
    ...selectByKind(columns, 'time', 'date', 'createdAt'),
    ...selectByKeyword(columns, 'time'),
  ];
  // Without a header, "805" or "8.05" may be any number, so the cells must have a colon.
  const headerlessColumns = columns.filter(
    (column) =>
      !column.hasHeader && hasMostly(column, (text) => text.includes(':') && parseTimeText(text)),
  );
  return (
    candidates.find((column) => hasMostly(column, parseTimeText)) ??
    namedColumns.find((column) => !hasMostly(column, parseDurationWithUnits)) ??
    headerlessColumns.find(({ index }) => index - 1 === date?.index)
  );
}

function findShapeColumn(columns: readonly CsvColumn[]): CsvColumn | undefined {
  const parseShape = createShapeParser();
  const [namedColumn] = selectByKind(columns, 'shape', 'type')
    .map((column) => ({ column, matchCount: countMatches(column, parseShape) }))
    .filter(({ column, matchCount }) => column.kind === 'shape' || matchCount > 0)
    .sort((first, second) => second.matchCount - first.matchCount);
  const keywordColumns = selectByKeyword(columns, 'shape').filter((column) =>
    hasMostly(column, parseShape),
  );
  // A bare number under another header may be a count, so these cells must read "Type 4".
  const labelledColumns = selectByKind(columns, undefined, 'hadStool').filter((column) =>
    hasMostly(column, (text) => parseShape(text) && HEADER_KEYWORDS.shape.test(foldText(text))),
  );
  return namedColumn?.column ?? getOnlyColumn(labelledColumns) ?? getOnlyColumn(keywordColumns);
}

/** Returns the index of the first blank column after `date`. A key or a summary may follow it. */
function findTableEndIndex(columns: readonly CsvColumn[], date?: CsvColumn): number {
  const blankColumn = columns
    .slice(date?.index)
    .find(({ hasHeader, samples }) => !hasHeader && samples.length === 0);
  return blankColumn?.index ?? columns.length;
}

/** Assigns each column to at most one kind. Of two columns of one kind, the first is used. */
export function assignColumns(
  columns: readonly CsvColumn[],
  selection: ColumnSelection,
): ColumnMap {
  const columnMap: ColumnMap = {};
  let freeColumns = columns.filter(({ index }) => !Object.values(selection).includes(index));

  function assignColumn(kind: HeaderKind, inferredColumn: CsvColumn | undefined): void {
    const selectedIndex = selection[kind as SelectableKind];
    const column =
      selectedIndex === undefined
        ? inferredColumn
        : columns.find(({ index }) => index === selectedIndex);
    columnMap[kind] = column;
    freeColumns = freeColumns.filter((other) => other !== column);
  }

  assignColumn('date', findDateColumn(freeColumns));
  const [year, month, day] = (['year', 'month', 'day'] as const).map((kind) =>
    getOnlyColumn(selectByKind(freeColumns, kind)),
  );
  if (columnMap.date === undefined && year && month && day) {
    assignColumn('year', year);
    assignColumn('month', month);
    assignColumn('date', day);
  }
  assignColumn('time', findTimeColumn(freeColumns, columnMap.date));
  const tableEndIndex = findTableEndIndex(columns, columnMap.date);
  const tableColumns = freeColumns.filter(({ index }) => index < tableEndIndex);
  assignColumn('shape', findShapeColumn(tableColumns) ?? findShapeColumn(freeColumns));
  for (const column of freeColumns) {
    const isDuration = column.kind === 'time' && hasMostly(column, parseDurationWithUnits);
    const kind = isDuration ? 'duration' : column.kind;
    if (kind !== undefined && !CONTENT_DEPENDENT_KINDS.includes(kind)) {
      columnMap[kind] ??= column;
    }
  }
  return columnMap;
}

/** Returns the non-empty columns that `columnMap` does not read. */
export function listUnknownColumns(
  columns: readonly CsvColumn[],
  columnMap: ColumnMap,
): CsvColumn[] {
  const assignedColumns = new Set(Object.values(columnMap));
  return columns.filter(
    (column) =>
      !assignedColumns.has(column) && column.kind !== 'derived' && column.samples.length > 0,
  );
}
