import { createStore, type StoreApi } from 'zustand/vanilla';
import { createTaskQueue } from '../utils/createTaskQueue';
import { logError } from '../utils/logError';
import { MINUTE_MS, SECOND_MS } from '../utils/timeUnits';
import { getSyncErrorCode, type SyncErrorCode } from './syncErrors';

/** Keeps a run out of the launch and of the screen transition that follows a save. */
export const SYNC_DELAY_MS = 500;
const FIRST_RETRY_DELAY_MS = 5 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 15 * MINUTE_MS;
const BACKOFF_FACTOR = 3;

export interface SyncStatus {
  isSyncing: boolean;
  /** The cause of the last run's failure. */
  errorCode: SyncErrorCode | null;
}

type SyncTask = (stopSignal: AbortSignal) => Promise<void>;

/** Runs syncs and tasks one at a time. */
export interface SyncScheduler {
  statusStore: StoreApi<SyncStatus>;
  /** Syncs after SYNC_DELAY_MS. Requests that precede the start of a run share it. */
  requestSync: () => void;
  /** Never rejects: a failure goes to statusStore and is retried with backoff. */
  syncNow: () => Promise<void>;
  runTask(task: SyncTask): Promise<void>;
  /** Cancels the timer and aborts the stop signal of every run that is queued or in flight. */
  stopRuns(): void;
}

export function createSyncScheduler(canSync: () => boolean, runSync: SyncTask): SyncScheduler {
  const enqueueTask = createTaskQueue();
  const statusStore = createStore<SyncStatus>(() => ({ isSyncing: false, errorCode: null }));
  let stopController = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let queuedSync: Promise<void> | null = null;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;

  function scheduleSync(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(syncNow, delayMs);
  }

  function runTask(task: SyncTask): Promise<void> {
    const { signal } = stopController;
    return enqueueTask(() => task(signal));
  }

  function clearFailure(): void {
    retryDelayMs = FIRST_RETRY_DELAY_MS;
    statusStore.setState({ errorCode: null });
  }

  async function attemptSync(stopSignal: AbortSignal): Promise<void> {
    queuedSync = null;
    if (stopSignal.aborted || !canSync()) {
      return;
    }
    clearTimeout(timer);
    statusStore.setState({ isSyncing: true });
    try {
      await runSync(stopSignal);
      clearFailure();
    } catch (error) {
      if (!stopSignal.aborted) {
        logError('A sync run failed', error);
        statusStore.setState({ errorCode: getSyncErrorCode(error) });
        scheduleSync(retryDelayMs);
        retryDelayMs = Math.min(retryDelayMs * BACKOFF_FACTOR, MAX_RETRY_DELAY_MS);
      }
    } finally {
      statusStore.setState({ isSyncing: false });
    }
  }

  function syncNow(): Promise<void> {
    queuedSync ??= runTask(attemptSync);
    return queuedSync;
  }

  return {
    statusStore,
    syncNow,
    runTask,
    requestSync() {
      if (canSync()) {
        scheduleSync(SYNC_DELAY_MS);
      }
    },
    stopRuns() {
      clearTimeout(timer);
      stopController.abort();
      stopController = new AbortController();
      queuedSync = null;
      clearFailure();
    },
  };
}
