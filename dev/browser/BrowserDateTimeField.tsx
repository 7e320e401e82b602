import { useRef, type CSSProperties, type ReactNode } from 'react';
import { View } from 'react-native';
import { DateTimeChip } from '../../src/adapters/DateTimeField';
import type { DateTimeFieldProps } from '../../src/services/DateTimeField';
import { formatFieldText, submitFieldText } from '../fakes/FakeDateTimeField';

const INPUT_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  opacity: 0,
  pointerEvents: 'none',
};

/** Opens the browser's own date or time picker. */
export function BrowserDateTimeField(props: DateTimeFieldProps): ReactNode {
  const input = useRef<HTMLInputElement>(null);
  return (
    <View>
      <DateTimeChip {...props} onPress={() => input.current?.showPicker()} />
      <input
        ref={input}
        type={props.mode}
        aria-label={props.label}
        tabIndex={-1}
        value={formatFieldText(props)}
        onChange={(event) => submitFieldText(props, event.target.value)}
        style={INPUT_STYLE}
      />
    </View>
  );
}
