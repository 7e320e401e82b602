import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../i18n/useFormatters';
import { Text } from '../ui/Text';
import { SPACING } from '../ui/tokens';

export function HeroCount({ count, caption }: { count: number; caption: string }): ReactNode {
  const { formatNumber } = useFormatters();
  return (
    <View accessible role="summary" aria-live="polite" style={styles.row}>
      <Text variant="hero" maxFontSizeMultiplier={1.2}>
        {formatNumber(count)}
      </Text>
      <Text variant="cardTitle" style={styles.caption}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  caption: { flexShrink: 1 },
});
