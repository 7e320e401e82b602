import { router } from 'expo-router';
import Server from 'lucide-react-native/icons/server';
import Split from 'lucide-react-native/icons/split';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useToday } from '../clock/useClock';
import { getDayStart } from '../entries/days';
import { useFormatters } from '../i18n/useFormatters';
import { useSetting } from '../storage/useStores';
import { ListRow } from '../ui/ListRow';
import { ListSection } from '../ui/ListSection';
import { SwitchRow } from '../ui/SwitchRow';
import { useAsyncAction } from '../ui/useAsyncAction';
import { SyncNowRow } from './SyncNowRow';
import { useSyncCounts } from './useSyncCounts';
import { useSyncEngine } from './useSyncEngine';

export function SyncSection(): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatTime } = useFormatters();
  const todayStart = useToday();
  const engine = useSyncEngine();
  const { account, isPasswordMissing } = useStore(engine.accountStore);
  const isSyncOn = useSetting('syncOn');
  const lastSyncAt = useSetting('lastSyncAt');
  const { pendingCount, conflictCount } = useSyncCounts();

  const handleToggle = useAsyncAction(async (isOn: boolean) => {
    if (isOn && (account === null || isPasswordMissing)) {
      router.navigate({ pathname: '/server', params: { purpose: 'sync' } });
    } else {
      await engine.setSyncOn(isOn);
    }
  });

  function getSyncStatus(): string {
    if (!isSyncOn) {
      return t('sync.description');
    }
    if (lastSyncAt === null) {
      return t('sync.neverSynced');
    }
    return getDayStart(lastSyncAt) === todayStart
      ? t('sync.lastSyncToday', { time: formatTime(lastSyncAt) })
      : t('sync.lastSync', { dateTime: formatDateTime(lastSyncAt) });
  }

  function getServerStatus(): string {
    if (account === null) {
      return t('sync.server.notConnected');
    }
    return isPasswordMissing
      ? t('sync.server.passwordNeeded')
      : t('sync.server.account', {
          userName: account.userName,
          host: new URL(account.address).host,
        });
  }

  return (
    <ListSection label={t('sync.title')}>
      <SwitchRow
        icon={TabletSmartphone}
        title={t('sync.toggle')}
        status={getSyncStatus()}
        isOn={isSyncOn}
        onChange={handleToggle}
      />
      {isSyncOn && <SyncNowRow pendingCount={pendingCount} />}
      {conflictCount > 0 && (
        <ListRow
          icon={Split}
          title={t('sync.conflicts.count', { count: conflictCount })}
          status={t('sync.conflicts.hint')}
          onPress={() => router.navigate('/conflicts')}
        />
      )}
      <ListRow
        icon={Server}
        title={t('sync.server.title')}
        status={getServerStatus()}
        hasError={isPasswordMissing}
        onPress={() => router.navigate('/server')}
      />
    </ListSection>
  );
}
