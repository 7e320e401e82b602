import { MINUTE_MS } from '../utils/timeUnits';

type FormatTimestamp = (timestamp: number) => string;

/** Locale-aware formats. The examples are for en-US. */
export interface Formatters {
  /** 8:05 AM */
  formatTime: FormatTimestamp;
  /** formatTime for a timestamp whose UTC fields hold a wall-clock time. */
  formatWallClockTime: FormatTimestamp;
  /** 8 AM, for a timestamp whose UTC fields hold a wall-clock time. */
  formatWallClockHour: FormatTimestamp;
  /** Jan 7, 2027 */
  formatDate: FormatTimestamp;
  /** Jan 7, 2027, 8:05 AM */
  formatDateTime: FormatTimestamp;
  /** Jan 7 */
  formatMonthDay: FormatTimestamp;
  /** Thursday, January 7 */
  formatWeekdayDate: FormatTimestamp;
  /** Thu, Jan 7, 2027 */
  formatFullDate: FormatTimestamp;
  /** January 2027, capitalised for use as a heading. */
  formatMonthYear: FormatTimestamp;
  /** Jan */
  formatMonth: FormatTimestamp;
  /** Thu */
  formatWeekday: FormatTimestamp;
  /** 1,234.5, with at most one decimal. */
  formatNumber: (value: number) => string;
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** With a null `uses24HourClock`, the locale selects the clock. */
export function createFormatters(locale: string, uses24HourClock: boolean | null): Formatters {
  function createWallClockFormat(options: Intl.DateTimeFormatOptions): FormatTimestamp {
    // Construction takes milliseconds on a phone, so it is deferred to the first use.
    let dateFormat: Intl.DateTimeFormat | undefined;
    return (timestamp) => {
      dateFormat ??= new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
      return dateFormat.format(timestamp);
    };
  }

  // After the device changes its time zone, Hermes's Date keeps the old one while Intl reads the new
  // one. Days are computed with Date, so the offset must come from Date too.
  function createDateFormat(options: Intl.DateTimeFormatOptions): FormatTimestamp {
    const formatWallClock = createWallClockFormat(options);
    return (timestamp) =>
      formatWallClock(timestamp - new Date(timestamp).getTimezoneOffset() * MINUTE_MS);
  }

  const hourOptions: Intl.DateTimeFormatOptions = { hour: 'numeric' };
  if (uses24HourClock !== null) {
    hourOptions.hourCycle = uses24HourClock ? 'h23' : 'h12';
    hourOptions.hour = uses24HourClock ? '2-digit' : 'numeric';
  }
  const timeOptions = { ...hourOptions, minute: '2-digit' } as const;
  const dateOptions = { year: 'numeric', month: 'short', day: 'numeric' } as const;
  const formatMonthYear = createDateFormat({ year: 'numeric', month: 'long' });
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });

  return {
    formatTime: createDateFormat(timeOptions),
    formatWallClockTime: createWallClockFormat(timeOptions),
    formatWallClockHour: createWallClockFormat(hourOptions),
    formatDate: createDateFormat(dateOptions),
    formatDateTime: createDateFormat({ ...dateOptions, ...timeOptions }),
    formatMonthDay: createDateFormat({ month: 'short', day: 'numeric' }),
    formatWeekdayDate: createDateFormat({ weekday: 'long', month: 'long', day: 'numeric' }),
    formatFullDate: createDateFormat({ ...dateOptions, weekday: 'short' }),
    formatMonthYear: (timestamp) => capitalizeText(formatMonthYear(timestamp)),
    formatMonth: createDateFormat({ month: 'short' }),
    formatWeekday: createDateFormat({ weekday: 'short' }),
    formatNumber: (value) => numberFormat.format(value),
  };
}
