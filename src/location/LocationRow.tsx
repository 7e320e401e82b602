import { openSettings } from 'expo-linking';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../services/useServices';
import { useSetting, useStores } from '../storage/useStores';
import { Button } from '../ui/Button';
import { SwitchRow } from '../ui/SwitchRow';
import { SPACING } from '../ui/tokens';
import { useAsyncAction } from '../ui/useAsyncAction';
import { logError } from '../utils/logError';
import { useOnForeground } from '../utils/useOnForeground';

/** The location switch, which is the only control that requests the permission. */
export function LocationRow(): ReactNode {
  const { t } = useTranslation();
  const { locationService } = useServices();
  const { settingsStore } = useStores();
  const isOn = useSetting('locationOn');
  const [isDenied, setIsDenied] = useState(false);

  // The permission can be revoked in the system settings, and a one-time grant expires.
  const checkPermission = useCallback(() => {
    if (isOn) {
      locationService.hasPermission().then(
        (isGranted) => setIsDenied(!isGranted),
        (error) => logError('Reading the location permission failed', error),
      );
    }
  }, [isOn, locationService]);
  useEffect(checkPermission, [checkPermission]);
  useOnForeground(checkPermission);

  const handleChange = useAsyncAction(async (shouldTurnOn: boolean) => {
    const locationOn = shouldTurnOn && (await locationService.requestPermission());
    setIsDenied(shouldTurnOn && !locationOn);
    await settingsStore.updateSettings({ locationOn });
  });
  const openSystemSettings = useAsyncAction(openSettings);
  const switchState = isOn ? 'on' : 'off';

  return (
    <>
      <SwitchRow
        icon={MapPin}
        title={t('location.title')}
        status={t(`location.${isDenied ? 'deniedStatus' : 'status'}.${switchState}`)}
        hasError={isDenied}
        isOn={isOn}
        onChange={handleChange}
      />
      {isDenied && (
        <Button
          variant="secondary"
          label={t('common.openSystemSettings')}
          onPress={openSystemSettings}
          style={styles.settingsButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  settingsButton: { marginBottom: SPACING.md },
});
