import type { ReactNode } from 'react';
import { formatShare, type TextContext } from '../statistics/figureLabels';
import { useTextContext } from '../statistics/useTextContext';
import { computeBarLayout } from './barLayout';
import { BarPlot, type IndexRange, type PlotBar } from './BarPlot';
import { ChartSurface } from './ChartSurface';
import { formatQueryTitle, type EntryQuery } from './entryQuery';
import { SelectionPanel } from './SelectionPanel';
import { useMeasuredWidth } from './useMeasuredWidth';
import { useSelection } from './useSelection';

/** With more bars than this, grid lines replace the value labels. */
const MAX_LABELED_BAR_COUNT = 7;

export interface Bar extends PlotBar {
  query: EntryQuery;
}

interface BarChartProps {
  /** The chart's name for screen readers. */
  title: string;
  bars: readonly Bar[];
  /** The denominator with which the selected bar's value is stated as a share. */
  total?: number;
  /** The value at which to draw a dashed line. */
  average?: number | null;
  /** The bars that get a tinted background. */
  shadedRanges?: readonly IndexRange[];
  /** Decorative content below the axis, such as a legend. */
  children?: ReactNode;
}

function describeBar({ query, value }: Bar, context: TextContext): string {
  return context.t('entry.detail', {
    field: formatQueryTitle(query, context),
    value: context.formatters.formatNumber(value),
  });
}

/** A tap selects a bar, dims the others and lists the bar's entries below the chart. */
export function BarChart({
  title,
  bars,
  total,
  average = null,
  shadedRanges,
  children,
}: BarChartProps): ReactNode {
  const context = useTextContext();
  const { t } = context;
  const [width, onLayout] = useMeasuredWidth();
  const selection = useSelection(bars.length);
  const selectedBar = selection.index === null ? undefined : bars[selection.index];
  const layout = computeBarLayout(
    bars.map((bar) => bar.value),
    { width, hasTicks: average !== null || bars.length > MAX_LABELED_BAR_COUNT },
  );
  const values = bars
    .filter((bar) => bar.value > 0)
    .map((bar) => describeBar(bar, context))
    .join('; ');

  return (
    <>
      <ChartSurface
        summary={t('insights.chart.summary', { title, values })}
        selectedText={selectedBar && describeBar(selectedBar, context)}
        onTap={(x) => selection.toggleIndex(layout.getIndex(x))}
        onMove={selection.moveIndex}
        onLayout={onLayout}
      >
        <BarPlot
          bars={bars}
          layout={layout}
          selectedIndex={selection.index}
          average={average}
          shadedRanges={shadedRanges}
        />
        {children}
      </ChartSurface>
      {selectedBar && (
        <SelectionPanel
          query={selectedBar.query}
          selection={selection}
          caption={total === undefined ? undefined : formatShare(selectedBar.value, total, t)}
        />
      )}
    </>
  );
}
