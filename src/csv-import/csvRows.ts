import Papa from 'papaparse';
import { ImportError, MAX_ROW_COUNT } from '../import-export/ImportError';
import type { IncrementalTask } from '../utils/incrementalTask';

const ROWS_PER_CHUNK = 500;
const MIN_CHUNK_LENGTH = 2 ** 14;
/** The number of leading rows that are searched for the header. */
const HEAD_ROW_COUNT = 60;
const HEAD_LENGTH = 100_000;
/** The row limit of spreadsheet programs, which may write every blank row. */
const MAX_LINE_COUNT = 2 ** 20;

export interface CsvRow {
  /** The 1-based row number that a spreadsheet shows. */
  rowNumber: number;
  cells: string[];
}

/**
 * Rewrites two hand-typed forms that RFC 4180 parsers misread: spaces before an opening quote, and
 * an unquoted cell that starts with a quoted word.
 */
function normalizeQuotes(text: string, delimiter: string): string {
  const boundary = `${delimiter}\\r\\n`;
  const quotedWord = `"[^"${boundary}]+" *[^" ${boundary}][^${boundary}]*`;
  const irregularQuotePattern = new RegExp(`(?:^|[${boundary}])(?: +"|${quotedWord})|" +$`);
  if (!irregularQuotePattern.test(text)) {
    return text;
  }
  // Valid quoted cells are matched too, so that the text inside them is never rewritten.
  const quotedCell = `("[^"]*(?:""[^"]*)*") *(?=[${boundary}]|$)`;
  return text.replace(
    new RegExp(`(^|[${boundary}]) *(?:${quotedCell}|(${quotedWord}))`, 'g'),
    (_match, prefix: string, validCell: string | undefined, invalidCell: string) =>
      prefix + (validCell ?? `"${invalidCell.replace(/"/g, '""')}"`),
  );
}

function parseChunk(text: string, delimiter: string, rowCount: number): Papa.ParseResult<string[]> {
  // With "\n", CRLF and LF rows can be mixed: the remaining "\r" is trimmed with its cell.
  return Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    preview: rowCount,
    fastMode: false,
  });
}

function listNonBlankRows(records: string[][], precedingRowCount: number): CsvRow[] {
  return records
    .map((cells, index) => ({ rowNumber: precedingRowCount + index + 1, cells }))
    .filter(({ cells }) => cells.some((cell) => cell.trim() !== ''));
}

/** Returns the non-blank rows at the start of `text`, ignoring syntax errors. */
export function readHeadRows(text: string, delimiter: string): CsvRow[] {
  const head = normalizeQuotes(text.slice(0, HEAD_LENGTH), delimiter);
  return listNonBlankRows(parseChunk(head, delimiter, HEAD_ROW_COUNT).data, 0);
}

/** Returns all non-blank rows. Throws an ImportError for an unclosed quote or too many rows. */
export function* readCsvRows(text: string, delimiter: string): IncrementalTask<CsvRow[]> {
  const rows: CsvRow[] = [];
  const normalizedText = normalizeQuotes(text, delimiter);
  let chunkLength = MIN_CHUNK_LENGTH;
  let cursor = 0;
  let lineCount = 0;
  while (cursor < normalizedText.length) {
    // Papa Parse searches all of its input, so passing the whole remainder would be quadratic.
    const chunk = normalizedText.slice(cursor, cursor + chunkLength);
    const { data, errors, meta } = parseChunk(chunk, delimiter, ROWS_PER_CHUNK);
    if (!meta.truncated && cursor + chunk.length < normalizedText.length) {
      chunkLength *= 2;
      continue;
    }
    if (errors[0] !== undefined) {
      throw new ImportError('unclosedQuote', lineCount + (errors[0].row ?? 0) + 1);
    }
    rows.push(...listNonBlankRows(data, lineCount));
    lineCount += data.length;
    if (rows.length > MAX_ROW_COUNT + HEAD_ROW_COUNT || lineCount > MAX_LINE_COUNT + 1) {
      throw new ImportError('tooManyRows');
    }
    // Papa Parse removes a leading BOM, so its cursor does not count one.
    const bomLength = chunk.startsWith(Papa.BYTE_ORDER_MARK) ? 1 : 0;
    cursor += meta.truncated ? meta.cursor + bomLength : chunk.length;
    yield 0;
  }
  return rows;
}
