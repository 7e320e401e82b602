import { useTranslation } from 'react-i18next';
import { useShowDialog } from '../ui/DialogProvider';
import { usePresentToast } from '../ui/ToastProvider';
import type { BackupOutcome } from './createBackupController';
import type { BackupConflict } from './runBackup';
import { useBackupController } from './useBackupController';
import { useCreateBackupRequest } from './useCreateBackupRequest';
import { useDestinationPicker } from './useDestinationPicker';
import { useRestoreRows } from './useRestoreRows';

/** Returns the "Backup now" flow, which asks "Restore or replace?" on a conflict. */
export function useManualBackup(): () => Promise<void> {
  const { t } = useTranslation();
  const controller = useBackupController();
  const createRequest = useCreateBackupRequest();
  const { requestTarget } = useDestinationPicker();
  const restoreRows = useRestoreRows();
  const showDialog = useShowDialog();
  const presentToast = usePresentToast();

  function writeBackup(isReplacementConfirmed: boolean): Promise<BackupOutcome | null> {
    return controller.writeBackup(() => {
      const request = createRequest();
      return request && { ...request, isReplacementConfirmed };
    });
  }

  function askResolution({ missingCount }: BackupConflict): Promise<'restore' | 'replace' | null> {
    const label = t('backup.conflict.replace');
    const replaceAction = { id: 'replace', label, variant: 'danger' } as const;
    if (missingCount === 0) {
      return showDialog({
        title: t('backup.conflict.unreadableTitle'),
        message: t('backup.conflict.unreadableMessage'),
        actions: [replaceAction],
      });
    }
    return showDialog({
      title: t('backup.conflict.title'),
      message: t('backup.conflict.message', { count: missingCount }),
      actions: [
        { id: 'restore', label: t('backup.restore.action', { count: missingCount }) },
        replaceAction,
      ],
    });
  }

  return async () => {
    const target = await requestTarget();
    if (target === null) {
      return;
    }
    let outcome = await writeBackup(false);
    let resolution: 'restore' | 'replace' | null = null;
    while (outcome?.status === 'conflict') {
      resolution = await askResolution(outcome);
      const rows = resolution === 'restore' ? (await controller.readBackup(target)).rows : null;
      if (resolution === null || (rows !== null && !(await restoreRows(rows)))) {
        return;
      }
      outcome = await writeBackup(resolution === 'replace');
    }
    const status = outcome?.status ?? 'failed';
    // After a restore, its summary stays on screen unless the backup then failed.
    if (resolution !== 'restore' || status !== 'completed') {
      presentToast({ message: t(`backup.outcomes.${status}`) });
    }
  };
}
