import { trimCell } from '../import-export/csvCells';
import { ImportError } from '../import-export/ImportError';
import type { IncrementalTask } from '../utils/incrementalTask';
import { createHeaderClassifier, type ClassifyHeader } from './classifyHeader';
import { readCsvRows, readHeadRows, type CsvRow } from './csvRows';
import type { HeaderKind } from './headerSynonyms';
import { parseDateText } from './parseDateText';
import { selectDataRows } from './selectDataRows';

const DELIMITERS = [',', ';', '\t', '|', '，'];
const SAMPLE_COUNT = 50;
const MAX_COLUMN_COUNT = 200;

export interface CsvColumn {
  index: number;
  /** The header's text, or "#3" for a third column without a header. */
  name: string;
  hasHeader: boolean;
  kind: HeaderKind | undefined;
  /** The first non-empty cells. */
  samples: string[];
}

export interface CsvTable {
  delimiter: string;
  columns: CsvColumn[];
  /** The non-blank rows below the header. */
  rows: CsvRow[];
}

interface Layout {
  delimiter: string;
  /** The header row, or the first data row when `hasHeader` is false. */
  row: CsvRow;
  hasHeader: boolean;
  knownHeaderCount: number;
  filledCellCount: number;
}

/** Returns a layout for each leading row that can be the header or, without one, the first entry. */
function listLayouts(text: string, delimiter: string, classifyHeader: ClassifyHeader): Layout[] {
  const layouts: Layout[] = [];
  let datedCellCount = 0;
  for (const row of readHeadRows(text, delimiter)) {
    const cells = row.cells.slice(0, MAX_COLUMN_COUNT).map(trimCell).filter(Boolean);
    const hasHeader = !cells.some((cell) => parseDateText(cell) !== null);
    const knownHeaderCount = hasHeader ? cells.filter(classifyHeader).length : 0;
    const followsHeader = layouts.some(
      (layout) => layout.hasHeader && layout.filledCellCount >= Math.min(cells.length, 2),
    );
    const isCandidate = hasHeader
      ? knownHeaderCount > 1 || cells.length > datedCellCount
      : datedCellCount === 0 && !followsHeader;
    if (isCandidate) {
      layouts.push({ delimiter, row, hasHeader, knownHeaderCount, filledCellCount: cells.length });
    }
    datedCellCount = Math.max(datedCellCount, hasHeader ? 0 : cells.length);
  }
  return layouts;
}

/** Selects the delimiter and row with the most known headers, then with the most cells. */
function findLayout(text: string, classifyHeader: ClassifyHeader): Layout {
  const layouts = DELIMITERS.flatMap((delimiter) => listLayouts(text, delimiter, classifyHeader));
  if (layouts.length === 0) {
    throw new ImportError('empty');
  }
  return layouts.reduce((best, layout) => {
    const difference =
      layout.knownHeaderCount - best.knownHeaderCount ||
      layout.filledCellCount - best.filledCellCount;
    return difference > 0 ? layout : best;
  });
}

function listSamples(rows: readonly CsvRow[], columnIndex: number): string[] {
  const samples: string[] = [];
  for (let index = 0; index < rows.length && samples.length < SAMPLE_COUNT; index++) {
    const text = trimCell(rows[index]?.cells[columnIndex]);
    if (text !== '') {
      samples.push(text);
    }
  }
  return samples;
}

/** Splits `fileText` into columns and rows, without title rows and repetitions of the header. */
export function* readCsvTable(fileText: string): IncrementalTask<CsvTable> {
  const lineEndIndex = fileText.search(/[\r\n]/);
  const hasCrLineEndings = /^\r+[^\r\n]/.test(fileText.slice(lineEndIndex, lineEndIndex + 100));
  const text = hasCrLineEndings ? fileText.replace(/\r\n?/g, '\n') : fileText;
  const classifyHeader = createHeaderClassifier();
  const { delimiter, row: firstRow, hasHeader } = findLayout(text, classifyHeader);
  const headers = firstRow.cells.slice(0, MAX_COLUMN_COUNT).map((cell) => cell.trim());
  const allRows = yield* readCsvRows(text, delimiter);
  const rows = hasHeader
    ? selectDataRows(allRows, firstRow)
    : allRows.filter(({ rowNumber }) => rowNumber >= firstRow.rowNumber);
  const columns = headers.map((header, index) => ({
    index,
    name: hasHeader && header !== '' ? header.replace(/\s+/g, ' ') : `#${index + 1}`,
    hasHeader: hasHeader && header !== '',
    kind: hasHeader ? classifyHeader(header) : undefined,
    samples: listSamples(rows, index),
  }));
  return { delimiter, columns, rows };
}
