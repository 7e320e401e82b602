import { MAX_UTC_OFFSET_MINUTES } from '../entries/recordLimits';
import { DAY_MS, HOUR_MS, MINUTE_MS, MINUTES_PER_HOUR, SECOND_MS } from '../utils/timeUnits';
import { foldText } from '../utils/foldText';
import { MAX_VALUE_LENGTH } from './cellText';
import {
  DAY_PERIOD_NAMES,
  NOON_NAMES,
  RANGE_START_WORDS,
  RANGE_WORDS,
  ZONE_OFFSET_HOURS,
} from './dateWords';

const NOON_HOUR = 12;

export interface TimeOfDay {
  /** The wall-clock time in milliseconds after 00:00. */
  wallClockMs: number;
  /** Null for a device-local time. */
  utcOffsetMinutes: number | null;
  /** False if the text has more than the time: "about", a remark, the zone "CST" or an end. */
  isExact: boolean;
  /** The second half of a range such as "8:05-8:15". It may include a date. */
  endText?: string;
}

type DayPeriod = keyof typeof DAY_PERIOD_NAMES;

/** The first and last hour, on the 24-hour clock, that each day period can refer to. */
const HOUR_RANGES: Record<DayPeriod, [number, number]> = {
  am: [0, 11],
  pm: [12, 23],
  midday: [11, 14],
  evening: [16, 23],
};

const DAY_PERIODS = Object.keys(DAY_PERIOD_NAMES) as DayPeriod[];
const DAY_PERIOD_PATTERN = new RegExp(
  `^(?:${DAY_PERIODS.map((period) => `(${DAY_PERIOD_NAMES[period]})`).join('|')})$`,
);
const BRACKETED_PERIOD_PATTERN = new RegExp(`\\((${Object.values(DAY_PERIOD_NAMES).join('|')})\\)`);
const NOON_PATTERN = new RegExp(`(?:12(?::00)? ?|^)(?:${NOON_NAMES})$`);

const SIGNED_OFFSET = '(?:utc|gmt)? ?([+-])(\\d\\d?)(?::?([0-5]\\d))?';
const ZONE_NAME = `(${Object.keys(ZONE_OFFSET_HOURS).join('|')})`;
/** A final "+01:00", "(gmt-5)", " pst" or "z". Captures the sign, hours, minutes and zone name. */
const OFFSET_PATTERN = new RegExp(
  `(?: ?\\(?(?:${SIGNED_OFFSET}|z|utc|gmt)| \\(?${ZONE_NAME})(?:\\)| \\(.*\\))?$`,
);
/** A hyphen is a minus sign after a "T", seconds or "gmt", and in "8:05-0500", but not in "8:05-8:15". */
const MINUS_SIGN_CONTEXT_PATTERN = /^t\d|:\d\d:\d\d|utc|gmt|:\d\d ?-\d{4}$/;
const RANGE_START_PATTERN = new RegExp(`^(?:${RANGE_START_WORDS})`);
const RANGE_SEPARATOR_PATTERN = new RegExp(`[-~至到]| (?:${RANGE_WORDS}) `);
const LEADING_CLOCK_PATTERN = /^[\d:.]+/;

const APPROXIMATION_PREFIX = '~|about|around|approx\\.?|ca\\.?|gegen|vers|sobre las|大约|约';
const APPROXIMATION_SUFFIX = ' ?ish|左右| ?\\?';
const UNKNOWN_ZONE = ' \\(?[a-z]{1,3}[sde]t\\)?';
const BRACKETED_REMARK = ' \\(\\D{5,}\\)';
const INEXACT_PATTERN = new RegExp(
  `^(?:${APPROXIMATION_PREFIX}) ?|(?:${APPROXIMATION_SUFFIX}|${UNKNOWN_ZONE}|${BRACKETED_REMARK})$`,
);

/** Hmm or Hmmss without separators: "805", "200530". */
const COMPACT_PATTERN = /^(\d\d?)([0-5]\d)([0-5]\d)?(?![\d:.])/;
/** ":05", "h05", "点5分" or "点半" (half past). */
const MINUTES = ' ?(?:[:.,h点點时時]|uhr) ?([0-5]\\d|\\d(?=[分:])|半)';
/** ":30", ":30.250" or "分30秒". */
const SECONDS = '[:.m分]([0-5]\\d|\\d(?=秒))(?:[.,](\\d+))?[s秒]?';
const CLOCK_UNIT = "uhr|horas?|heures?|hrs?\\.?|hs?\\.?|min|m\\b|o['’]clock|分|[点點时時]钟?";
/** Captures a prefix, the hour, minutes, seconds, their fraction, a unit and a suffix. */
const CLOCK_PATTERN = new RegExp(
  `^(\\D*)(\\d\\d?)(?:${MINUTES}(?:${SECONDS})?)? ?(${CLOCK_UNIT})?(\\D*)$`,
);

