import { useTranslation } from 'react-i18next';
import type { ParsedRows } from '../import-export/parsedRows';
import { PullFailedError, useImportEntries } from '../import-export/useImportEntries';
import { usePresentToast } from '../ui/ToastProvider';
import { logError } from '../utils/logError';
import { useBackupController } from './useBackupController';

/** Returns a function that merges rows into the log, shows the result and resolves to its success. */
export function useRestoreRows(): (rows: ParsedRows) => Promise<boolean> {
  const { t } = useTranslation();
  const controller = useBackupController();
  const importEntries = useImportEntries();
  const presentToast = usePresentToast();

  function formatSummary(count: number, skippedCount: number): string {
    if (skippedCount > 0) {
      return t('backup.restore.partlyDone', { restoredCount: count, skippedCount });
    }
    return count > 0 ? t('backup.restore.done', { count }) : t('backup.restore.unchanged');
  }

  return async ({ entries, skippedRows }) => {
    try {
      const { importedCount } = await controller.runRestore(() => importEntries(entries));
      presentToast({ message: formatSummary(importedCount, skippedRows.length) });
      return true;
    } catch (error) {
      logError('Restoring entries failed', error);
      const isPullFailure = error instanceof PullFailedError;
      presentToast({
        message: t(isPullFailure ? 'backup.restore.pullFailed' : 'common.actionFailed'),
      });
      return false;
    }
  };
}
