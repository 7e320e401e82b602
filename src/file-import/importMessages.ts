import type { TFunction } from 'i18next';
import { ImportError, MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from '../import-export/ImportError';
import type { SkippedRow } from '../import-export/parsedRows';
import { PartitionTooLargeError } from '../storage/partitions';

const MAX_EXCERPT_LENGTH = 40;
const MAX_SAMPLE_COUNT = 3;

/** Shortens a cell's text for display. */
export function getExcerpt(text: string): string {
  const characters = Array.from(text.slice(0, 2 * MAX_EXCERPT_LENGTH + 1).replace(/\s+/g, ' '));
  const excerpt = characters.slice(0, MAX_EXCERPT_LENGTH).join('');
  return characters.length > MAX_EXCERPT_LENGTH ? `${excerpt}…` : excerpt;
}

/** Returns the first distinct cells of a column, for display. */
export function formatSamples(samples: readonly string[]): string {
  return [...new Set(samples)].slice(0, MAX_SAMPLE_COUNT).map(getExcerpt).join(' · ');
}

/** Returns the cause of a file's refusal, or null if `error` is not a refusal. */
export function getRefusalMessage(error: unknown, t: TFunction): string | null {
  if (error instanceof ImportError) {
    return t(`importExport.errors.${error.code}`, {
      rowNumber: error.rowNumber,
      maxMegabytes: MAX_FILE_MEGABYTES,
      maxRowCount: MAX_ROW_COUNT,
    });
  }
  return error instanceof PartitionTooLargeError
    ? t('importExport.errors.monthTooLarge', { month: error.month })
    : null;
}

export function getSkipMessage({ reason, detail = '' }: SkippedRow, t: TFunction): string {
  return t(`importExport.skipReasons.${reason}`, { detail: getExcerpt(detail) });
}
