import { useTranslation } from 'react-i18next';
import { useFormatters } from '../i18n/useFormatters';
import { useServices } from '../services/useServices';
import type { BackupRequest, IdentifiedTarget } from './runBackup';
import { useBackupController } from './useBackupController';
import { useGetServerBackup } from './useServerBackup';

/** Returns a function that opens the destination. It returns null if the user must choose one first. */
export function useCreateBackupRequest(): () => BackupRequest | null {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { backupDirectories } = useServices();
  const getServerBackup = useGetServerBackup();
  const { stateStore } = useBackupController();

  function openDestination(): IdentifiedTarget | null {
    const { destination } = stateStore.getState();
    if (destination?.kind !== 'directory') {
      return destination && getServerBackup();
    }
    const target = backupDirectories.openTarget(destination.uri);
    return target && { id: destination.uri, target };
  }

  return () => {
    const destination = openDestination();
    return (
      destination && { ...destination, locale: { t, formatters }, isReplacementConfirmed: false }
    );
  };
}
