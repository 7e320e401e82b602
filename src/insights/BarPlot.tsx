import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { useFormatters } from '../i18n/useFormatters';
import { useThemeColors } from '../ui/theme';
import { BASELINE_Y, TOP_MARGIN, type BarLayout } from './barLayout';
import { CHART_LABEL_HEIGHT, ChartLabel } from './ChartLabel';

const AXIS_GAP = 3;
const PLOT_HEIGHT = BASELINE_Y + AXIS_GAP + CHART_LABEL_HEIGHT;
const MAX_CORNER_RADIUS = 9;
const DIMMED_OPACITY = 0.32;
const SHADE_OPACITY = 0.6;
const TICK_LABEL_GAP = 6;

export interface PlotBar {
  value: number;
  color: string;
  axisLabel?: string;
}

/** Consecutive bars: `start` is included and `end` is excluded. */
export interface IndexRange {
  start: number;
  end: number;
}

interface BarPlotProps {
  bars: readonly PlotBar[];
  layout: BarLayout;
  selectedIndex: number | null;
  average: number | null;
  shadedRanges?: readonly IndexRange[];
}

export function AverageLine({ width, y }: { width: number; y: number }): ReactNode {
  const colors = useThemeColors();
  return (
    <Line
      x1={1}
      x2={width}
      y1={y}
      y2={y}
      stroke={colors.controlOutline}
      strokeWidth={1.5}
      strokeDasharray="4 5"
      strokeLinecap="round"
    />
  );
}

/** Draws the bars with a value above each, or with grid lines when the layout has ticks. */
export function BarPlot({
  bars,
  layout,
  selectedIndex,
  average,
  shadedRanges,
}: BarPlotProps): ReactNode {
  const colors = useThemeColors();
  const { formatNumber } = useFormatters();
  const { plotWidth, slotWidth, barWidth, ticks, getCenterX, getY } = layout;
  if (plotWidth <= 0) {
    return <View style={{ height: PLOT_HEIGHT }} />;
  }
  return (
    <View style={{ height: PLOT_HEIGHT }}>
      <Svg width={plotWidth} height={BASELINE_Y}>
        {shadedRanges?.map(({ start, end }) => (
          <Rect
            key={start}
            x={start * slotWidth}
            y={TOP_MARGIN}
            width={(end - start) * slotWidth}
            height={BASELINE_Y - TOP_MARGIN}
            fill={colors.accentSurface}
            fillOpacity={SHADE_OPACITY}
          />
        ))}
        {ticks.map((tick) => (
          <Line key={tick} x2={plotWidth} y1={getY(tick)} y2={getY(tick)} stroke={colors.divider} />
        ))}
        {bars.map(({ value, color }, index) => {
          const emptyColor = index === selectedIndex ? colors.controlOutline : colors.divider;
          const height = BASELINE_Y - getY(value);
          return (
            <Rect
              key={index}
              x={getCenterX(index) - barWidth / 2}
              y={getY(value)}
              width={barWidth}
              height={height}
              rx={Math.min(MAX_CORNER_RADIUS, barWidth / 2, height / 2)}
              fill={value === 0 ? emptyColor : color}
              fillOpacity={selectedIndex === null || index === selectedIndex ? 1 : DIMMED_OPACITY}
            />
          );
        })}
        {average !== null && <AverageLine width={plotWidth} y={getY(average)} />}
      </Svg>
      {ticks.map((tick) => (
        <ChartLabel
          key={tick}
          text={formatNumber(tick)}
          x={plotWidth + TICK_LABEL_GAP}
          y={getY(tick)}
          align="left"
        />
      ))}
      {bars.map(({ value, axisLabel }, index) => (
        <Fragment key={index}>
          {ticks.length === 0 && value > 0 && (
            <ChartLabel
              text={formatNumber(value)}
              x={getCenterX(index)}
              y={getY(value) - CHART_LABEL_HEIGHT / 2}
              color="text"
            />
          )}
          {axisLabel !== undefined && (
            <ChartLabel
              text={axisLabel}
              x={getCenterX(index)}
              y={PLOT_HEIGHT - CHART_LABEL_HEIGHT / 2}
            />
          )}
        </Fragment>
      ))}
    </View>
  );
}
