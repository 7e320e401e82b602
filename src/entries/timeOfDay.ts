import { HOUR_MS, HOURS_PER_DAY, MINUTE_MS } from '../utils/timeUnits';
import type { EntryDraft } from './entry';

export const NIGHT_START_HOUR = 22;
export const NIGHT_END_HOUR = 5;

type RecordedTime = Pick<EntryDraft, 'startAt' | 'utcOffsetMinutes'>;

/** Returns the device's UTC offset at `timestamp`, positive east of UTC. */
export function getDeviceUtcOffsetMinutes(timestamp: number): number {
  // Subtraction yields 0 in UTC, where negation yields -0.
  return 0 - new Date(timestamp).getTimezoneOffset();
}

/** Returns a timestamp whose UTC fields equal the wall-clock time where the entry was recorded. */
export function getRecordedWallClock({ startAt, utcOffsetMinutes }: RecordedTime): number {
  return startAt + (utcOffsetMinutes ?? getDeviceUtcOffsetMinutes(startAt)) * MINUTE_MS;
}

/** Returns the hour (0 to 23) of startAt in the zone where the entry was recorded. */
export function getRecordedHour(entry: RecordedTime): number {
  return Math.floor(getRecordedWallClock(entry) / HOUR_MS) % HOURS_PER_DAY;
}

export function wasRecordedInOtherZone({ startAt, utcOffsetMinutes }: RecordedTime): boolean {
  return utcOffsetMinutes !== null && utcOffsetMinutes !== getDeviceUtcOffsetMinutes(startAt);
}

export function isNightHour(hour: number): boolean {
  return hour >= NIGHT_START_HOUR || hour < NIGHT_END_HOUR;
}
