import Vibrate from 'lucide-react-native/icons/vibrate';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetting, useStores } from '../storage/useStores';
import { SwitchRow } from '../ui/SwitchRow';
import { useAsyncAction } from '../ui/useAsyncAction';

export function MotionRow(): ReactNode {
  const { t } = useTranslation();
  const { settingsStore } = useStores();
  const isOn = useSetting('motionOn');
  const handleChange = useAsyncAction((motionOn: boolean) =>
    settingsStore.updateSettings({ motionOn }),
  );
  return (
    <SwitchRow
      icon={Vibrate}
      title={t('home.motion.title')}
      status={t(isOn ? 'home.motion.on' : 'home.motion.off')}
      isOn={isOn}
      onChange={handleChange}
    />
  );
}
