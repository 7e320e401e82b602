import { getDayStart, listDayStarts, shiftDayStart } from '../entries/days';
import type { Entry } from '../entries/entry';
import { groupEntriesByDay, selectEntriesInRange } from '../entries/sortedEntries';
import { MINUTES_PER_HOUR } from '../utils/timeUnits';

/**
 * A repeating trigger cannot skip a day, so each day has its own notification.
 * iOS keeps at most 64 pending notifications for an app.
 */
const REMINDER_DAY_COUNT = 60;

/** Returns the instant on the local day of `timestamp` at which the clock shows `minuteOfDay`. */
export function setMinuteOfDay(timestamp: number, minuteOfDay: number): number {
  const hour = Math.floor(minuteOfDay / MINUTES_PER_HOUR);
  return new Date(timestamp).setHours(hour, minuteOfDay % MINUTES_PER_HOUR, 0, 0);
}

export function getMinuteOfDay(timestamp: number): number {
  const date = new Date(timestamp);
  return date.getHours() * MINUTES_PER_HOUR + date.getMinutes();
}

interface ReminderOptions {
  now: number;
  minuteOfDay: number;
  /** The startAt of the unsaved session, which counts as an entry. */
  sessionStartAt?: number;
}

/** Returns the future reminder instants of the next REMINDER_DAY_COUNT days that have no entry. */
export function computeReminderTimes(
  sortedEntries: readonly Entry[],
  { now, minuteOfDay, sessionStartAt }: ReminderOptions,
): number[] {
  const range = { start: getDayStart(now), end: shiftDayStart(now, REMINDER_DAY_COUNT) };
  const loggedDays = new Set(groupEntriesByDay(selectEntriesInRange(sortedEntries, range)).keys());
  if (sessionStartAt !== undefined) {
    loggedDays.add(getDayStart(sessionStartAt));
  }
  return listDayStarts(range)
    .filter((dayStart) => !loggedDays.has(dayStart))
    .map((dayStart) => setMinuteOfDay(dayStart, minuteOfDay))
    .filter((fireAt) => fireAt > now);
}
