import { useIsDarkTheme } from '../ui/theme';

/** The paper is darker than a card, so that the cream border of a sticker is visible on it. */
const LIGHT_FALLBACK_COLORS = {
  paper: '#F1E7D3',
  grid: '#E2D4B9',
  contourFill: '#A3BB94',
  contourLine: '#7F9C78',
};

const DARK_FALLBACK_COLORS: typeof LIGHT_FALLBACK_COLORS = {
  paper: '#201E29',
  grid: '#34313F',
  contourFill: '#4C6B5C',
  contourLine: '#6F9480',
};

export function useFallbackColors(): typeof LIGHT_FALLBACK_COLORS {
  return useIsDarkTheme() ? DARK_FALLBACK_COLORS : LIGHT_FALLBACK_COLORS;
}
