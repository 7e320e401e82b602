import { openSettings } from 'expo-linking';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services/useServices';
import { useSetting, useStores } from '../storage/useStores';
import { ListRow } from '../ui/ListRow';
import { SwitchRow } from '../ui/SwitchRow';
import { useAsyncAction } from '../ui/useAsyncAction';
import { useReconciliation } from '../utils/useReconciliation';

/** The location switch, which is the only control that requests the permission. */
export function LocationRow(): ReactNode {
  const { t } = useTranslation();
  const { locationService } = useServices();
  const { settingsStore } = useStores();
  const isOn = useSetting('locationOn');
  const [isDenied, setIsDenied] = useState(false);

  // The permission can be revoked in the system settings, and a one-time grant expires.
  const checkPermission = useCallback(async () => {
    if (isOn) {
      setIsDenied(!(await locationService.hasPermission()));
    }
  }, [isOn, locationService]);
  useReconciliation('the location permission', checkPermission);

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
        status={t(`location.status.${switchState}`)}
        isOn={isOn}
        onChange={handleChange}
      />
      {isDenied && (
        <ListRow
          icon={MapPinOff}
          title={t('common.openSystemSettings')}
          status={t(`location.deniedStatus.${switchState}`)}
          hasError
          onPress={openSystemSettings}
        />
      )}
    </>
  );
}
