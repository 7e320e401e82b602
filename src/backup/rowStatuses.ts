import Folder from 'lucide-react-native/icons/folder';
import Server from 'lucide-react-native/icons/server';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFormatters } from '../i18n/useFormatters';
import { useServices } from '../services/useServices';
import { useEntries } from '../storage/useEntries';
import { useSetting } from '../storage/useStores';
import { useSyncAccess } from '../sync/useSyncAccess';
import type { RowContentProps } from '../ui/RowContent';
import type { BackupDestination } from './backupState';
import { computeFingerprint } from './computeFingerprint';
import { useBackupController } from './useBackupController';
import { useStorageDamage } from './useStorageDamage';

type RowStatus = Pick<RowContentProps, 'status' | 'hasError'>;

/** Returns null if no destination was chosen, or if it is a server that has been disconnected. */
function useDestination(): BackupDestination | null {
  const { serverBackup } = useSyncAccess();
  const destination = useStore(useBackupController().stateStore, (state) => state.destination);
  return destination?.kind === 'server' && serverBackup === null ? null : destination;
}

export function useSwitchStatus(): RowStatus {
  const { t } = useTranslation();
  const { isAccessPersistent } = useServices().backupDirectories;
  const destination = useDestination();
  if (!useSetting('backupOn')) {
    return { status: t('backup.switch.off') };
  }
  if (destination === null) {
    return { status: t('backup.switch.noDestination'), hasError: true };
  }
  const isManual = destination.kind === 'directory' && !isAccessPersistent;
  return { status: t(isManual ? 'backup.switch.manual' : 'backup.switch.automatic') };
}

export function useDestinationStatus(): Pick<RowContentProps, 'icon' | 'status'> {
  const { t } = useTranslation();
  const destination = useDestination();
  if (destination === null) {
    return { icon: Folder, status: t('backup.destination.none') };
  }
  if (destination.kind === 'server') {
    return { icon: Server, status: t('backup.destination.server') };
  }
  const status =
    destination.name === null
      ? t('backup.destination.unnamedDirectory')
      : t('backup.destination.directory', { name: destination.name });
  return { icon: Folder, status };
}

/** Returns the status of the "Backup now" row: what needs attention, then the last backup's time. */
export function useBackupNowStatus(): RowStatus {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { stateStore, statusStore } = useBackupController();
  const lastOutcome = useStore(statusStore, (status) => status.lastOutcome);
  const fingerprint = useStore(stateStore, (state) => state.lastBackup?.fingerprint);
  const isOn = useSetting('backupOn');
  const lastBackupAt = useSetting('lastBackupAt');
  const isPaused = useStorageDamage() !== null;
  const entries = useEntries();

  const lastBackupLabel =
    lastBackupAt === null
      ? t('backup.now.never')
      : t('backup.now.last', { time: formatDateTime(lastBackupAt) });
  if (isPaused) {
    return { status: `${t('backup.outcomes.paused')}\n${lastBackupLabel}`, hasError: true };
  }
  if (lastOutcome === 'failed' || lastOutcome === 'conflict') {
    return { status: `${t(`backup.now.${lastOutcome}`)}\n${lastBackupLabel}`, hasError: true };
  }
  const isDue = isOn && lastBackupAt !== null && fingerprint !== computeFingerprint(entries);
  return { status: isDue ? `${t('backup.now.due')}\n${lastBackupLabel}` : lastBackupLabel };
}
