import { Fragment, memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../clock/useClock';
import { getDayRange, type TimeRange } from '../entries/days';
import type { Entry } from '../entries/entry';
import { useFirstWeekday } from '../i18n/useFirstWeekday';
import { formatDateRange, formatShare, type TextContext } from '../statistics/figureLabels';
import { computeFrequency, selectDaysInRange, type DayGroup } from '../statistics/frequency';
import { useTextContext } from '../statistics/useTextContext';
import { Card } from '../ui/Card';
import { SPACING } from '../ui/tokens';
import { ChartSurface } from './ChartSurface';
import { Figure } from './Figure';
import { buildHeatmap } from './heatmap';
import { findCellAt, HeatmapGrid, WEEKDAY_GUTTER_WIDTH } from './HeatmapGrid';
import { HeatmapLegend } from './HeatmapLegend';
import { SelectionPanel } from './SelectionPanel';
import { useMeasuredWidth } from './useMeasuredWidth';
import { useSelection } from './useSelection';

/** A year's 53 weeks take three sections, or two from WIDE_CHART_MIN_WIDTH. */
const COLUMN_COUNTS = { narrow: 18, wide: 27 };
const WIDE_CHART_MIN_WIDTH = 400;

function describeRange(days: readonly DayGroup[], range: TimeRange, context: TextContext): string {
  const { t } = context;
  const period = formatDateRange(range, context);
  const frequency = computeFrequency(selectDaysInRange(days, range));
  const { entryCount, activeDayCount, trackedDayCount } = frequency;
  if (trackedDayCount === 0) {
    return t('insights.heatmap.beforeLog', { period });
  }
  const dayShare = t('insights.dayShare', { part: activeDayCount, count: trackedDayCount });
  return t('insights.heatmap.values', { period, count: entryCount, days: dayShare });
}

function describeDay({ key, entries }: DayGroup, { t, formatters }: TextContext): string {
  return t('insights.periodEntries', {
    period: formatters.formatFullDate(key),
    count: entries.length,
  });
}

/** The last year by day, whichever period is selected. */
export const HeatmapCard = memo(function HeatmapCard({
  sortedLog,
}: {
  sortedLog: readonly Entry[];
}): ReactNode {
  const context = useTextContext();
  const { t } = context;
  const now = useToday();
  const firstWeekday = useFirstWeekday();
  const [width, onLayout] = useMeasuredWidth();
  const columnCount = width >= WIDE_CHART_MIN_WIDTH ? COLUMN_COUNTS.wide : COLUMN_COUNTS.narrow;
  const cellSize = (width - WEEKDAY_GUTTER_WIDTH) / columnCount;
  const { days, levelStep, sections } = useMemo(
    () => buildHeatmap(sortedLog, { now, firstWeekday, columnCount }),
    [sortedLog, now, firstWeekday, columnCount],
  );
  const selection = useSelection(days.length);
  const selectedDay = selection.index === null ? undefined : days[selection.index];
  const title = t('insights.heatmap.title');

  return (
    <Card label={title}>
      <Figure
        value={formatShare(computeFrequency(days).activeDayCount, days.length, t)}
        caption={t('insights.totals.activeDays')}
      />
      <View onLayout={onLayout} style={styles.sections}>
        {sections.map((section) => {
          const selectedCell = section.cells.find((cell) => cell.dayIndex === selection.index);
          const values = describeRange(days, section.range, context);
          return (
            <Fragment key={section.range.start}>
              <ChartSurface
                summary={t('insights.chart.summary', { title, values })}
                selectedText={selectedDay && describeDay(selectedDay, context)}
                onTap={(x, y) =>
                  selection.toggleIndex(findCellAt(section, cellSize, { x, y })?.dayIndex ?? -1)
                }
                onMove={selection.moveIndex}
              >
                {cellSize > 0 && (
                  <HeatmapGrid
                    section={section}
                    columnCount={columnCount}
                    cellSize={cellSize}
                    selectedCell={selectedCell}
                  />
                )}
              </ChartSurface>
              {selectedCell && selectedDay && (
                <SelectionPanel
                  query={{ ...getDayRange(selectedDay.key), grouping: 'day', groupIndex: 0 }}
                  selection={selection}
                />
              )}
            </Fragment>
          );
        })}
      </View>
      <HeatmapLegend levelStep={levelStep} />
    </Card>
  );
});

const styles = StyleSheet.create({
  sections: { gap: SPACING.sm },
});
