import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useServices } from '../services/useServices';
import { useStores } from '../storage/useStores';
import { useSyncAccess } from '../sync/useSyncAccess';
import { usePresentToast } from '../ui/ToastProvider';
import { logError } from '../utils/logError';
import { SECOND_MS } from '../utils/timeUnits';
import { computeFingerprint } from './computeFingerprint';
import type { BackupRequest } from './runBackup';
import { useBackupController } from './useBackupController';
import { useCreateBackupRequest } from './useCreateBackupRequest';
import { useStorageDamage } from './useStorageDamage';

/** Keeps the jobs out of the launch, and joins a change with its Undo or a correction. */
export const DEBOUNCE_MS = 10 * SECOND_MS;

/** Updates the snapshot and the backup once the log has stopped changing, or the app is left. */
export function BackupScheduler(): null {
  const { t } = useTranslation();
  const { backupDirectories, networkMonitor } = useServices();
  const { entryStore, settingsStore } = useStores();
  const controller = useBackupController();
  const createRequest = useCreateBackupRequest();
  const presentToast = usePresentToast();
  const serverId = useSyncAccess().serverBackup?.id;
  const isPaused = useStorageDamage() !== null;

  function isBackupDue(): boolean {
    const { destination, lastBackup } = controller.stateStore.getState();
    const targetId = destination?.kind === 'directory' ? destination.uri : serverId;
    return (
      // A failed run may have damaged backup.json even though the log is unchanged.
      controller.statusStore.getState().lastOutcome === 'failed' ||
      lastBackup?.targetId !== targetId ||
      lastBackup?.fingerprint !== computeFingerprint(entryStore.getState().entries)
    );
  }

  function createDueRequest(): BackupRequest | null {
    const kind = controller.stateStore.getState().destination?.kind;
    const isOffline = kind === 'server' && !networkMonitor.isOnline();
    if (!settingsStore.getState().backupOn || isOffline || !isBackupDue()) {
      return null;
    }
    const request = createRequest();
    if (request === null && kind === 'directory' && backupDirectories.isAccessPersistent) {
      throw new Error('The backup directory was deleted, or access to it was revoked');
    }
    return request;
  }

  const runJobs = useEffectEvent(async () => {
    controller.refreshSnapshot().catch((error) => logError('Writing the snapshot failed', error));
    const { lastOutcome } = controller.statusStore.getState();
    const status = (await controller.writeBackup(createDueRequest))?.status;
    if (status !== lastOutcome && (status === 'failed' || status === 'conflict')) {
      presentToast({
        message: t(`backup.outcomes.${status}`),
        actions: [
          { label: t('common.tabs.settings'), onPress: () => router.navigate('/settings') },
        ],
      });
    }
  });

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function flushJobs(): void {
      if (timer !== undefined) {
        clearTimeout(timer);
        timer = undefined;
        runJobs();
      }
    }
    function scheduleJobs(): void {
      clearTimeout(timer);
      timer = setTimeout(flushJobs, DEBOUNCE_MS);
    }
    scheduleJobs();
    const unsubscribeFromLog = entryStore.subscribe(scheduleJobs);
    const unsubscribeFromNetwork = networkMonitor.addListener(scheduleJobs);
    // Timers stop in the background, and most visits end seconds after a save.
    const subscription = AppState.addEventListener('change', (status) =>
      status === 'background' ? flushJobs() : scheduleJobs(),
    );
    return () => {
      clearTimeout(timer);
      unsubscribeFromLog();
      unsubscribeFromNetwork();
      subscription.remove();
    };
  }, [entryStore, networkMonitor, serverId, isPaused]);

  return null;
}
