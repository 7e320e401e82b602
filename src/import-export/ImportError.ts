export const MAX_FILE_MEGABYTES = 50;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_ROW_COUNT = 100_000;

export type ImportErrorCode =
  | 'notALog'
  | 'notText'
  | 'empty'
  | 'truncated'
  | 'unclosedQuote'
  | 'unreadableDates'
  | 'multipleTables'
  | 'newerVersion'
  | 'fileTooLarge'
  | 'tooManyRows'
  | 'rowTooLarge';

/** The refusal of a whole file. Nothing has been written when it is thrown. */
export class ImportError extends Error {
  readonly code: ImportErrorCode;
  /** Set for "unclosedQuote" and "rowTooLarge". */
  readonly rowNumber: number | undefined;

  constructor(code: ImportErrorCode, rowNumber?: number) {
    super(`The file was refused with code "${code}"`);
    this.name = 'ImportError';
    this.code = code;
    this.rowNumber = rowNumber;
  }
}
