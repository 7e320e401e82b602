import type { TFunction } from 'i18next';
import { HOURS_PER_DAY, MINUTES_PER_HOUR, SECONDS_PER_MINUTE } from '../utils/timeUnits';

function splitSeconds(totalSeconds: number): { hours: number; minutes: number; seconds: number } {
  const totalMinutes = Math.floor(totalSeconds / SECONDS_PER_MINUTE);
  return {
    hours: Math.floor(totalMinutes / MINUTES_PER_HOUR),
    minutes: totalMinutes % MINUTES_PER_HOUR,
    seconds: Math.floor(totalSeconds % SECONDS_PER_MINUTE),
  };
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns m:ss, or h:mm:ss from 60 minutes. */
export function formatElapsedTime(totalSeconds: number): string {
  const { hours, minutes, seconds } = splitSeconds(totalSeconds);
  return hours === 0
    ? `${minutes}:${padNumber(seconds)}`
    : `${hours}:${padNumber(minutes)}:${padNumber(seconds)}`;
}

/** Returns the largest non-zero unit and the next smaller one, such as "2 h 5 min". */
export function formatDuration(totalSeconds: number, t: TFunction): string {
  const { hours, minutes, seconds } = splitSeconds(totalSeconds);
  const parts = [
    { unit: 'days', value: Math.floor(hours / HOURS_PER_DAY) },
    { unit: 'hours', value: hours % HOURS_PER_DAY },
    { unit: 'minutes', value: minutes },
    { unit: 'seconds', value: seconds },
  ] as const;
  const firstIndex = parts.findIndex(({ unit, value }) => value > 0 || unit === 'seconds');
  return parts
    .slice(firstIndex, firstIndex + 2)
    .filter(({ value }, index) => index === 0 || value > 0)
    .map(({ unit, value }) => t(`common.units.${unit}`, { count: value }))
    .join(' ');
}
