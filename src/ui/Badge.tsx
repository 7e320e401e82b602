import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { useThemeColors } from './theme';
import { SPACING, type ColorName } from './tokens';

export type BadgeTone = 'neutral' | 'green' | 'amber';

const COLORS_BY_TONE: Record<BadgeTone, { background: ColorName; text: ColorName }> = {
  neutral: { background: 'track', text: 'secondaryText' },
  green: { background: 'greenBadge', text: 'onGreenBadge' },
  amber: { background: 'amberBadge', text: 'onAmberBadge' },
};

export interface BadgeProps {
  label: string;
  tone?: BadgeTone;
}

export function Badge({ label, tone = 'neutral' }: BadgeProps): ReactNode {
  const colors = useThemeColors();
  const { background, text } = COLORS_BY_TONE[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Text variant="small" color={text}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: SPACING.sm, paddingVertical: 3, borderRadius: 11 },
});
