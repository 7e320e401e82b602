import { MINUTES_PER_HOUR } from '../utils/timeUnits';

export const MAX_UTC_OFFSET_MINUTES = 14 * MINUTES_PER_HOUR;
export const MAX_LATITUDE = 90;
export const MAX_LONGITUDE = 180;
