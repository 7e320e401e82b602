import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { getRowLabel, RowContent, type RowContentProps } from './RowContent';
import { createThemedStyles } from './theme';
import { RADII } from './tokens';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;
const THUMB_TRANSITION_MS = 150;

interface SwitchRowProps extends Omit<RowContentProps, 'trailing'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row that acts as one switch across its whole width. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const thumbMotion = {
    transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }],
    transitionProperty: 'transform' as const,
    transitionDuration: useReducedMotion() ? 0 : THUMB_TRANSITION_MS,
  };
  return (
    <Touchable
      role="switch"
      aria-label={getRowLabel(content)}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <RowContent
        {...content}
        trailing={
          <View style={[styles.track, isOn && styles.activeTrack]}>
            <Animated.View style={[styles.thumb, thumbMotion]} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: 48,
    padding: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.controlOutline,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: RADII.pill, backgroundColor: colors.card },
}));
