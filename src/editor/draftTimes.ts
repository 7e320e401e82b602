import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import type { EntryDraft } from '../entries/entry';
import { getDeviceUtcOffsetMinutes } from '../entries/timeOfDay';
import { isValidEnd } from '../entries/validateEntryDraft';

export type DraftTimes = Pick<EntryDraft, 'startAt' | 'endAt' | 'utcOffsetMinutes'>;

/** Returns `timestamp` on the local date of `dateSource`, at the same time of day. */
export function replaceDate(timestamp: number, dateSource: number): number {
  const date = new Date(dateSource);
  if (date.toDateString() === new Date(timestamp).toDateString()) {
    return timestamp;
  }
  return set(timestamp, {
    year: date.getFullYear(),
    month: date.getMonth(),
    date: date.getDate(),
  }).getTime();
}

/** Returns `timestamp` with the local hour and minute of `timeSource`. The seconds are kept. */
export function replaceTime(timestamp: number, timeSource: number): number {
  const date = new Date(timestamp);
  const time = new Date(timeSource);
  // Setting equal fields would move a time in the repeated hour of a clock change.
  if (time.getHours() === date.getHours() && time.getMinutes() === date.getMinutes()) {
    return timestamp;
  }
  return date.setHours(time.getHours(), time.getMinutes());
}

/** replaceTime for `endAt`, moved across midnight if only that gives a valid duration. */
export function replaceEndTime(startAt: number, endAt: number, timeSource: number): number {
  const candidates = [endAt, addDays(endAt, 1).getTime(), addDays(endAt, -1).getTime()].map(
    (timestamp) => replaceTime(timestamp, timeSource),
  );
  return (
    candidates.find((candidate) => isValidEnd(startAt, candidate)) ?? replaceTime(endAt, timeSource)
  );
}

/** Sets startAt and keeps the duration. An offset from another time zone, or none, is kept. */
export function moveStart(times: DraftTimes, startAt: number): DraftTimes {
  const isInDeviceZone = times.utcOffsetMinutes === getDeviceUtcOffsetMinutes(times.startAt);
  return {
    startAt,
    endAt: times.endAt === null ? null : times.endAt + (startAt - times.startAt),
    utcOffsetMinutes: isInDeviceZone ? getDeviceUtcOffsetMinutes(startAt) : times.utcOffsetMinutes,
  };
}
