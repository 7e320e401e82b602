import { useBackupController } from '../backup/useBackupController';
import { useServices } from '../services/useServices';
import { useStores } from '../storage/useStores';
import { useSyncAccess } from '../sync/useSyncAccess';

/**
 * Returns a function that resets this device to a fresh install. The log is erased last, so after an
 * interruption neither sync nor the snapshot can return entries, and neither the backup nor Health
 * follows the partial log.
 */
export function useEraseDevice(): () => Promise<void> {
  const { fileSharer, recoveryStore } = useServices();
  const stores = useStores();
  const { forgetAccount } = useSyncAccess();
  const backupController = useBackupController();

  return () =>
    backupController.runErasure(async () => {
      await stores.settingsStore.updateSettings({ backupOn: false, healthOn: false });
      await forgetAccount();
      await recoveryStore.deleteSnapshot();
      await fileSharer.deleteTemporaryFiles();
      await stores.eraseStorage();
    });
}
