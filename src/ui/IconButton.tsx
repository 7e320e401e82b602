import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { createThemedStyles } from './theme';
import { MIN_TOUCH_SIZE, RADII, type ColorName } from './tokens';
import { Touchable } from './Touchable';

const ICON_SIZE_RATIO = 0.45;

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  size = MIN_TOUCH_SIZE,
  isDisabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { width: size, height: size }]}
    >
      <Icon icon={icon} color={color} size={Math.round(size * ICON_SIZE_RATIO)} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
}));
