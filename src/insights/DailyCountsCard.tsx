import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { getDayRange, listDayStarts, type TimeRange } from '../entries/days';
import { formatAverage } from '../statistics/figureLabels';
import {
  computeFrequency,
  listTrackedDays,
  selectDaysInRange,
  splitRangeByMonth,
} from '../statistics/frequency';
import { useTextContext } from '../statistics/useTextContext';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { CHART_COLORS, SPACING } from '../ui/tokens';
import { BarChart, type Bar } from './BarChart';
import { AverageLine } from './BarPlot';
import { Figure } from './Figure';
import type { Period } from './period';

const LEGEND_LINE_WIDTH = 24;

/** Every `labelStep`-th bar, counted from `labelOffset`, has an axis label. */
const AXES = {
  week: { grouping: 'day', formatterName: 'formatWeekday', labelStep: 1, labelOffset: 0 },
  month: { grouping: 'day', formatterName: 'formatMonthDay', labelStep: 9, labelOffset: 2 },
  year: { grouping: 'month', formatterName: 'formatMonth', labelStep: 2, labelOffset: 0 },
} as const;

function splitRangeByDay(range: TimeRange): TimeRange[] {
  return listDayStarts(range).map(getDayRange);
}

/** One bar per day, or for a year one per month with its daily average. */
export function DailyCountsCard({
  period: { name, range, sortedLog },
}: {
  period: Period;
}): ReactNode {
  const context = useTextContext();
  const { t, formatters } = context;
  const { grouping, formatterName, labelStep, labelOffset } = AXES[name];
  const days = listTrackedDays(sortedLog, range);
  const { averagePerDay, maxPerDay } = computeFrequency(days);
  const minPerDay = Math.min(...days.map((day) => day.entries.length));
  const barRanges = grouping === 'month' ? splitRangeByMonth(range) : splitRangeByDay(range);
  const bars = barRanges.map((barRange, index): Bar => ({
    query: { ...barRange, grouping, groupIndex: 0 },
    value: computeFrequency(selectDaysInRange(days, barRange)).averagePerDay ?? 0,
    color: CHART_COLORS.peach,
    axisLabel:
      index % labelStep === labelOffset ? formatters[formatterName](barRange.start) : undefined,
  }));
  const title = t('insights.dailyCounts.title');

  return (
    <Card label={title}>
      {minPerDay === maxPerDay ? (
        <Figure
          value={formatters.formatNumber(maxPerDay)}
          caption={t('insights.dailyCounts.constant')}
        />
      ) : (
        <Figure
          value={t('insights.chart.numberSpan', { min: minPerDay, max: maxPerDay })}
          caption={t('insights.dailyCounts.spread')}
        />
      )}
      {/* The key clears the selection, whose index means another day in each period. */}
      <BarChart key={name} title={title} bars={bars} average={averagePerDay}>
        <View style={styles.legend}>
          <View style={styles.legendItem}>
            <Svg width={LEGEND_LINE_WIDTH} height={2}>
              <AverageLine width={LEGEND_LINE_WIDTH} y={1} />
            </Svg>
            <Text variant="micro" color="secondaryText">
              {t('insights.dailyCounts.average', {
                value: formatAverage(averagePerDay, context),
              })}
            </Text>
          </View>
          {grouping === 'month' && (
            <Text variant="micro" color="secondaryText">
              {t('insights.dailyCounts.monthlyBars')}
            </Text>
          )}
        </View>
      </BarChart>
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingTop: SPACING.sm,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
