import { useMemo } from 'react';
import { useNow } from '../clock/useClock';
import { useIsDarkTheme } from '../ui/theme';
import { MINUTE_MS } from '../utils/timeUnits';
import {
  DARK_THEME_SKIES,
  getDayPeriod,
  LIGHT_THEME_SKIES,
  type DayPeriod,
  type SkyPalette,
} from './skies';

export interface Sky extends SkyPalette {
  period: DayPeriod;
}

/** Returns the sky for the current time of day and theme. */
export function useSky(): Sky {
  const period = getDayPeriod(new Date(useNow(MINUTE_MS)).getHours());
  const skies = useIsDarkTheme() ? DARK_THEME_SKIES : LIGHT_THEME_SKIES;
  return useMemo(() => ({ ...skies[period], period }), [skies, period]);
}
