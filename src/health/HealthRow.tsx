import Heart from 'lucide-react-native/icons/heart';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../services/useServices';
import { useSetting, useStores } from '../storage/useStores';
import { Notice } from '../ui/Notice';
import { RowContent } from '../ui/RowContent';
import { SwitchRow } from '../ui/SwitchRow';
import { SPACING } from '../ui/tokens';
import { useAsyncAction } from '../ui/useAsyncAction';
import { useOnForeground } from '../utils/useOnForeground';

export function HealthRow(): ReactNode {
  const { t } = useTranslation();
  const { healthStore } = useServices();
  const { settingsStore } = useStores();
  const isHealthOn = useSetting('healthOn');
  const [access, setAccess] = useState(() => healthStore.getAccess());

  useOnForeground(() => setAccess(healthStore.getAccess()));

  // After a denial the setting stays on, so writing starts once access is given in the Health app.
  const handleChange = useAsyncAction(async (healthOn: boolean) => {
    if (healthOn) {
      setAccess(await healthStore.requestAccess());
    }
    await settingsStore.updateSettings({ healthOn });
  });

  if (access === 'unavailable') {
    return (
      <RowContent
        icon={Heart}
        title={t('health.unavailable.title')}
        status={t('health.unavailable.message')}
      />
    );
  }
  return (
    <>
      <SwitchRow
        icon={Heart}
        title={t('health.title')}
        status={t('health.description')}
        isOn={isHealthOn && access !== 'undetermined'}
        onChange={handleChange}
      />
      {isHealthOn && access === 'denied' && (
        <View style={styles.notice}>
          <Notice title={t('health.denied.title')} message={t('health.denied.message')} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingBottom: SPACING.md },
});
