import type { Entry } from '../entries/entry';
import { buildEntryRecord, type EntryRecord } from '../entries/entryRecord';
import { selectGoldenEntries } from '../entries/goldenRank';
import { SCHEMA_VERSION } from '../storage/schemaVersion';
import { runSynchronously, type IncrementalTask } from '../utils/incrementalTask';

const ENTRIES_PER_STEP = 200;

export interface ExportRecord extends EntryRecord {
  isGolden: boolean;
}

/** `sortedEntries` must be the whole log, because isGolden depends on each month's other entries. */
export function createRecordBuilder(
  sortedEntries: readonly Entry[],
): (entry: Entry) => ExportRecord {
  const goldenEntries = new Set(selectGoldenEntries(sortedEntries));
  return (entry) => Object.assign(buildEntryRecord(entry), { isGolden: goldenEntries.has(entry) });
}

/** The incremental form of buildJsonExport. */
export function* serializeEntries(
  sortedEntries: readonly Entry[],
  now: number,
): IncrementalTask<string> {
  const buildRecord = createRecordBuilder(sortedEntries);
  const lines: string[] = [];
  for (const entry of sortedEntries) {
    if (lines.length % ENTRIES_PER_STEP === 0) {
      yield lines.length / sortedEntries.length;
    }
    lines.push(`    ${JSON.stringify(buildRecord(entry))}`);
  }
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

/** Returns the text of a JSON export, with one entry per line. */
export function buildJsonExport(sortedEntries: readonly Entry[], now: number): string {
  return runSynchronously(serializeEntries(sortedEntries, now));
}
