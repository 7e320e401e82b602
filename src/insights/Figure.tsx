import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findLargestGroups, type Breakdown } from '../statistics/breakdown';
import { formatShare } from '../statistics/figureLabels';
import { Text } from '../ui/Text';

/** Large type needs less enlargement than body text. */
export const FIGURE_MAX_FONT_SCALE = 1.4;

/** A card's headline value with its caption. */
export function Figure({ value, caption }: { value: string; caption: string }): ReactNode {
  return (
    <View accessible style={styles.figure}>
      <Text variant="figure" maxFontSizeMultiplier={FIGURE_MAX_FONT_SCALE}>
        {value}
      </Text>
      <Text variant="caption" color="secondaryText">
        {caption}
      </Text>
    </View>
  );
}

interface ModeFigureProps<Key> {
  breakdown: Breakdown<Key>;
  formatKey: (key: Key) => string;
}

/** The most common value of a breakdown. It renders nothing when no value is recorded. */
export function ModeFigure<Key>({ breakdown, formatKey }: ModeFigureProps<Key>): ReactNode {
  const { t } = useTranslation();
  const [largestGroup, tiedGroup] = findLargestGroups(breakdown.groups);
  if (largestGroup === undefined) {
    return null;
  }
  const share = formatShare(largestGroup.entries.length, breakdown.recordedCount, t);
  return (
    <Figure
      value={formatKey(largestGroup.key)}
      caption={t(tiedGroup ? 'insights.jointMostCommon' : 'insights.mostCommon', { share })}
    />
  );
}

/** States how many entries a breakdown leaves out. It renders nothing when `count` is 0. */
export function UnrecordedCount({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  return (
    count > 0 && (
      <Text variant="caption" color="secondaryText">
        {t('insights.unrecorded', { count })}
      </Text>
    )
  );
}

const styles = StyleSheet.create({
  figure: { flexShrink: 1 },
});
