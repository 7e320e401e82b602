import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatAverage, formatShare } from '../statistics/figureLabels';
import {
  computeFrequency,
  countRangeDays,
  getPreviousRange,
  listTrackedDays,
  type Frequency,
} from '../statistics/frequency';
import { useTextContext } from '../statistics/useTextContext';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { SPACING } from '../ui/tokens';
import { FIGURE_MAX_FONT_SCALE } from './Figure';
import { FigureTile, FigureTileRow } from './FigureTile';
import type { Period } from './period';

/** The period's totals, each beside that of the previous period if the log reaches into it. */
export function TotalsCard({ period: { name, range, sortedLog } }: { period: Period }): ReactNode {
  const context = useTextContext();
  const { t, formatters } = context;
  const { formatNumber, formatDate } = formatters;
  const current = computeFrequency(listTrackedDays(sortedLog, range));
  const previous = computeFrequency(listTrackedDays(sortedLog, getPreviousRange(range)));
  const hasPrevious = previous.trackedDayCount > 0;
  const [firstEntry] = sortedLog;

  function renderTile(label: string, formatValue: (frequency: Frequency) => string): ReactNode {
    const caption = hasPrevious
      ? t('insights.totals.before', { value: formatValue(previous) })
      : undefined;
    return <FigureTile label={label} value={formatValue(current)} caption={caption} />;
  }

  return (
    <Card label={t(`insights.totals.title.${name}`)}>
      <View accessible style={styles.total}>
        <Text variant="hero" maxFontSizeMultiplier={FIGURE_MAX_FONT_SCALE} style={styles.hero}>
          {formatNumber(current.entryCount)}
        </Text>
        <View style={styles.totalTexts}>
          <Text variant="cardTitle">
            {t('insights.totals.entries', { count: current.entryCount })}
          </Text>
          {hasPrevious && (
            <Text variant="caption" color="secondaryText">
              {t(`insights.totals.previous.${name}`, { value: formatNumber(previous.entryCount) })}
            </Text>
          )}
        </View>
      </View>
      <FigureTileRow>
        {renderTile(t('insights.totals.averagePerDay'), ({ averagePerDay }) =>
          formatAverage(averagePerDay, context),
        )}
        {renderTile(t('insights.totals.activeDays'), ({ activeDayCount, trackedDayCount }) =>
          formatShare(activeDayCount, trackedDayCount, t),
        )}
      </FigureTileRow>
      {firstEntry && previous.trackedDayCount < countRangeDays(range) && (
        <Text variant="caption" color="secondaryText">
          {t('insights.logStart', { date: formatDate(firstEntry.startAt) })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  hero: { marginVertical: -SPACING.md },
  totalTexts: { flexShrink: 1 },
});
