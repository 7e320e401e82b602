import { DAYS_PER_WEEK } from '../../src/utils/timeUnits';

interface BrowserLocale {
  getWeekInfo?: () => { firstDay: number };
}

/**
 * expo-localization's web module reads Intl.Locale's former weekInfo property, and expects 1 for
 * Sunday where browsers return 7.
 */
export function defineWeekInfo(): void {
  Object.defineProperty(Intl.Locale.prototype, 'weekInfo', {
    get(this: BrowserLocale) {
      const isoFirstDay = this.getWeekInfo?.().firstDay;
      return isoFirstDay && { firstDay: (isoFirstDay % DAYS_PER_WEEK) + 1 };
    },
  });
}
