import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  role: Role;
  'aria-label': string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it requires a role and a label, and shows that it is pressed. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressed && !isMotionReduced && styles.scaled,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.85 },
  scaled: { transform: [{ scale: 0.97 }] },
  disabled: { opacity: 0.45 },
});
