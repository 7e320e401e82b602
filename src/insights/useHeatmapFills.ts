import { useIsDarkTheme, useThemeColors } from '../ui/theme';
import { CHART_COLORS } from '../ui/tokens';

interface Fill {
  fill: string;
  fillOpacity: number;
}

/** Returns the fill of each heatmap level. Contrast with the card rises with the level. */
export function useHeatmapFills(): Fill[] {
  const colors = useThemeColors();
  const { peach, terracotta } = CHART_COLORS;
  const [lowColor, highColor] = useIsDarkTheme() ? [terracotta, peach] : [peach, terracotta];
  return [
    { fill: colors.track, fillOpacity: 1 },
    { fill: lowColor, fillOpacity: 0.45 },
    { fill: lowColor, fillOpacity: 0.9 },
    { fill: highColor, fillOpacity: 0.92 },
    { fill: colors.onAmberBadge, fillOpacity: 1 },
  ];
}
