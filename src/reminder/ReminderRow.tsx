import { openSettings } from 'expo-linking';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services/useServices';
import { useSetting, useStores } from '../storage/useStores';
import { ListRow } from '../ui/ListRow';
import { RowContent } from '../ui/RowContent';
import { SwitchRow } from '../ui/SwitchRow';
import { useAsyncAction } from '../ui/useAsyncAction';
import { useDeviceFlag } from '../utils/useDeviceFlag';
import { buildReminderChannel } from './buildReminderChannel';
import { getMinuteOfDay, setMinuteOfDay } from './reminderTimes';

/** A day without a clock change, on which the picker can show every time of day. */
const PICKER_DAY = Date.UTC(2026, 0, 15);

function ReminderTimeRow(): ReactNode {
  const { t } = useTranslation();
  const { DateTimeField } = useServices();
  const { settingsStore } = useStores();
  const minuteOfDay = useSetting('reminderMinuteOfDay');
  const handleChange = useAsyncAction((timestamp: number) =>
    settingsStore.updateSettings({ reminderMinuteOfDay: getMinuteOfDay(timestamp) }),
  );
  return (
    <RowContent
      icon={Clock}
      title={t('reminder.time')}
      trailing={
        <DateTimeField
          mode="time"
          label={t('reminder.timeLabel')}
          value={setMinuteOfDay(PICKER_DAY, minuteOfDay)}
          onChange={handleChange}
        />
      }
    />
  );
}

function PermissionRow({ onRequest }: { onRequest: () => Promise<boolean> }): ReactNode {
  const { t } = useTranslation();
  // iOS lists the permission in its settings only after a request, which a restored app never made.
  const handlePress = useAsyncAction(async () => {
    if (!(await onRequest())) {
      await openSettings();
    }
  });
  return (
    <ListRow
      icon={BellOff}
      title={t('common.openSystemSettings')}
      status={t('reminder.permissionDenied')}
      hasError
      onPress={handlePress}
    />
  );
}

/** After a denial the setting stays on, so the reminder starts once the permission is granted. */
export function ReminderRow(): ReactNode {
  const { t } = useTranslation();
  const { notificationScheduler } = useServices();
  const { settingsStore } = useStores();
  const reminderOn = useSetting('reminderOn');
  const [hasPermission, setHasPermission] = useDeviceFlag(
    'the notification permission',
    notificationScheduler.hasPermission,
  );

  async function requestPermission(): Promise<boolean> {
    const isGranted = await notificationScheduler.requestPermission(buildReminderChannel(t));
    setHasPermission(isGranted);
    return isGranted;
  }

  const handleChange = useAsyncAction(async (isOn: boolean) => {
    if (isOn) {
      await requestPermission();
    }
    await settingsStore.updateSettings({ reminderOn: isOn });
  });

  return (
    <>
      <SwitchRow
        icon={Bell}
        title={t('reminder.title')}
        status={t('reminder.status')}
        isOn={reminderOn}
        onChange={handleChange}
      />
      {reminderOn && hasPermission === false && <PermissionRow onRequest={requestPermission} />}
      {reminderOn && hasPermission !== false && <ReminderTimeRow />}
    </>
  );
}
