import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { isNightHour, NIGHT_END_HOUR, NIGHT_START_HOUR } from '../entries/timeOfDay';
import { computeHourBreakdown, countNightEntries } from '../statistics/detailBreakdowns';
import { formatHourRange, formatNightHours, formatShare } from '../statistics/figureLabels';
import { useTextContext } from '../statistics/useTextContext';
import { Card } from '../ui/Card';
import { CHART_COLORS } from '../ui/tokens';
import { HOUR_MS, HOURS_PER_DAY } from '../utils/timeUnits';
import { BarChart, type Bar } from './BarChart';
import { ModeFigure } from './Figure';
import { FigureRow } from './FigureRow';
import type { Period } from './period';

const LABELED_HOURS = [3, 9, 15, 21];
const NIGHT_RANGES = [
  { start: 0, end: NIGHT_END_HOUR },
  { start: NIGHT_START_HOUR, end: HOURS_PER_DAY },
];

export function TimeOfDayCard({ period: { range, entries } }: { period: Period }): ReactNode {
  const context = useTextContext();
  const { t, formatters } = context;
  const breakdown = computeHourBreakdown(entries);
  const bars = breakdown.groups.map(({ key: hour, entries: hourEntries }): Bar => ({
    query: { ...range, grouping: 'hour', groupIndex: hour },
    value: hourEntries.length,
    color: isNightHour(hour) ? CHART_COLORS.terracotta : CHART_COLORS.peach,
    axisLabel: LABELED_HOURS.includes(hour)
      ? formatters.formatWallClockHour(hour * HOUR_MS)
      : undefined,
  }));
  const title = t('insights.timeOfDay.title');
  return (
    <Card label={title}>
      <ModeFigure
        breakdown={breakdown}
        formatKey={(hour) => formatHourRange(hour, hour + 1, context)}
      />
      <BarChart title={title} bars={bars} total={entries.length} shadedRanges={NIGHT_RANGES} />
      <FigureRow
        icon={Moon}
        label={t('insights.timeOfDay.night')}
        caption={formatNightHours(context)}
        value={formatShare(countNightEntries(breakdown), entries.length, t)}
      />
    </Card>
  );
}
