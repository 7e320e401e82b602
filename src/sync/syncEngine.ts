import { RemoteError, type ServerCredentials } from '../services/RemoteConnector';
import type { Services } from '../services/Services';
import type { EntryChangeEvent } from '../storage/entryStore';
import type { Stores } from '../storage/openStores';
import type { Unsubscribe } from '../utils/createEventEmitter';
import { logError } from '../utils/logError';
import { runWithTimeout } from '../utils/runWithTimeout';
import { SECOND_MS } from '../utils/timeUnits';
import { createAccountStore, type AccountServices, type AccountStore } from './accountStore';
import { createAncestorTracker } from './ancestorTracker';
import { pruneConflictingVersions } from './conflicts';
import { pullChanges } from './pullChanges';
import { createPullStateStore, INITIAL_PULL_STATE, type PullStateStore } from './pullStateStore';
import { pushChanges } from './pushChanges';
import type { SyncRun } from './SyncRun';
import { createSyncScheduler, type SyncScheduler } from './syncScheduler';

const CONNECTION_TEST_TIMEOUT_MS = 20 * SECOND_MS;

export interface SyncEngine extends Pick<SyncScheduler, 'statusStore' | 'requestSync' | 'syncNow'> {
  accountStore: AccountStore;
  pullStateStore: PullStateStore;
  /** Syncs now, after each change and on reconnect, until the result is called. */
  startEngine(): Unsubscribe;
  /** Tests `credentials` and saves them. Rejects if the test fails or `cancelSignal` is aborted. */
  connectAccount(credentials: ServerCredentials, cancelSignal?: AbortSignal): Promise<void>;
  setSyncOn(syncOn: boolean): Promise<void>;
  completePull: () => Promise<void>;
  forgetAccount: () => Promise<void>;
}

export function createSyncEngine(
  services: AccountServices & Pick<Services, 'networkMonitor'>,
  { entryStore, settingsStore }: Stores,
): SyncEngine {
  const { keyValueStore, networkMonitor, remoteConnector } = services;
  const accountStore = createAccountStore(services);
  const pullStateStore = createPullStateStore(keyValueStore);
  const ancestorTracker = createAncestorTracker(keyValueStore, entryStore);
  const { runTask, stopRuns, ...scheduler } = createSyncScheduler(
    () => settingsStore.getState().syncOn && networkMonitor.isOnline(),
    runSync,
  );
  let isLoaded = false;

  /** Each task calls this first, so a failed read is repeated and never taken for "no account". */
  async function ensureLoaded(): Promise<void> {
    if (!isLoaded) {
      await Promise.all(
        [accountStore, pullStateStore, ancestorTracker].map((store) => store.loadState()),
      );
      isLoaded = true;
    }
  }

  async function openRun(stopSignal: AbortSignal): Promise<SyncRun | null> {
    await ensureLoaded();
    const { account } = accountStore.getState();
    if (account === null || !settingsStore.getState().syncOn) {
      return null;
    }
    const { syncStore } = await accountStore.openConnection(account);
    return { syncStore, entryStore, pullStateStore, ancestorTracker, stopSignal };
  }

  async function runSync(stopSignal: AbortSignal): Promise<void> {
    const run = await openRun(stopSignal);
    if (run === null) {
      throw new RemoteError('passwordMissing', 'syncOn is true, but no account is stored');
    }
    await pullChanges(run);
    if ((await pushChanges(run)) > 0) {
      // This verifies the upload, moves the cursor past it and reveals an overlapping push.
      await pullChanges(run);
    }
    await ancestorTracker.pruneAncestors();
    await settingsStore.updateSettings({ lastSyncAt: Date.now() });
  }

  /** Runs `applyChange` while no run is in flight. The next run compares the whole log. */
  function changeConfiguration(applyChange: () => Promise<void>): Promise<void> {
    stopRuns();
    return runTask(async () => {
      await ensureLoaded();
      await pullStateStore.updateState((state) => ({ ...state, cursor: null }));
      await applyChange();
    }).finally(scheduler.requestSync);
  }

  function handleEntryChange(event: EntryChangeEvent): void {
    Promise.all([
      ancestorTracker.recordChange(event),
      pruneConflictingVersions(entryStore, pullStateStore),
    ]).catch((error) => logError('Writing the sync state failed', error));
    if (event.origin !== 'sync') {
      scheduler.requestSync();
    }
  }

  return {
    ...scheduler,
    accountStore,
    pullStateStore,

    startEngine() {
      const removeChangeListener = entryStore.addChangeListener(handleEntryChange);
      const removeNetworkListener = networkMonitor.addListener(scheduler.requestSync);
      runTask(() => ensureLoaded().then(accountStore.checkCredentials)).catch((error) =>
        logError('Loading the sync account failed', error),
      );
      scheduler.requestSync();
      return () => {
        removeChangeListener();
        removeNetworkListener();
        stopRuns();
      };
    },

    async connectAccount(credentials, cancelSignal) {
      const connection = remoteConnector.createConnection(credentials);
      await runWithTimeout(connection.testConnection, CONNECTION_TEST_TIMEOUT_MS);
      if (cancelSignal?.aborted) {
        throw new Error('The connection was cancelled during its test');
      }
      await changeConfiguration(async () => {
        await settingsStore.updateSettings({ lastSyncAt: null });
        await accountStore.saveAccount(credentials);
      });
    },

    async setSyncOn(syncOn) {
      if (syncOn) {
        await changeConfiguration(() => settingsStore.updateSettings({ syncOn }));
      } else {
        await settingsStore.updateSettings({ syncOn });
        stopRuns();
      }
    },

    completePull: () =>
      runTask(async (stopSignal) => {
        const run = await openRun(stopSignal);
        if (run !== null) {
          await pullChanges(run);
        }
      }),

    forgetAccount: () =>
      changeConfiguration(async () => {
        await settingsStore.updateSettings({ syncOn: false, lastSyncAt: null });
        await accountStore.removeAccount();
        await pullStateStore.updateState(() => INITIAL_PULL_STATE);
      }),
  };
}
