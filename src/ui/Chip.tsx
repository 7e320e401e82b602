import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { MIN_TOUCH_SIZE, RADII, SPACING } from './tokens';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  /** A picture before the label. Without one, a selected chip shows a check mark. */
  leading?: ReactNode;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected,
  leading,
  accessibilityLabel = label,
}: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      {leading ?? (isSelected && <Icon icon={Check} color="onPrimary" size={16} />)}
      <Text variant="control" color={isSelected ? 'onPrimary' : 'text'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Lays chips out in wrapping rows. */
export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    flexShrink: 1,
  },
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.track,
  },
  selectedChip: { backgroundColor: colors.primary },
  label: { flexShrink: 1, minWidth: 0 },
}));
