import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../ui/Text';
import { SPACING } from '../ui/tokens';
import { MAX_LEVEL } from './heatmap';
import { useHeatmapFills } from './useHeatmapFills';

function formatLevel(level: number, levelStep: number, t: TFunction): string {
  const max = level * levelStep;
  const min = Math.max(0, max - levelStep + 1);
  if (level === MAX_LEVEL) {
    return t('insights.chart.numberAndAbove', { min });
  }
  return min === max ? String(min) : t('insights.chart.numberSpan', { min, max });
}

export function HeatmapLegend({ levelStep }: { levelStep: number }): ReactNode {
  const { t } = useTranslation();
  const fills = useHeatmapFills();
  return (
    <View aria-hidden style={styles.legend}>
      <Text variant="micro" color="secondaryText" style={styles.title}>
        {t('insights.heatmap.legend')}
      </Text>
      {fills.map(({ fill, fillOpacity }, level) => (
        <View key={level} style={styles.item}>
          <View style={[styles.swatch, { backgroundColor: fill, opacity: fillOpacity }]} />
          <Text variant="micro" color="secondaryText">
            {formatLevel(level, levelStep, t)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  title: { flexGrow: 1 },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: 12, height: 12, borderRadius: 3.5 },
});
