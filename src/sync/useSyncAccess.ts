import { useMemo } from 'react';
import type { BackupTarget } from '../services/BackupTarget';
import type { ServerAccount } from '../services/RemoteConnector';
import { getAccountId, type AccountStore } from './accountStore';
import { useServerAccount, useSyncEngine } from './useSyncEngine';

/** What other features need from sync. */
export interface SyncAccess {
  /** With sync on, resolves after a complete pull and rejects if it fails. Otherwise resolves. */
  completePull: () => Promise<void>;
  /** Stops sync, waits for a run in flight and removes the account from this device. */
  forgetAccount: () => Promise<void>;
  /** The user's server as a backup target, with a stable id, or null without an account. */
  serverBackup: { id: string; target: BackupTarget } | null;
}

/** Returns a target that reads the password from the secure store on each call. */
function createServerTarget(accountStore: AccountStore, account: ServerAccount): BackupTarget {
  async function openTarget(): Promise<BackupTarget> {
    return (await accountStore.openConnection(account)).backupTarget;
  }
  return {
    read: async (name) => (await openTarget()).read(name),
    write: async (name, bytes) => (await openTarget()).write(name, bytes),
  };
}

export function useSyncAccess(): SyncAccess {
  const { accountStore, completePull, forgetAccount } = useSyncEngine();
  const account = useServerAccount();
  return useMemo(() => {
    const serverBackup = account && {
      id: getAccountId(account),
      target: createServerTarget(accountStore, account),
    };
    return { completePull, forgetAccount, serverBackup };
  }, [account, accountStore, completePull, forgetAccount]);
}
