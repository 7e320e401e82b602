import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Entry } from '../entries/entry';
import type { BackupTarget } from '../services/BackupTarget';
import type { Services } from '../services/Services';
import type { Stores } from '../storage/openStores';
import type { LogState } from '../storage/PartitionIndex';
import { createTaskQueue, type EnqueueTask } from '../utils/createTaskQueue';
import { logError } from '../utils/logError';
import { readStoredBackup, type StoredBackup } from './backupFiles';
import {
  BACKUP_STATE_KEY,
  createBackupStateStore,
  type BackupDestination,
  type BackupStateStore,
} from './backupState';
import {
  findRecoverableEntries,
  listUnacknowledgedMonths,
  markDamagedMonths,
  updateSnapshot,
} from './recoverySnapshot';
import { runBackup, type BackupRequest, type BackupResult } from './runBackup';

/** "paused" means that the log has unreadable or lost months which the user has not dealt with. */
export type BackupOutcome = BackupResult | { status: 'paused' | 'failed' };

export interface BackupStatus {
  isStorageChecked: boolean;
  /** The snapshot's entries that the log has lost, in time order. */
  recoverableEntries: readonly Entry[];
  lastOutcome: BackupOutcome['status'] | null;
}

/** Runs the jobs of backup and recovery one at a time. */
export interface BackupController {
  stateStore: BackupStateStore;
  statusStore: StoreApi<BackupStatus>;
  setDestination(destination: BackupDestination): Promise<void>;
  /** Calls `getRequest` when the job starts. Resolves to null if it returns null. */
  writeBackup(getRequest: () => BackupRequest | null): Promise<BackupOutcome | null>;
  readBackup(target: BackupTarget): Promise<StoredBackup>;
  /** Runs a task that imports entries, then updates `recoverableEntries`. */
  runRestore: EnqueueTask;
  checkStorage(): Promise<void>;
  reloadStorage(): Promise<void>;
  /** Updates the snapshot unless the log is damaged. */
  refreshSnapshot(): Promise<void>;
  /** Accepts the log as it is, which overwrites the snapshot and resumes backups. */
  acknowledgeDamage(): Promise<void>;
  /** Forgets the destination, runs `eraseData` while no other job runs, and resets the status. */
  runErasure(eraseData: () => Promise<void>): Promise<void>;
}

export function createBackupController(
  { keyValueStore, recoveryStore }: Pick<Services, 'keyValueStore' | 'recoveryStore'>,
  stores: Stores,
): BackupController {
  const { entryStore } = stores;
  const enqueueTask = createTaskQueue();
  const stateStore = createBackupStateStore(keyValueStore);
  const snapshotContext = { entryStore, recoveryStore, stateStore };
  const statusStore = createStore<BackupStatus>(() => ({
    isStorageChecked: false,
    recoverableEntries: [],
    lastOutcome: null,
  }));
  /** The log as it was read, before any save. It is kept until its damaged months are persisted. */
  let uncheckedLog: LogState | null = entryStore.getState();

  const enqueueJob: EnqueueTask = (job) =>
    enqueueTask(async () => {
      await stateStore.loadState();
      return job();
    });

  async function checkStorage(): Promise<void> {
    await stateStore.updateState((state) =>
      uncheckedLog ? markDamagedMonths(state, uncheckedLog) : state,
    );
    uncheckedLog = null;
    statusStore.setState({ recoverableEntries: await findRecoverableEntries(snapshotContext) });
  }

  function isLogDamaged(): boolean {
    const unreadableMonths = listUnacknowledgedMonths(
      entryStore.getState().unreadableMonths,
      stateStore.getState().acknowledgedMonths,
    );
    return unreadableMonths.length > 0 || statusStore.getState().recoverableEntries.length > 0;
  }

  async function refreshSnapshot(): Promise<void> {
    await checkStorage();
    if (!isLogDamaged()) {
      await updateSnapshot(snapshotContext);
    }
  }

  return {
    stateStore,
    statusStore,

    setDestination: (destination) =>
      enqueueJob(async () => {
        await stateStore.updateState((state) => ({ ...state, destination }));
        statusStore.setState({ lastOutcome: null });
      }),

    async writeBackup(getRequest) {
      const outcome = await enqueueJob<BackupOutcome | null>(async () => {
        const request = getRequest();
        if (request === null) {
          return null;
        }
        if (uncheckedLog !== null) {
          await checkStorage();
        }
        return isLogDamaged() ? { status: 'paused' } : runBackup(stores, stateStore, request);
      }).catch((error): BackupOutcome => {
        logError('The backup failed', error);
        return { status: 'failed' };
      });
      if (outcome !== null) {
        statusStore.setState({ lastOutcome: outcome.status });
      }
      return outcome;
    },

    readBackup: (target) => enqueueTask(() => readStoredBackup(target)),

    runRestore: (importEntries) =>
      enqueueJob(async () => {
        const result = await importEntries();
        statusStore.setState(({ recoverableEntries }) => ({
          recoverableEntries: recoverableEntries.filter(({ id }) => !entryStore.findEntry(id)),
        }));
        return result;
      }),

    checkStorage: () =>
      enqueueJob(checkStorage).finally(() => statusStore.setState({ isStorageChecked: true })),

    reloadStorage: () =>
      enqueueJob(async () => {
        await stores.reloadEntries();
        uncheckedLog ??= entryStore.getState();
        await checkStorage();
      }),

    refreshSnapshot: () => enqueueJob(refreshSnapshot),

    acknowledgeDamage: () =>
      enqueueJob(async () => {
        const acknowledgedMonths = entryStore.getState().unreadableMonths;
        await stateStore.updateState((state) => ({ ...state, acknowledgedMonths }));
        // Only entries that the user was offered may be discarded without another check.
        if (statusStore.getState().recoverableEntries.length > 0) {
          await updateSnapshot(snapshotContext);
        }
        await refreshSnapshot();
      }),

    runErasure: (eraseData) =>
      enqueueTask(async () => {
        await keyValueStore.removeItem(BACKUP_STATE_KEY);
        await stateStore.loadState();
        await eraseData();
        uncheckedLog = null;
        statusStore.setState({ recoverableEntries: [], lastOutcome: null });
      }),
  };
}
