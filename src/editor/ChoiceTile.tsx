import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createThemedStyles } from '../ui/theme';
import { RADII, SPACING } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';

interface ChoiceTileProps {
  /** A radio tile stacks its picture and label; a checkbox tile sets them side by side. */
  role: 'radio' | 'checkbox';
  label: string;
  accessibilityLabel?: string;
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
}

export function ChoiceTile({
  role,
  label,
  accessibilityLabel = label,
  isSelected,
  onPress,
  children,
}: ChoiceTileProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, styles[role], isSelected && styles.selectedTile]}
    >
      {children}
      <Text
        variant={role === 'radio' ? 'small' : 'control'}
        color={isSelected ? 'accentText' : 'text'}
        align={role === 'radio' ? 'center' : 'left'}
        style={styles.label}
      >
        {label}
      </Text>
      {isSelected && (
        <View style={styles.checkMark}>
          <Icon icon={Check} color="onPrimary" size={13} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    borderRadius: RADII.block,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.track,
  },
  radio: { gap: 2, paddingVertical: 7, paddingHorizontal: 1 },
  checkbox: {
    minWidth: '45%',
    maxWidth: '100%',
    flexDirection: 'row',
    gap: 6,
    paddingVertical: 5,
    paddingLeft: 6,
    paddingRight: SPACING.sm,
  },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.accentSurface },
  label: { flexShrink: 1 },
  checkMark: {
    position: 'absolute',
    top: -6,
    right: -6,
    padding: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
}));
