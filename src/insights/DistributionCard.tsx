import Hourglass from 'lucide-react-native/icons/hourglass';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { openEntryEditor } from '../entry-list/editorRoutes';
import { formatDuration } from '../i18n/formatDuration';
import {
  computeDurationDistribution,
  computeIntervalDistribution,
} from '../statistics/distributions';
import { formatMaxIntervalDates } from '../statistics/figureLabels';
import { useTextContext } from '../statistics/useTextContext';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { CHART_COLORS } from '../ui/tokens';
import { BarChart, type Bar } from './BarChart';
import { Figure } from './Figure';
import { FigureRow } from './FigureRow';
import type { Period } from './period';

const MEASURES = {
  duration: {
    computeDistribution: computeDurationDistribution,
    icon: Timer,
    color: CHART_COLORS.lightSage,
  },
  interval: {
    computeDistribution: computeIntervalDistribution,
    icon: Hourglass,
    color: CHART_COLORS.peach,
  },
};

interface DistributionCardProps {
  measure: keyof typeof MEASURES;
  period: Period;
}

/** The median, histogram and maximum of the durations or of the intervals. */
export function DistributionCard({ measure, period }: DistributionCardProps): ReactNode {
  const { t, formatters } = useTextContext();
  const { computeDistribution, icon, color } = MEASURES[measure];
  const { groups, recordedCount, summary } = computeDistribution(period.entries);
  const title = t(`insights.${measure}.title`);
  if (summary === null) {
    return (
      <Card label={title}>
        <Text color="secondaryText">{t(`insights.${measure}.empty`)}</Text>
      </Card>
    );
  }
  const bars = groups.map(({ key: { min, max }, entries }, groupIndex): Bar => ({
    query: { ...period.range, grouping: measure, groupIndex },
    value: entries.length,
    color,
    axisLabel:
      max === Infinity
        ? t('insights.chart.numberAndAbove', { min })
        : t('insights.chart.numberSpan', { min, max }),
  }));
  return (
    <Card label={title}>
      <Figure
        value={formatDuration(summary.medianSec, t)}
        caption={t(`insights.${measure}.median`, { count: recordedCount })}
      />
      <BarChart title={title} bars={bars} total={recordedCount}>
        <Text variant="micro" color="secondaryText" align="center">
          {t(`insights.${measure}.axis`)}
        </Text>
      </BarChart>
      <FigureRow
        icon={icon}
        label={t(`insights.${measure}.max`)}
        caption={
          measure === 'interval'
            ? formatMaxIntervalDates(summary, formatters.formatMonthDay, t)
            : formatters.formatDate(summary.maxEntry.startAt)
        }
        value={formatDuration(summary.maxSec, t)}
        onPress={() => openEntryEditor(summary.maxEntry.id)}
      />
    </Card>
  );
}
