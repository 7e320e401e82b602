import type { Entry } from '../entries/entry';
import { parseEntryRecord } from '../entries/entryRecord';
import { convertLegacyValues } from '../entries/legacyValues';
import { SCHEMA_VERSION } from '../storage/schemaVersion';
import type { IncrementalTask } from '../utils/incrementalTask';
import { convertSourceId, createContentIdGenerator } from './entryIds';
import { ImportError, MAX_ROW_COUNT } from './ImportError';
import { parseRows, type ParsedRows, type RowFailure } from './parsedRows';

/** A key of the export. In invalid JSON, it tells a damaged export from an unrelated file. */
const LOG_KEY_PATTERN = /"(?:app|schemaVersion|entries|startAt)"\s*:/;
/** Stands in for a missing id during validation, before one is derived from the content. */
const PLACEHOLDER_ID = 'none';
const ROW_COUNTER_PATTERN = /^\d{1,6}$/;

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.trim());
  } catch {
    throw new ImportError(LOG_KEY_PATTERN.test(text) ? 'truncated' : 'notALog');
  }
}

/** Returns the rows of an export, or of a bare array of entries. */
function extractRows(content: unknown): unknown[] {
  const { schemaVersion, entries } = isObject(content)
    ? content
    : { schemaVersion: undefined, entries: content };
  if (Number(schemaVersion) > SCHEMA_VERSION) {
    throw new ImportError('newerVersion');
  }
  if (!Array.isArray(entries)) {
    throw new ImportError('notALog');
  }
  if (entries.length > MAX_ROW_COUNT) {
    throw new ImportError('tooManyRows');
  }
  if (schemaVersion === undefined && !entries.some((row) => isObject(row) && 'startAt' in row)) {
    throw new ImportError('notALog');
  }
  return entries;
}

/** Returns the validated fields as written, which is the same in every time zone and release. */
function listContent(row: Record<string, unknown>, entry: Entry): unknown[] {
  return Object.keys(entry)
    .filter((field) => field in row)
    .sort()
    .map((field) => [field, row[field]]);
}

/** Returns the row's UUID, or null if it has no id. An id of another type is left to validation. */
function readId({ id, startAt }: Record<string, unknown>): unknown {
  const sourceId = typeof id === 'number' ? String(id) : id || null;
  if (typeof sourceId !== 'string') {
    return sourceId;
  }
  // Unrelated files share their row counters, so one identifies an entry only together with startAt.
  const isRowCounter = ROW_COUNTER_PATTERN.test(sourceId) && typeof startAt === 'string';
  return convertSourceId(isRowCounter ? `${sourceId} ${startAt}` : sourceId);
}

function parseRow(row: unknown, generateId: (content: unknown) => string): Entry | RowFailure {
  if (!isObject(row)) {
    return { reason: 'notAnEntry' };
  }
  const id = readId(row);
  const result = parseEntryRecord({ ...convertLegacyValues(row), id: id ?? PLACEHOLDER_ID });
  if (!result.success) {
    return { reason: result.reason, detail: result.field };
  }
  const { entry } = result;
  return id === null ? { ...entry, id: generateId(listContent(row, entry)) } : entry;
}

/**
 * Validates a JSON export row by row. Throws an ImportError if `text` is not a log, is truncated,
 * has a newer schemaVersion or has too many rows.
 */
export function readJsonExport(text: string, now: number): IncrementalTask<ParsedRows> {
  const rows = extractRows(parseJson(text)).map((value, index) => ({
    value,
    rowNumber: index + 1,
  }));
  const generateId = createContentIdGenerator();
  return parseRows(rows, ({ value }) => parseRow(value, generateId), now);
}
