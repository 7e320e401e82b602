import { clampValue } from '../utils/clampValue';

export const BASELINE_Y = 124;

/** The space above the tallest bar, for its value label. */
export const TOP_MARGIN = 20;
const EMPTY_BAR_HEIGHT = 3;
const MIN_BAR_HEIGHT = 5;
const MAX_BAR_WIDTH = 34;
const BAR_WIDTH_RATIO = 0.7;
/** The scale reaches at least this value, so that a single entry does not fill the chart. */
const MIN_SCALE_MAX = 3;
const MAX_TICK_COUNT = 4;
const TICK_GUTTER_PADDING = 6;
const TICK_DIGIT_WIDTH = 7;

export interface BarLayout {
  /** The width without the gutter of the tick labels. */
  plotWidth: number;
  /** The width of a bar with its margins. */
  slotWidth: number;
  barWidth: number;
  ticks: number[];
  getCenterX: (index: number) => number;
  /** Returns the top edge of a bar with `value`. */
  getY: (value: number) => number;
  /** Returns the index of the bar nearest to `x`. */
  getIndex: (x: number) => number;
}

/** Returns up to MAX_TICK_COUNT round integers, the last of which is at least `maxValue`. */
function computeTicks(maxValue: number): number[] {
  const minStep = Math.max(1, maxValue / MAX_TICK_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = Math.ceil(minStep / magnitude) * magnitude;
  const tickCount = Math.ceil(maxValue / step);
  return Array.from({ length: tickCount }, (_, index) => (index + 1) * step);
}

export function computeBarLayout(
  values: readonly number[],
  { width, hasTicks }: { width: number; hasTicks: boolean },
): BarLayout {
  const maxValue = Math.max(MIN_SCALE_MAX, ...values);
  const ticks = hasTicks ? computeTicks(maxValue) : [];
  const scaleMax = Math.max(maxValue, ...ticks);
  const gutterWidth = TICK_GUTTER_PADDING + String(scaleMax).length * TICK_DIGIT_WIDTH;
  const plotWidth = hasTicks ? width - gutterWidth : width;
  const slotWidth = plotWidth / values.length;
  return {
    plotWidth,
    slotWidth,
    barWidth: Math.min(MAX_BAR_WIDTH, slotWidth * BAR_WIDTH_RATIO),
    ticks,
    getCenterX: (index) => (index + 0.5) * slotWidth,
    getY(value) {
      const height = (value / scaleMax) * (BASELINE_Y - TOP_MARGIN);
      return BASELINE_Y - (value === 0 ? EMPTY_BAR_HEIGHT : Math.max(MIN_BAR_HEIGHT, height));
    },
    getIndex: (x) => clampValue(Math.floor(x / slotWidth), 0, values.length - 1),
  };
}