/** Returns the 24-hour value of `hour` in the period named by `periodText`, or null. */
function applyDayPeriod(hour: number, periodText: string): number | null {
  const match = DAY_PERIOD_PATTERN.exec(periodText);
  const period = DAY_PERIODS.find((_period, index) => match?.[index + 1] !== undefined);
  if (period === undefined) {
    return null;
  }
  const [firstHour, lastHour] = HOUR_RANGES[period];
  const candidates = hour > NOON_HOUR ? [hour] : [hour % NOON_HOUR, (hour % NOON_HOUR) + NOON_HOUR];
  return candidates.find((candidate) => candidate >= firstHour && candidate <= lastHour) ?? null;
}

function parseWallClock(text: string): number | null {
  const match = CLOCK_PATTERN.exec(
    text.replace(COMPACT_PATTERN, (_match, ...parts) =>
      parts.slice(0, 3).filter(Boolean).join(':'),
    ),
  );
  if (match === null) {
    return null;
  }
  const [, prefix = '', hourText, minuteText, seconds = '0', fraction = '0', unit, suffix] = match;
  const periodText = (prefix + suffix).trim();
  const hour = periodText === '' ? Number(hourText) : applyDayPeriod(Number(hourText), periodText);
  const isBareNumber = minuteText === undefined && unit === undefined && periodText === '';
  const isDuration = minuteText === undefined && /^[m分]/.test(unit ?? '');
  if (hour === null || isBareNumber || isDuration) {
    return null;
  }
  const minutes = minuteText === '半' ? MINUTES_PER_HOUR / 2 : Number(minuteText ?? 0);
  const milliseconds = Number(seconds) * SECOND_MS + Number(fraction.padEnd(3, '0').slice(0, 3));
  const wallClockMs = hour * HOUR_MS + minutes * MINUTE_MS + milliseconds;
  return wallClockMs <= DAY_MS ? wallClockMs : null;
}

function parseOffsetMinutes([, sign, hours = '0', minutes = '0', zoneName = '']: string[]): number {
  const zoneHours = ZONE_OFFSET_HOURS[zoneName];
  if (zoneHours !== undefined) {
    return zoneHours * MINUTES_PER_HOUR;
  }
  const magnitude = Number(hours) * MINUTES_PER_HOUR + Number(minutes);
  return sign === '-' ? 0 - magnitude : magnitude;
}

function parseSingleTime(foldedText: string): TimeOfDay | null {
  const text = foldedText.replace(NOON_PATTERN, '12:00').replace(BRACKETED_PERIOD_PATTERN, '$1');
  const offsetMatch = OFFSET_PATTERN.exec(text);
  if (offsetMatch?.[1] === '-' && !MINUS_SIGN_CONTEXT_PATTERN.test(text)) {
    return null;
  }
  const localText = text.slice(0, offsetMatch?.index);
  const exactText = localText.replace(INEXACT_PATTERN, '');
  const wallClockMs = parseWallClock(exactText.replace(/^t(?=\d)/, ''));
  const utcOffsetMinutes = offsetMatch && parseOffsetMinutes(offsetMatch);
  if (wallClockMs === null || Math.abs(utcOffsetMinutes ?? 0) > MAX_UTC_OFFSET_MINUTES) {
    return null;
  }
  return { wallClockMs, utcOffsetMinutes, isExact: exactText === localText };
}

/** Returns the start of "8:05-8:15 pm" or of Notion's "8:05 pm (gmt-5) → 8:15 pm". */
function parseTimeRange(foldedText: string): TimeOfDay | null {
  const hasArrow = foldedText.includes('→');
  const parts = foldedText
    .replace(RANGE_START_PATTERN, '')
    .split(hasArrow ? '→' : RANGE_SEPARATOR_PATTERN);
  const [startText = '', endText = ''] = parts.map((part) => part.trim());
  const end = parseSingleTime(endText);
  // Only after an arrow can the end be other than a time: it has a date if it is on another day.
  if (parts.length !== 2 || (end === null && !hasArrow)) {
    return null;
  }
  // A day period or zone after the end applies to the start too, unless that reverses the range.
  const suffixedStart = parseSingleTime(startText + endText.replace(LEADING_CLOCK_PATTERN, ''));
  const sharesSuffix = suffixedStart && suffixedStart.wallClockMs <= (end?.wallClockMs ?? DAY_MS);
  const start = sharesSuffix ? suffixedStart : parseSingleTime(startText);
  return start && { ...start, isExact: false, endText };
}

/** Parses a time such as "8:05", "8h05", "8.05 Uhr", "8:05 p. m.", "下午3点半" or "T08:05+01:00". */
export function parseTimeText(text: string): TimeOfDay | null {
  if (text === '' || text.length > MAX_VALUE_LENGTH) {
    return null;
  }
  const foldedText = foldText(text);
  return parseSingleTime(foldedText) ?? parseTimeRange(foldedText);
}

/** Converts a spreadsheet's unformatted time, in which 0.5 is 12:00, to the nearest second. */
export function convertDayFraction(fraction: number): TimeOfDay {
  const wallClockMs = Math.round((fraction * DAY_MS) / SECOND_MS) * SECOND_MS;
  return { wallClockMs, utcOffsetMinutes: null, isExact: true };
}
