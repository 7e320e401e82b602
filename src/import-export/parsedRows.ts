import type { Entry } from '../entries/entry';
import type { RecordErrorCode } from '../entries/entryRecord';
import { getFirstErrorCode, validateEntryDraft } from '../entries/validateEntryDraft';
import type { IncrementalTask } from '../utils/incrementalTask';

const ROWS_PER_STEP = 100;

export type SkipReason =
  | RecordErrorCode
  | 'deleted'
  | 'missingDate'
  | 'missingYear'
  | 'invalidDate'
  | 'noStool'
  | 'tooManyCells';

export interface RowFailure {
  reason: SkipReason;
  /** The field name or cell text that `reason` refers to. */
  detail?: string;
}

export interface SkippedRow extends RowFailure {
  /** The 1-based position in the JSON array, or the row's number in a spreadsheet. */
  rowNumber: number;
}

export interface ParsedRows {
  entries: Entry[];
  skippedRows: SkippedRow[];
}

function validateEntry(entry: Entry, now: number): Entry | RowFailure {
  const reason =
    entry.deletedAt === null ? getFirstErrorCode(validateEntryDraft(entry, now)) : 'deleted';
  return reason === undefined ? entry : { reason };
}

/** Calls `parseRow` for each of `rows` and separates the valid entries from the skipped rows. */
export function* parseRows<Row extends { rowNumber: number }>(
  rows: readonly Row[],
  parseRow: (row: Row) => Entry | RowFailure,
  now: number,
): IncrementalTask<ParsedRows> {
  const parsedRows: ParsedRows = { entries: [], skippedRows: [] };
  for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_STEP) {
    yield startIndex / rows.length;
    rows.slice(startIndex, startIndex + ROWS_PER_STEP).forEach((row) => {
      const parsedRow = parseRow(row);
      const result = 'reason' in parsedRow ? parsedRow : validateEntry(parsedRow, now);
      if ('reason' in result) {
        parsedRows.skippedRows.push({ rowNumber: row.rowNumber, ...result });
      } else {
        parsedRows.entries.push(result);
      }
    });
  }
  return parsedRows;
}
