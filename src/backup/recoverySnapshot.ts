import type { TimeRange } from '../entries/days';
import type { Entry } from '../entries/entry';
import { selectEntriesInRange } from '../entries/sortedEntries';
import { buildJsonExport } from '../import-export/jsonExport';
import type { RecoveryStore } from '../services/RecoveryStore';
import type { EntryStore } from '../storage/entryStore';
import type { LogState } from '../storage/PartitionIndex';
import type { BackupState, BackupStateStore } from './backupState';
import { computeFingerprint } from './computeFingerprint';
import { parseBackupText } from './parseBackupText';
import { runIncrementalTask } from './runIncrementalTask';

export interface SnapshotContext {
  entryStore: EntryStore;
  recoveryStore: RecoveryStore;
  stateStore: BackupStateStore;
}

function getUtcMonthRange(month: string): TimeRange {
  const start = new Date(month);
  return { start: start.getTime(), end: Date.UTC(start.getUTCFullYear(), start.getUTCMonth() + 1) };
}

export function listUnacknowledgedMonths(
  unreadableMonths: readonly string[],
  acknowledgedMonths: readonly string[],
): string[] {
  return unreadableMonths.filter((month) => !acknowledgedMonths.includes(month));
}

/**
 * Removes the fingerprints of the months that are lost or unreadable in a freshly read log, so that
 * they stay recoverable after a save recreates their partition. Returns `state` if nothing changes.
 */
export function markDamagedMonths(
  state: BackupState,
  { storedMonths, unreadableMonths }: LogState,
): BackupState {
  const damagedMonths = [
    ...Object.keys(state.snapshotFingerprints).filter((month) => !storedMonths.includes(month)),
    ...listUnacknowledgedMonths(unreadableMonths, state.acknowledgedMonths),
  ];
  const acknowledgedMonths = state.acknowledgedMonths.filter((month) =>
    unreadableMonths.includes(month),
  );
  if (damagedMonths.length === 0) {
    const isUnchanged = acknowledgedMonths.length === state.acknowledgedMonths.length;
    return isUnchanged ? state : { ...state, acknowledgedMonths };
  }
  const snapshotFingerprints = Object.fromEntries(
    Object.entries(state.snapshotFingerprints).filter(([month]) => !damagedMonths.includes(month)),
  );
  return { ...state, acknowledgedMonths, snapshotFingerprints, lastBackup: null };
}

/** Returns the snapshot's entries that the log lacks. It reads only months without a fingerprint. */
export async function findRecoverableEntries({
  entryStore,
  recoveryStore,
  stateStore,
}: SnapshotContext): Promise<Entry[]> {
  const { snapshotFingerprints } = stateStore.getState();
  const months = (await recoveryStore.listMonths()).filter((month) => !snapshotFingerprints[month]);
  const entryLists: Entry[][] = [];
  for (const month of months.sort()) {
    const text = await recoveryStore.readMonth(month);
    const rows = await runIncrementalTask(parseBackupText(text));
    entryLists.push(rows?.entries ?? []);
  }
  return entryLists.flat().filter(({ id }) => entryStore.findEntryOrTombstone(id) === undefined);
}

/** Makes the snapshot equal to the log, writing only the months that differ. */
export async function updateSnapshot({
  entryStore,
  recoveryStore,
  stateStore,
}: SnapshotContext): Promise<void> {
  const snapshotMonths = await recoveryStore.listMonths();
  const { entries, storedMonths } = entryStore.getState();
  for (const month of new Set([...storedMonths, ...snapshotMonths])) {
    const monthEntries = selectEntriesInRange(entries, getUtcMonthRange(month));
    const fingerprint = monthEntries.length > 0 ? computeFingerprint(monthEntries) : undefined;
    const hasChanged = fingerprint !== stateStore.getState().snapshotFingerprints[month];
    const hasFile = snapshotMonths.includes(month);
    if (monthEntries.length > 0 && (hasChanged || !hasFile)) {
      await recoveryStore.writeMonth(month, buildJsonExport(monthEntries, Date.now()));
    } else if (monthEntries.length === 0 && hasFile) {
      await recoveryStore.deleteMonth(month);
    }
    if (hasChanged) {
      await stateStore.updateState((state) => ({
        ...state,
        snapshotFingerprints: { ...state.snapshotFingerprints, [month]: fingerprint },
      }));
    }
  }
}
