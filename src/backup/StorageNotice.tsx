import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../i18n/useFormatters';
import { useStores } from '../storage/useStores';
import { Button } from '../ui/Button';
import { useShowDialog } from '../ui/DialogProvider';
import { Notice } from '../ui/Notice';
import { usePresentToast } from '../ui/ToastProvider';
import { SPACING } from '../ui/tokens';
import { useAsyncAction } from '../ui/useAsyncAction';
import { useBusyAction } from '../ui/useBusyAction';
import { describeDamage } from './describeDamage';
import { useBackupController } from './useBackupController';
import { useRestoreRows } from './useRestoreRows';
import { useStorageDamage, type StorageDamage } from './useStorageDamage';

function DamageNotice({ damage }: { damage: StorageDamage }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { entryStore } = useStores();
  const controller = useBackupController();
  const restoreRows = useRestoreRows();
  const showDialog = useShowDialog();
  const presentToast = usePresentToast();
  const count = damage.recoverableEntries.length;
  const canRetry = damage.unreadableMonths.length > 0;

  const [restoreSnapshot, isRestoring] = useBusyAction(async () => {
    if (await restoreRows({ entries: [...damage.recoverableEntries], skippedRows: [] })) {
      await controller.acknowledgeDamage();
    }
  });

  const [retryRead, isRetrying] = useBusyAction(async () => {
    await controller.reloadStorage();
    const { unreadableMonths } = entryStore.getState();
    if (damage.unreadableMonths.some((month) => unreadableMonths.includes(month))) {
      presentToast({ message: t('backup.damage.stillUnreadable') });
    }
  });

  const dismissNotice = useAsyncAction(async () => {
    const actionId = await showDialog({
      title: t('backup.damage.dismissTitle'),
      message: t(count > 0 ? 'backup.damage.dismissWithCopy' : 'backup.damage.dismissWithoutCopy'),
      actions: [{ id: 'dismiss', label: t('backup.damage.confirmDismiss'), variant: 'danger' }],
    });
    if (actionId !== null) {
      await controller.acknowledgeDamage();
    }
  });

  return (
    <Notice icon={TriangleAlert} {...describeDamage(damage, t, formatters)}>
      <View style={styles.actions}>
        {count > 0 && (
          <Button
            label={t('backup.restore.action', { count })}
            isBusy={isRestoring}
            onPress={restoreSnapshot}
            style={canRetry ? styles.fullWidthAction : styles.action}
          />
        )}
        {canRetry && (
          <Button
            variant={count > 0 ? 'text' : 'primary'}
            label={t('common.retry')}
            isBusy={isRetrying}
            onPress={retryRead}
            style={styles.action}
          />
        )}
        <Button
          variant="text"
          label={t('backup.damage.dismiss')}
          isDisabled={isRestoring}
          onPress={dismissNotice}
          style={styles.action}
        />
      </View>
    </Notice>
  );
}

/** Reports unreadable and lost months, and offers Retry and the recovery snapshot. */
export function StorageNotice(): ReactNode {
  const damage = useStorageDamage();
  return damage && <DamageNotice damage={damage} />;
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  fullWidthAction: { width: '100%' },
  action: { flexGrow: 1, maxWidth: '100%' },
});
