import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { createThemedStyles, useThemeColors } from './theme';
import { RADII, SPACING, type ColorName } from './tokens';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'danger',
  text: 'accentText',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useThemeColors();
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy && <ActivityIndicator color={colors[labelColor]} />}
      {!isBusy && icon && <Icon icon={icon} color={labelColor} />}
      <Text variant="cardTitle" color={labelColor} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.track, borderWidth: 1, borderColor: colors.divider },
  danger: { borderWidth: 1.5, borderColor: colors.danger },
  text: { backgroundColor: 'transparent' },
}));
