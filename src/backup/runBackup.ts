import type { Entry } from '../entries/entry';
import { serializeEntries } from '../import-export/jsonExport';
import type { BackupTarget } from '../services/BackupTarget';
import type { Stores } from '../storage/openStores';
import type { IncrementalTask } from '../utils/incrementalTask';
import {
  readStoredBackup,
  writeBackupFiles,
  type BackupContent,
  type StoredBackup,
} from './backupFiles';
import type { BackupStateStore } from './backupState';
import { buildBackupMarkdown, type MarkdownLocale } from './buildBackupMarkdown';
import { computeFingerprint } from './computeFingerprint';
import { runIncrementalTask } from './runIncrementalTask';

/** The number of entries that a backup may drop, unasked, from a target that this log last wrote. */
const MAX_DROPPED_ENTRY_COUNT = 10;

export interface IdentifiedTarget {
  id: string;
  target: BackupTarget;
}

/** The reason why writing could destroy the only copy of some entries. */
export interface BackupConflict {
  status: 'conflict';
  /** The number of the backup's valid entries that the log lacks or holds an older copy of. */
  missingCount: number;
}

export type BackupResult = { status: 'completed' } | BackupConflict;

export interface BackupRequest extends IdentifiedTarget {
  locale: MarkdownLocale;
  /** True when the user has answered a conflict with Replace. */
  isReplacementConfirmed: boolean;
}

function findConflict(
  { rows, isUnreadable }: StoredBackup,
  entries: readonly Entry[],
  isKnownTarget: boolean,
): BackupConflict | null {
  const updateTimesById = new Map(entries.map(({ id, updatedAt }) => [id, updatedAt]));
  const missingCount = (rows?.entries ?? []).filter(
    ({ id, updatedAt }) => updatedAt > (updateTimesById.get(id) ?? -Infinity),
  ).length;
  const droppedCount = missingCount + (rows?.skippedRows.length ?? 0);
  const maxDroppedCount = isKnownTarget && entries.length > 0 ? MAX_DROPPED_ENTRY_COUNT : 0;
  return isUnreadable || droppedCount > maxDroppedCount
    ? { status: 'conflict', missingCount }
    : null;
}

function* buildBackupContent(
  sortedEntries: readonly Entry[],
  now: number,
  locale: MarkdownLocale,
): IncrementalTask<BackupContent> {
  const markdown = yield* buildBackupMarkdown(sortedEntries, now, locale);
  const json = yield* serializeEntries(sortedEntries, now);
  const encoder = new TextEncoder();
  return { json: encoder.encode(json), markdown: encoder.encode(markdown) };
}

/** Writes the log to `target` unless there is a conflict. A rejection leaves lastBackupAt unchanged. */
export async function runBackup(
  { entryStore, settingsStore }: Stores,
  stateStore: BackupStateStore,
  { id, target, locale, isReplacementConfirmed }: BackupRequest,
): Promise<BackupResult> {
  const storedBackup = await readStoredBackup(target);
  const { entries } = entryStore.getState();
  const isKnownTarget = stateStore.getState().lastBackup?.targetId === id;
  const conflict = findConflict(storedBackup, entries, isKnownTarget);
  if (conflict !== null && !isReplacementConfirmed) {
    return conflict;
  }
  const now = Date.now();
  const content = await runIncrementalTask(buildBackupContent(entries, now, locale));
  await writeBackupFiles(target, storedBackup, content);
  const lastBackup = { targetId: id, fingerprint: computeFingerprint(entries) };
  await stateStore.updateState((state) => ({ ...state, lastBackup }));
  await settingsStore.updateSettings({ lastBackupAt: now });
  return { status: 'completed' };
}
