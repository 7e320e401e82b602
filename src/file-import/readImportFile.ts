import './textDecoderPolyfill';
import { ensureString } from 'ensure-string';
import { readCsvFile, type CsvAnalysis, type CsvOptions } from '../csv-import/csvImport';
import { ImportError, MAX_FILE_BYTES } from '../import-export/ImportError';
import { readJsonExport } from '../import-export/jsonImport';
import type { ParsedRows } from '../import-export/parsedRows';
import type { PickedFile } from '../services/FilePicker';
import type { IncrementalTask } from '../utils/incrementalTask';

/** An object or an array, but not a title row such as "[Draft] My diary". */
const JSON_START_PATTERN = /^\s*(?:\{|\[\s*(?:[{[\]"]|\d+\s*[,\]]|null|$))/;
/** An export with other text above it is damaged JSON, not a table. */
const EXPORT_HEAD_PATTERN = /^[^{]{0,200}\{\s*"(?:app|schemaVersion)":/;
/** A PDF, or the NUL in the signature of a workbook, archive or image. */
const BINARY_START_PATTERN = /^(?:%PDF-|[^\0]{0,31}\0)/;

export interface ParsedFile extends ParsedRows {
  /** Undefined for a JSON file. */
  analysis?: CsvAnalysis;
}

/** Returns the text of `file`. Throws an ImportError, without reading it, if it is too large. */
export async function readFileText(file: PickedFile): Promise<string> {
  if (file.sizeBytes > MAX_FILE_BYTES) {
    throw new ImportError('fileTooLarge');
  }
  return ensureString(await file.readBytes());
}

/** Parses `text` as JSON or CSV, according to its content. May throw an ImportError. */
export function* parseImportText(
  text: string,
  options: CsvOptions,
  now: number,
): IncrementalTask<ParsedFile> {
  if (BINARY_START_PATTERN.test(text)) {
    throw new ImportError('notText');
  }
  return yield* JSON_START_PATTERN.test(text) || EXPORT_HEAD_PATTERN.test(text)
    ? readJsonExport(text, now)
    : readCsvFile(text, options, now);
}
