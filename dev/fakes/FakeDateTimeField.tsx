import { lightFormat } from 'date-fns/lightFormat';
import type { ReactNode } from 'react';
import { TextInput } from 'react-native';
import type { DateTimeFieldProps } from '../../src/services/DateTimeField';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function formatFieldText({ mode, value }: DateTimeFieldProps): string {
  return lightFormat(value, PATTERNS[mode]);
}

/** Calls onChange with zero seconds, as Android's dialogs do. Incomplete text is ignored. */
export function submitFieldText({ mode, value, onChange }: DateTimeFieldProps, text: string): void {
  const timestamp = Date.parse(
    mode === 'date' ? `${text}T12:00` : `${lightFormat(value, PATTERNS.date)}T${text}`,
  );
  if (!Number.isNaN(timestamp)) {
    onChange(timestamp);
  }
}

/** A picker for tests: a text input that takes yyyy-MM-dd or HH:mm. */
export function FakeDateTimeField(props: DateTimeFieldProps): ReactNode {
  return (
    <TextInput
      aria-label={props.label}
      value={formatFieldText(props)}
      onChangeText={(text) => submitFieldText(props, text)}
    />
  );
}
