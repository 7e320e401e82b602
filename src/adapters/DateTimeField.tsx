import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useCalendars } from 'expo-localization';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useFormatters } from '../i18n/useFormatters';
import type { DateTimeFieldProps } from '../services/DateTimeField';
import { Chip } from '../ui/Chip';
import { useThemeColors } from '../ui/theme';
import { MIN_TOUCH_SIZE } from '../ui/tokens';

/** A chip that shows the field's formatted value. */
export function DateTimeChip({
  mode,
  label,
  value,
  onPress,
}: DateTimeFieldProps & { onPress: () => void }): ReactNode {
  const { formatDate, formatTime } = useFormatters();
  const text = mode === 'date' ? formatDate(value) : formatTime(value);
  return <Chip label={text} accessibilityLabel={`${label}, ${text}`} onPress={onPress} />;
}

function AndroidDateTimeField(props: DateTimeFieldProps): ReactNode {
  const [{ uses24hourClock }] = useCalendars();

  function openDialog(): void {
    DateTimePickerAndroid.open({
      mode: props.mode,
      value: new Date(props.value),
      is24Hour: uses24hourClock ?? undefined,
      onValueChange: (_event, date) => props.onChange(date.getTime()),
    });
  }

  return <DateTimeChip {...props} onPress={openDialog} />;
}

function IosDateTimeField({ mode, label, value, onChange }: DateTimeFieldProps): ReactNode {
  const colors = useThemeColors();
  return (
    <DateTimePicker
      mode={mode}
      display="compact"
      accessibilityLabel={label}
      accentColor={colors.primary}
      value={new Date(value)}
      onValueChange={(_event, date) => onChange(date.getTime())}
      style={{ minHeight: MIN_TOUCH_SIZE }}
    />
  );
}

export const DateTimeField = Platform.OS === 'android' ? AndroidDateTimeField : IosDateTimeField;
