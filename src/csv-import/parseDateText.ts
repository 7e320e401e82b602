import { SECOND_MS } from '../utils/timeUnits';
import { foldText } from '../utils/foldText';
import { MAX_VALUE_LENGTH, parseDecimal } from './cellText';
import { CHINESE_WEEKDAY_NAMES, CONNECTOR_WORDS, MONTH_NAMES, WEEKDAY_NAMES } from './dateWords';
import { convertDayFraction } from './parseTimeText';

export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

export interface DateText {
  /** The three numbers in their written order. */
  parts: [number, number, number];
  /** The orders that the notation allows. */
  orders: readonly DateOrder[];
  /** The rest of the cell, without weekday names. Empty if the cell has no time. */
  timeText: string;
}

const MONTH = `(${MONTH_NAMES.join('|')})(?![a-z])\\.?`;
const DAY = '(\\d\\d?)(?:st|nd|rd|th|er|\\.?[o°])?';
/** Two digits that begin a time, as in "9 March 10:30", are not a year. */
const SHORT_END = '(?![\\d:]|[.,]\\d| ?(?:h|uhr|[ap]\\.?m\\b(?! \\d)))';
const YEAR = `['’]?(\\d{4}(?!\\d)|\\d\\d${SHORT_END})`;
/** The text around a month name: " de ", "-", ". " or nothing. */
const GAP = '(?: (?:of|del?) |[ ,./-]{0,3})';
const SEPARATOR = ' ?[./-] ?';

/** The pattern captures the preceding character, which must not belong to a word or a time. */
function createNotation(source: string, ...orders: DateOrder[]): [RegExp, DateOrder[]] {
  return [new RegExp(`(^|[^\\d:a-z])${source}`), orders];
}

/** The first notation that matches is used. */
const NOTATIONS = [
  // 2025/3/14
  createNotation(`(\\d{4})${SEPARATOR}(\\d\\d?)${SEPARATOR}(\\d\\d?)(?!\\d)日?`, 'yearFirst'),
  // 14.03.2025 or 3/14/2025
  createNotation(
    `(\\d\\d?)${SEPARATOR}(\\d\\d?)${SEPARATOR}(\\d{4})(?!\\d)`,
    'dayFirst',
    'monthFirst',
  ),
  // 2025年3月14日
  createNotation('(\\d{4}|\\d\\d) ?年 ?(\\d\\d?) ?月 ?(\\d\\d?)(?!\\d) ?[日号號]?', 'yearFirst'),
  // 2025 Mar 14
  createNotation(`(\\d{4})${GAP}${MONTH}${GAP}(\\d\\d?)${SHORT_END}`, 'yearFirst'),
  // 14th of March 2025 or 14-Mar-25
  createNotation(`${DAY}${GAP}${MONTH}${GAP}${YEAR}`, 'dayFirst'),
  // 14/03/25, 3/14/25 or 25/03/14
  createNotation(
    `(\\d\\d?)[./-](\\d\\d?)[./-](\\d\\d)${SHORT_END}`,
    'dayFirst',
    'monthFirst',
    'yearFirst',
  ),
  // March 14, 2025
  createNotation(`${MONTH}${GAP}${DAY}[ ,./-]{1,3}${YEAR}`, 'monthFirst'),
  // 25/3/4
  createNotation(`(\\d\\d)[./-](\\d\\d?)[./-](\\d)${SHORT_END}`, 'yearFirst'),
];

