import Cloud from 'lucide-react-native/icons/cloud';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetting, useStores } from '../storage/useStores';
import { ListRow } from '../ui/ListRow';
import { ListSection } from '../ui/ListSection';
import { SwitchRow } from '../ui/SwitchRow';
import { useAsyncAction } from '../ui/useAsyncAction';
import { useBusyAction } from '../ui/useBusyAction';
import { useBackupNowStatus, useDestinationStatus, useSwitchStatus } from './rowStatuses';
import { useDestinationPicker } from './useDestinationPicker';
import { useManualBackup } from './useManualBackup';
import { useRestoreBackup } from './useRestoreBackup';

export function BackupSection(): ReactNode {
  const { t } = useTranslation();
  const { settingsStore } = useStores();
  const isOn = useSetting('backupOn');
  const switchStatus = useSwitchStatus();
  const destinationStatus = useDestinationStatus();
  const backupNowStatus = useBackupNowStatus();
  const { chooseDestination, requestTarget } = useDestinationPicker();
  const [runBackup, isBackingUp] = useBusyAction(useManualBackup(), t('backup.outcomes.failed'));
  const [runRestore, isRestoring] = useBusyAction(useRestoreBackup(), t('backup.restore.failed'));

  const setBackupOn = useAsyncAction(async (backupOn: boolean) => {
    if (backupOn && (await requestTarget()) === null) {
      return;
    }
    await settingsStore.updateSettings({ backupOn });
    if (backupOn) {
      // Not awaited, so that the switch responds while the first backup runs.
      runBackup();
    }
  });

  const changeDestination = useAsyncAction(async () => {
    if ((await chooseDestination()) && isOn) {
      await runBackup();
    }
  });

  return (
    <ListSection label={t('backup.title')} footnote={t('backup.footnote')}>
      <SwitchRow
        icon={Cloud}
        title={t('backup.switch.title')}
        {...switchStatus}
        isOn={isOn}
        onChange={setBackupOn}
      />
      <ListRow
        title={t('backup.destination.title')}
        {...destinationStatus}
        onPress={changeDestination}
      />
      <ListRow
        icon={CloudUpload}
        title={t('backup.now.title')}
        {...backupNowStatus}
        trailing={null}
        isBusy={isBackingUp}
        onPress={runBackup}
      />
      <ListRow
        icon={History}
        title={t('backup.restore.title')}
        status={t('backup.restore.status')}
        trailing={null}
        isBusy={isRestoring}
        onPress={runRestore}
      />
    </ListSection>
  );
}
