import { useTranslation } from 'react-i18next';
import { useShowDialog } from '../ui/DialogProvider';
import { useBackupController } from './useBackupController';
import { useDestinationPicker } from './useDestinationPicker';
import { useRestoreRows } from './useRestoreRows';

/** Returns the Restore flow: read the backup, confirm and merge. It rejects if the read fails. */
export function useRestoreBackup(): () => Promise<void> {
  const { t } = useTranslation();
  const controller = useBackupController();
  const { chooseDestination, requestTarget } = useDestinationPicker();
  const restoreRows = useRestoreRows();
  const showDialog = useShowDialog();

  async function offerOtherDestination(reason: 'unreadable' | 'notFound'): Promise<boolean> {
    const actionId = await showDialog({
      title: t(`backup.restore.${reason}.title`),
      message: t(`backup.restore.${reason}.message`),
      actions: [{ id: 'choose', label: t('backup.restore.chooseOther'), variant: 'secondary' }],
    });
    return actionId !== null && chooseDestination();
  }

  return async function restoreBackup(): Promise<void> {
    const target = await requestTarget();
    if (target === null) {
      return;
    }
    const { rows, isUnreadable } = await controller.readBackup(target);
    if (rows === null) {
      if (await offerOtherDestination(isUnreadable ? 'unreadable' : 'notFound')) {
        await restoreBackup();
      }
      return;
    }
    const actionId = await showDialog({
      title: t(isUnreadable ? 'backup.restore.previousQuestion' : 'backup.restore.question'),
      message: t('backup.restore.summary', { count: rows.entries.length }),
      actions: [{ id: 'restore', label: t('backup.restore.title') }],
    });
    if (actionId !== null) {
      await restoreRows(rows);
    }
  };
}
