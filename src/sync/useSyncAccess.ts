import type { BackupTarget } from '../services/BackupTarget';

/** What other features need from sync. */
export interface SyncAccess {
  /** With sync on, resolves after a complete pull and rejects if it fails. Otherwise resolves. */
  completePull: () => Promise<void>;
  /** Stops sync, waits for a run in flight and removes the account from this device. */
  forgetAccount: () => Promise<void>;
  /** The user's server as a backup target, with a stable id, or null without an account. */
  serverBackup: { id: string; target: BackupTarget } | null;
}

const SYNC_ACCESS: SyncAccess = {
  completePull: () => Promise.resolve(),
  forgetAccount: () => Promise.resolve(),
  serverBackup: null,
};

export function useSyncAccess(): SyncAccess {
  return SYNC_ACCESS;
}
