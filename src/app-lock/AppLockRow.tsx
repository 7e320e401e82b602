import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services/useServices';
import { useSetting, useStores } from '../storage/useStores';
import { SwitchRow } from '../ui/SwitchRow';
import { usePresentToast } from '../ui/ToastProvider';
import { useAsyncAction } from '../ui/useAsyncAction';
import { useDeviceFlag } from '../utils/useDeviceFlag';
import { useAuthentication } from './useAuthentication';

export function AppLockRow(): ReactNode {
  const { t } = useTranslation();
  const { deviceLock } = useServices();
  const { settingsStore } = useStores();
  const appLockOn = useSetting('appLockOn');
  const authenticateUser = useAuthentication();
  const presentToast = usePresentToast();
  const [hasPasscode] = useDeviceFlag('hasPasscode', deviceLock.hasPasscode);

  const handleChange = useAsyncAction(async (isOn: boolean) => {
    const result = await authenticateUser(t(`appLock.prompts.${isOn ? 'turnOn' : 'turnOff'}`));
    if (result === 'authenticated' || (result === 'noPasscode' && !isOn)) {
      await settingsStore.updateSettings({ appLockOn: isOn });
    } else if (result !== 'cancelled') {
      presentToast({ message: t(`appLock.${result}`) });
    }
  });

  const settingStatus = t(appLockOn ? 'appLock.status.on' : 'appLock.status.off');
  return (
    <SwitchRow
      icon={Lock}
      title={t('appLock.title')}
      status={hasPasscode === false ? t('appLock.status.noPasscode') : settingStatus}
      hasError={appLockOn && hasPasscode === false}
      isOn={appLockOn}
      onChange={handleChange}
    />
  );
}
