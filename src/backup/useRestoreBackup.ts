import { useTranslation } from 'react-i18next';
import type { Entry } from '../entries/entry';
import { useFormatters } from '../i18n/useFormatters';
import { useShowDialog } from '../ui/DialogProvider';
import { useBackupController } from './useBackupController';
import { useDestinationPicker } from './useDestinationPicker';
import { useRestoreRows } from './useRestoreRows';

/** Returns the Restore flow: read the backup, confirm and merge. It rejects if the read fails. */
export function useRestoreBackup(): () => Promise<void> {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const controller = useBackupController();
  const { chooseDestination, requestTarget } = useDestinationPicker();
  const restoreRows = useRestoreRows();
  const showDialog = useShowDialog();

  async function offerOtherDestination(reason: 'unreadable' | 'notFound'): Promise<boolean> {
    const actionId = await showDialog({
      title: t(`backup.restore.${reason}.title`),
      message: t(`backup.restore.${reason}.message`),
      actions: [{ id: 'choose', label: t('backup.restore.chooseOther') }],
    });
    return actionId !== null && chooseDestination();
  }

  function describeEntries(entries: readonly Entry[]): string {
    const latestStartAt = entries.reduce((latest, { startAt }) => Math.max(latest, startAt), 0);
    return t('backup.restore.summary', { count: entries.length, date: formatDate(latestStartAt) });
  }

  return async function restoreBackup(): Promise<void> {
    const target = await requestTarget();
    if (target === null) {
      return;
    }
    const { rows, isUnreadable } = await controller.readBackup(target);
    if (rows === null || rows.entries.length === 0) {
      const hasContent = isUnreadable || (rows?.skippedRows.length ?? 0) > 0;
      if (await offerOtherDestination(hasContent ? 'unreadable' : 'notFound')) {
        await restoreBackup();
      }
      return;
    }
    const actionId = await showDialog({
      title: t(isUnreadable ? 'backup.restore.previousQuestion' : 'backup.restore.question'),
      message: describeEntries(rows.entries),
      actions: [{ id: 'restore', label: t('backup.restore.title') }],
    });
    if (actionId !== null) {
      await restoreRows(rows);
    }
  };
}
