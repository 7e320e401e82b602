import type { BackupDirectory } from '../services/BackupDirectories';
import type { KeyValueStore } from '../services/KeyValueStore';
import { createPersistedStore, type PersistedStore } from '../storage/persistedStore';
import { createTaskQueue } from '../utils/createTaskQueue';

export const BACKUP_STATE_KEY = 'backup';

export type BackupDestination = ({ kind: 'directory' } & BackupDirectory) | { kind: 'server' };

export interface BackupState {
  destination: BackupDestination | null;
  /** The last completed backup. It is cleared when a partition is lost or unreadable. */
  lastBackup: { targetId: string; fingerprint: string } | null;
  /** The fingerprint of each snapshot month. A month without one may hold entries that the log lost. */
  snapshotFingerprints: Readonly<Record<string, string | undefined>>;
  /** The unreadable months that the user has restored or chosen to continue without. */
  acknowledgedMonths: readonly string[];
}

export type BackupStateStore = PersistedStore<BackupState>;

export function createBackupStateStore(keyValueStore: KeyValueStore): BackupStateStore {
  return createPersistedStore<BackupState>(keyValueStore, createTaskQueue(), BACKUP_STATE_KEY, {
    destination: null,
    lastBackup: null,
    snapshotFingerprints: {},
    acknowledgedMonths: [],
  });
}
