import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useThemeColors } from './theme';
import type { ColorName } from './tokens';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** A decorative interface icon. The enclosing control carries the label. */
export function Icon({ icon: Glyph, color = 'text', size = 20 }: IconProps): ReactNode {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={2} />
    </View>
  );
}
