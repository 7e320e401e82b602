import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Entry } from '../entries/entry';
import { useStores } from '../storage/useStores';
import { listUnacknowledgedMonths } from './recoverySnapshot';
import { useBackupController } from './useBackupController';

export interface StorageDamage {
  unreadableMonths: readonly string[];
  recoverableEntries: readonly Entry[];
}

/** Returns the damage that the user has not dealt with, or null. */
export function useStorageDamage(): StorageDamage | null {
  const { stateStore, statusStore } = useBackupController();
  const isStorageChecked = useStore(statusStore, (status) => status.isStorageChecked);
  const recoverableEntries = useStore(
    statusStore,
    useShallow((status) => status.recoverableEntries),
  );
  const acknowledgedMonths = useStore(
    stateStore,
    useShallow((state) => state.acknowledgedMonths),
  );
  const unreadableMonths = useStore(
    useStores().entryStore,
    useShallow((log) => listUnacknowledgedMonths(log.unreadableMonths, acknowledgedMonths)),
  );
  const isDamaged = unreadableMonths.length > 0 || recoverableEntries.length > 0;
  return isStorageChecked && isDamaged ? { unreadableMonths, recoverableEntries } : null;
}
