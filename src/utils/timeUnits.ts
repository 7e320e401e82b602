export const SECONDS_PER_MINUTE = 60;
export const MINUTES_PER_HOUR = 60;
export const HOURS_PER_DAY = 24;
export const DAYS_PER_WEEK = 7;
export const DAYS_PER_YEAR = 365;
export const MONTHS_PER_YEAR = 12;

export const SECOND_MS = 1000;
export const MINUTE_MS = SECONDS_PER_MINUTE * SECOND_MS;
export const HOUR_MS = MINUTES_PER_HOUR * MINUTE_MS;
/** 24 hours. A local calendar day has 23 to 25 hours. */
export const DAY_MS = HOURS_PER_DAY * HOUR_MS;
