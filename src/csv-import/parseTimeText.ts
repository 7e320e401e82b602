import { MAX_UTC_OFFSET_MINUTES } from '../entries/recordLimits';
import { DAY_MS, HOUR_MS, MINUTE_MS, MINUTES_PER_HOUR, SECOND_MS } from '../utils/timeUnits';
import { foldText } from '../utils/foldText';
import { MAX_VALUE_LENGTH } from './cellText';
import { DAY_PERIOD_NAMES, NOON_NAMES } from './dateWords';

const NOON_HOUR = 12;

export interface TimeOfDay {
  /** The wall-clock time in milliseconds after 00:00. */
  wallClockMs: number;
  /** Null for a device-local time. */
  utcOffsetMinutes: number | null;
  /** False if the text has a part that was not applied: "about", a remark, or a zone such as "CST". */
  isExact: boolean;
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
const OFFSET_PATTERN =
  / ?\(?(?:(?:utc|gmt)? ?([+-])(\d\d?)(?::?([0-5]\d))?|z|utc|gmt)(?:\)| \(.*\))?$/;
/** Without seconds, a "T" or a zone name, "8:05-8:15" is a time range and not an offset. */
const TIME_RANGE_PATTERN = /^(\d\d?[:.h]\d\d) ?[-~] ?\d\d?[:.h]\d\d$/;
const OFFSET_CONTEXT_PATTERN = /^t\d|:\d\d:\d\d|utc|gmt|\dz$|:\d\d ?(?:\+|-\d{4}$)/;
const INEXACT_PATTERN =
  /^(?:~|about|around|approx\.?|ca\.?|gegen|vers|sobre las|大约|约) ?|(?: ?ish|左右| [a-z]{1,3}[sde]t| mes?z| brt| ?\?| \(\D{5,}\))$/;
const COMPACT_PATTERN = /^(\d\d?)([0-5]\d)([0-5]\d)?(?![\d:.])/;
const CLOCK_PATTERN = new RegExp(
  '^(\\D*)(\\d\\d?)' +
    '(?: ?(?:[:.,h点點时時]|uhr) ?([0-5]\\d|\\d(?=[分:])|半)' +
    '(?:[:.m分]([0-5]\\d|\\d(?=秒))(?:[.,](\\d+))?[s秒]?)?)?' +
    " ?(uhr|horas?|heures?|hrs?\\.?|hs?\\.?|min|m\\b|o['’]clock|分|[点點时時]钟?)?(\\D*)$",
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

function parseOffsetMinutes([, sign, hours = '0', minutes = '0']: string[]): number {
  const magnitude = Number(hours) * MINUTES_PER_HOUR + Number(minutes);
  return sign === '-' ? 0 - magnitude : magnitude;
}

/** Parses a time such as "8:05", "8h05", "8.05 Uhr", "8:05 p. m.", "下午3点半" or "T08:05+01:00". */
export function parseTimeText(text: string): TimeOfDay | null {
  if (text.length > MAX_VALUE_LENGTH) {
    return null;
  }
  const foldedText = foldText(text)
    .replace(NOON_PATTERN, '12:00')
    .replace(BRACKETED_PERIOD_PATTERN, '$1');
  const offsetMatch = OFFSET_CONTEXT_PATTERN.test(foldedText) && OFFSET_PATTERN.exec(foldedText);
  const localText = offsetMatch ? foldedText.slice(0, offsetMatch.index) : foldedText;
  const exactText = localText.replace(TIME_RANGE_PATTERN, '$1').replace(INEXACT_PATTERN, '');
  const wallClockMs = parseWallClock(exactText.replace(/^t(?=\d)/, ''));
  const utcOffsetMinutes = offsetMatch ? parseOffsetMinutes(offsetMatch) : null;
  if (wallClockMs === null || Math.abs(utcOffsetMinutes ?? 0) > MAX_UTC_OFFSET_MINUTES) {
    return null;
  }
  return { wallClockMs, utcOffsetMinutes, isExact: exactText === localText };
}

/** Converts a spreadsheet's unformatted time, in which 0.5 is 12:00, to the nearest second. */
export function convertDayFraction(fraction: number): TimeOfDay {
  const wallClockMs = Math.round((fraction * DAY_MS) / SECOND_MS) * SECOND_MS;
  return { wallClockMs, utcOffsetMinutes: null, isExact: true };
}
