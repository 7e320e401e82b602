import type { Entry } from '../entries/entry';
import { toEntryRecord, type EntryRecord } from '../entries/entryRecord';
import { SCHEMA_VERSION } from '../storage/schemaVersion';
import { listGoldenIds } from './listGoldenIds';

export interface ExportRecord extends EntryRecord {
  isGolden: boolean;
}

/** `sortedEntries` must be the whole log, because isGolden depends on each month's other entries. */
export function buildExportRecords(sortedEntries: readonly Entry[]): ExportRecord[] {
  const goldenIds = listGoldenIds(sortedEntries);
  return sortedEntries.map((entry) =>
    Object.assign(toEntryRecord(entry), { isGolden: goldenIds.has(entry.id) }),
  );
}

/** Returns the text of a JSON export, with one entry per line. */
export function buildJsonExport(sortedEntries: readonly Entry[], now: number): string {
  const lines = buildExportRecords(sortedEntries).map((record) => `    ${JSON.stringify(record)}`);
  return [
    '{',
    '  "app": "Privy",',
    `  "schemaVersion": ${SCHEMA_VERSION},`,
    `  "exportedAt": "${new Date(now).toISOString()}",`,
    '  "entries": [',
    lines.join(',\n'),
    '  ]',
    '}\n',
  ].join('\n');
}
