import { ImportError } from '../import-export/ImportError';
import { readJsonExport } from '../import-export/jsonImport';
import type { ParsedRows } from '../import-export/parsedRows';
import type { IncrementalTask } from '../utils/incrementalTask';
import { logError } from '../utils/logError';

/** Parses a backup or a snapshot month. Returns null if the importer refuses `text`. */
export function* parseBackupText(text: string): IncrementalTask<ParsedRows | null> {
  try {
    // With an infinite `now`, a device clock that is behind skips no entry as being in the future.
    return yield* readJsonExport(text, Infinity);
  } catch (error) {
    if (!(error instanceof ImportError)) {
      throw error;
    }
    logError('A backup or snapshot file is unreadable', error);
    return null;
  }
}
