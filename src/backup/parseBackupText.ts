import { ImportError } from '../import-export/ImportError';
import { readJsonExport } from '../import-export/jsonImport';
import type { ParsedRows } from '../import-export/parsedRows';
import { runInTimeSlices } from '../utils/incrementalTask';
import { logError } from '../utils/logError';

/** Parses a backup or a snapshot month. Resolves to null if the importer refuses `text`. */
export async function parseBackupText(text: string): Promise<ParsedRows | null> {
  try {
    // With an infinite `now`, a device clock that is behind skips no entry as being in the future.
    return await runInTimeSlices(readJsonExport(text, Infinity));
  } catch (error) {
    if (!(error instanceof ImportError)) {
      throw error;
    }
    logError('A backup or snapshot file is unreadable', error);
    return null;
  }
}
