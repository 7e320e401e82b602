import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { MIN_TOUCH_SIZE, RADII, SPACING } from './tokens';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text
              variant="control"
              align="center"
              color={isSelected ? 'onInverseSurface' : 'secondaryText'}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.track,
  },
  segment: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.card,
  },
  selectedSegment: { backgroundColor: colors.inverseSurface },
}));
