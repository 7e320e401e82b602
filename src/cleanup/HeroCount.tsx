import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../i18n/useFormatters';
import { Text } from '../ui/Text';
import { SPACING } from '../ui/tokens';
import { useAnnouncement } from '../ui/useAnnouncement';

export function HeroCount({ count, caption }: { count: number; caption: string }): ReactNode {
  const { formatNumber } = useFormatters();
  useAnnouncement(`${formatNumber(count)} ${caption}`);
  return (
    <View accessible role="summary" style={styles.row}>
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
