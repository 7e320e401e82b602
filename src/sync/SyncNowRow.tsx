import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../services/useServices';
import { ListRow } from '../ui/ListRow';
import { usePresentToast } from '../ui/ToastProvider';
import { useSyncEngine } from './useSyncEngine';

export function SyncNowRow({ pendingCount }: { pendingCount: number }): ReactNode {
  const { t } = useTranslation();
  const { networkMonitor } = useServices();
  const presentToast = usePresentToast();
  const { statusStore, syncNow } = useSyncEngine();
  const { isSyncing, errorCode } = useStore(statusStore);
  const isOnline = useSyncExternalStore(networkMonitor.addListener, networkMonitor.isOnline);

  function formatStatus(problem: string | null): string {
    const pendingLine = pendingCount > 0 ? t('sync.pending', { count: pendingCount }) : null;
    return [pendingLine, problem].filter(Boolean).join('\n') || t('sync.nothingPending');
  }

  if (!isOnline) {
    return (
      <ListRow
        icon={CloudOff}
        title={t('sync.syncNow')}
        status={formatStatus(t('sync.offline'))}
        trailing={null}
        onPress={() => presentToast({ message: t('sync.offlineMessage') })}
      />
    );
  }
  return (
    <ListRow
      icon={errorCode === null ? RefreshCw : CircleAlert}
      title={t('sync.syncNow')}
      status={formatStatus(errorCode && t(`sync.errors.${errorCode}`))}
      hasError={errorCode !== null}
      isBusy={isSyncing}
      trailing={null}
      onPress={syncNow}
    />
  );
}
