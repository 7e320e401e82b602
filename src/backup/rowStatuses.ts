import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFormatters } from '../i18n/useFormatters';
import { useServices } from '../services/useServices';
import { useEntries } from '../storage/useEntries';
import { useSetting } from '../storage/useStores';
import { useSyncAccess } from '../sync/useSyncAccess';
import { computeFingerprint } from './computeFingerprint';
import { useBackupController } from './useBackupController';
import { useStorageDamage } from './useStorageDamage';

/** Returns the status line of the backup switch. */
export function useSwitchStatus(): string {
  const { t } = useTranslation();
  const { isAccessPersistent } = useServices().backupDirectories;
  const kind = useStore(useBackupController().stateStore, (state) => state.destination?.kind);
  if (!useSetting('backupOn')) {
    return t('backup.switch.off');
  }
  const isManual = kind === 'directory' && !isAccessPersistent;
  return t(isManual ? 'backup.switch.manual' : 'backup.switch.automatic');
}

export function useDestinationLabel(): string {
  const { t } = useTranslation();
  const { serverBackup } = useSyncAccess();
  const destination = useStore(useBackupController().stateStore, (state) => state.destination);
  if (destination?.kind === 'directory') {
    return destination.name === null
      ? t('backup.destination.unnamedDirectory')
      : t('backup.destination.directory', { name: destination.name });
  }
  return t(destination && serverBackup ? 'backup.destination.server' : 'backup.destination.none');
}

/** Returns the status of the "Backup now" row: what needs attention, then the last backup's time. */
export function useBackupNowStatus(): { status: string; hasError: boolean } {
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
  const problem = isPaused ? 'paused' : lastOutcome;
  if (problem !== null && (isPaused || problem === 'failed' || problem === 'conflict')) {
    return { status: `${t(`backup.outcomes.${problem}`)}\n${lastBackupLabel}`, hasError: true };
  }
  const isDue = isOn && fingerprint !== computeFingerprint(entries);
  return {
    status: isDue ? `${t('backup.now.due')}\n${lastBackupLabel}` : lastBackupLabel,
    hasError: false,
  };
}