const YEAR_FIRST: readonly DateOrder[] = ['yearFirst'];
/** ISO 8601. A time with a negative offset keeps its "T", which tells it from a time range. */
const ISO_PATTERN = /^(\d{4})-(\d\d)-(\d\d)(?:[T ](\d\d:[\d:.]+(?:Z|\+\d\d:\d\d)?)|(T[\d:.-]+))?$/;
/** yyyyMMdd with an optional time: "20250314", "20250314T0805Z". */
const COMPACT_PATTERN = /^((?:19|20)\d\d)([01]\d)([0-3]\d)(?:[T _]?(\d[\d:]{3,7}(?:Z|[+-]\d+)?))?$/;
/** A spreadsheet's count of days since SERIAL_EPOCH, for the years 1982 to 2064. */
const SERIAL_PATTERN = /^[3-5]\d{4}(?:[.,]\d+)?$/;
/** A Unix time in the years 2001 to 2033. Captures the seconds and the milliseconds. */
const EPOCH_PATTERN = /^(1\d{9})(?:(\d{3})|\.\d+)?$/;
const SERIAL_EPOCH = Date.UTC(1899, 11, 30);
/** "3/14", "14.3." or "3月14". */
const NUMERIC_DAY_AND_MONTH = '^\\D*\\d\\d?(?:[/-]\\d\\d?(?: |$)|\\.\\d\\d?\\.(?!\\d)|月\\d)';
const YEARLESS_PATTERN = new RegExp(
  `${NUMERIC_DAY_AND_MONTH}|\\b${DAY}${GAP}${MONTH}|\\b${MONTH} ?${DAY}(?!\\d)`,
);
const WEEKDAY_PATTERN = new RegExp(
  `\\(?(?:\\b(?:${WEEKDAY_NAMES})\\b\\.?|${CHINESE_WEEKDAY_NAMES})\\)?`,
  'g',
);
/** The punctuation and words that remain around the time after the date has been removed. */
const CONNECTOR_PATTERN = new RegExp(
  `^(?:[ ,.;@_|-]|(?:${CONNECTOR_WORDS})\\b)+|(?:[ ,-]|\\bon)+$`,
  'g',
);

function parsePart(text = ''): number {
  const value = Number(text);
  return Number.isNaN(value)
    ? MONTH_NAMES.findIndex((names) => `|${names}|`.includes(`|${text}|`)) + 1
    : value;
}

function convertIsoMatch([, year, month, day, time, prefixedTime]: string[]): DateText {
  const timeText = time ?? prefixedTime ?? '';
  return { parts: [Number(year), Number(month), Number(day)], orders: YEAR_FIRST, timeText };
}

/** Finds a date that is written with separators or a month name. It may not exist in the calendar. */
export function parseDateText(text: string): DateText | null {
  const isoMatch = ISO_PATTERN.exec(text);
  if (isoMatch !== null || text.length > MAX_VALUE_LENGTH) {
    return isoMatch && convertIsoMatch(isoMatch);
  }
  const foldedText = foldText(text);
  for (const [pattern, orders] of NOTATIONS) {
    const match = pattern.exec(foldedText);
    if (match !== null) {
      const [matchedText, prefix, first, second, third] = match;
      const timeText = foldedText
        .replace(matchedText, () => `${prefix} `)
        .replace(WEEKDAY_PATTERN, '')
        .replace(CONNECTOR_PATTERN, '');
      return { parts: [parsePart(first), parsePart(second), parsePart(third)], orders, timeText };
    }
  }
  return null;
}

/** Parses yyyyMMdd, a spreadsheet's serial day number, or a Unix time in seconds or milliseconds. */
function parseNumericDate(text: string): DateText | null {
  if (SERIAL_PATTERN.test(text)) {
    const wallClock = SERIAL_EPOCH + convertDayFraction(parseDecimal(text) ?? 0).wallClockMs;
    const isoLength = /[.,]/.test(text) ? -'Z'.length : 'yyyy-MM-dd'.length;
    return parseDateText(new Date(wallClock).toISOString().slice(0, isoLength));
  }
  const epochMatch = EPOCH_PATTERN.exec(text);
  if (epochMatch !== null) {
    const timestamp = Number(epochMatch[1]) * SECOND_MS + Number(epochMatch[2] ?? 0);
    return parseDateText(new Date(timestamp).toISOString());
  }
  const compactMatch = COMPACT_PATTERN.exec(text);
  return compactMatch && convertIsoMatch(compactMatch);
}

/** Parses a cell of a column that is known to hold dates, where a bare number is a date too. */
export function parseDateCell(text: string): DateText | null {
  return parseDateText(text) ?? parseNumericDate(text);
}

export function isYearlessDate(text: string): boolean {
  return text.length <= MAX_VALUE_LENGTH && YEARLESS_PATTERN.test(foldText(text));
}
