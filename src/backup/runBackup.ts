import type { Entry } from '../entries/entry';
import { buildJsonExport } from '../import-export/jsonExport';
import type { BackupTarget } from '../services/BackupTarget';
import type { Stores } from '../storage/openStores';
import { runInTimeSlices } from '../utils/incrementalTask';
import { readStoredBackup, writeBackupFiles, type StoredBackup } from './backupFiles';
import type { BackupStateStore } from './backupState';
import { buildBackupMarkdown, type MarkdownLocale } from './buildBackupMarkdown';
import { computeFingerprint } from './computeFingerprint';

/** The number of entries that a backup may drop, unasked, from a target that this log last wrote. */
const MAX_DROPPED_ENTRY_COUNT = 10;

export interface IdentifiedTarget {
  id: string;
  target: BackupTarget;
}

/** The reason why writing could destroy the only copy of some entries. */
export interface BackupConflict {
  status: 'conflict';
  /** The number of the backup's valid entries that the log lacks. */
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
  const ids = new Set(entries.map(({ id }) => id));
  const missingCount = rows?.entries.filter(({ id }) => !ids.has(id)).length ?? 0;
  const droppedCount = missingCount + (rows?.skippedRows.length ?? 0);
  const maxDroppedCount = isKnownTarget && entries.length > 0 ? MAX_DROPPED_ENTRY_COUNT : 0;
  return isUnreadable || droppedCount > maxDroppedCount
    ? { status: 'conflict', missingCount }
    : null;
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
  const json = buildJsonExport(entries, now);
  const markdown = await runInTimeSlices(buildBackupMarkdown(entries, now, locale));
  await writeBackupFiles(target, storedBackup, { json, markdown });
  const lastBackup = { targetId: id, fingerprint: computeFingerprint(entries) };
  await stateStore.updateState((state) => ({ ...state, lastBackup }));
  await settingsStore.updateSettings({ lastBackupAt: now });
  return { status: 'completed' };
}
