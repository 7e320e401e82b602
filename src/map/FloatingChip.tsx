import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createThemedStyles } from '../ui/theme';
import { MIN_TOUCH_SIZE, RADII } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';

interface FloatingChipProps {
  role: 'button' | 'radio';
  label: string;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  icon?: LucideIcon;
  isSelected?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Unlike Chip, it has an outline and a shadow that separate it from map tiles. */
export function FloatingChip({
  label,
  accessibilityLabel = label,
  icon,
  isSelected,
  style,
  ...props
}: FloatingChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selectedChip, style]}
    >
      {icon && <Icon icon={icon} color="accentText" size={17} />}
      <Text variant="control" color={isSelected ? 'onPrimary' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 7,
    paddingHorizontal: 15,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
