import type { RowFailure } from '../import-export/parsedRows';
import { DAY_MS, HOUR_MS } from '../utils/timeUnits';
import { memoizeFunction } from '../utils/memoizeFunction';
import type { ColumnMap } from './assignColumns';
import { parseDecimal } from './cellText';
import type { CsvColumn } from './csvTable';
import { resolveDay } from './dateOrder';
import { isYearlessDate, parseDateText, type DateOrder, type DateText } from './parseDateText';
import { convertDayFraction, parseTimeText, type TimeOfDay } from './parseTimeText';
import type { RowReader } from './RowReader';

const DEFAULT_TIME: TimeOfDay = {
  wallClockMs: 12 * HOUR_MS,
  utcOffsetMinutes: null,
  isExact: true,
};
/** An unformatted time such as "0.3368". With fewer digits, "0.30" may mean 00:30. */
const DAY_FRACTION_PATTERN = /^0[.,]\d{3,}$/;

export interface DateContext {
  dateOrder: DateOrder;
  /** A memoized parseDateCell. */
  parseDate: (text: string) => DateText | null;
}

/** A date and time as written in the file. */
export interface DateTime {
  /** 00:00 UTC of the calendar day. */
  day: number;
  /** Null if the row has no readable time. */
  time: TimeOfDay | null;
}

/** Returns the instant of a DateTime. A time without an offset is device-local; no time is 12:00. */
export function getTimestamp({ day, time }: DateTime): number {
  const { wallClockMs, utcOffsetMinutes } = time ?? DEFAULT_TIME;
  const wallClock = new Date(day + wallClockMs);
  if (utcOffsetMinutes !== null) {
    return wallClock.setUTCMinutes(wallClock.getUTCMinutes() - utcOffsetMinutes);
  }
  const year = wallClock.getUTCFullYear();
  const month = wallClock.getUTCMonth();
  return new Date(year, month, wallClock.getUTCDate(), 0, 0, 0, wallClockMs % DAY_MS).getTime();
}

/** Parses a cell that holds a date and possibly a time. */
export function parseDateTime(
  text: string,
  { dateOrder, parseDate }: DateContext,
): DateTime | null {
  const date = text === '' ? null : parseDate(text);
  const day = date && resolveDay(date, dateOrder);
  return date === null || day === null ? null : { day, time: parseTimeText(date.timeText) };
}

/** Returns a parser for a column of times, which may be day fractions or repeat the date. */
export function createTimeParser(column?: CsvColumn): (text: string) => TimeOfDay | null {
  const hasDayFractions = column?.samples.some((text) => DAY_FRACTION_PATTERN.test(text));
  return memoizeFunction((text: string) => {
    const fraction = hasDayFractions ? parseDecimal(text) : null;
    if (fraction !== null) {
      return fraction >= 0 && fraction < 1 ? convertDayFraction(fraction) : null;
    }
    return parseTimeText(text) ?? parseTimeText(parseDateText(text)?.timeText ?? '');
  });
}

function describeDateFailure(text: string): RowFailure {
  if (text === '') {
    return { reason: 'missingDate' };
  }
  const lacksYear = parseDateText(text) === null && isYearlessDate(text);
  return { reason: lacksYear ? 'missingYear' : 'invalidDate', detail: text };
}

/** Returns a function that reads the date and time of a row's event. */
export function createStartReader(
  columns: ColumnMap,
  context: DateContext,
): (row: RowReader) => DateTime | RowFailure {
  const parseTime = createTimeParser(columns.time);

  function readDateText(row: RowReader, dateColumn: CsvColumn | undefined): string {
    const text = row.getText(dateColumn);
    const hasDateParts = columns.year !== undefined && dateColumn === columns.date;
    return hasDateParts
      ? `${row.getText(columns.year)}-${row.getText(columns.month)}-${text}`
      : text;
  }

  function readTime(row: RowReader, timeText: string): TimeOfDay | null {
    const time = parseTime(`${timeText} ${row.getText(columns.dayPeriod)}`);
    if (time === null) {
      row.keepUnknownText(columns.time);
      row.keepText(columns.dayPeriod);
    } else if (!time.isExact) {
      row.keepText(columns.time);
    }
    return time;
  }

  return (row) => {
    // A form's submission time stands in for an event time that was left empty.
    const dateColumn =
      row.getText(columns.date) === '' && !columns.id ? columns.createdAt : columns.date;
    const dateText = readDateText(row, dateColumn);
    const dateTime = parseDateTime(dateText, context);
    if (dateTime === null) {
      return describeDateFailure(dateText);
    }
    const timeText = row.getText(columns.time);
    const hasUnreadText = context.parseDate(dateText)?.timeText !== '' && !dateTime.time?.isExact;
    const hasSecondTime =
      timeText !== '' && dateColumn?.kind !== 'createdAt' && Boolean(dateTime.time?.wallClockMs);
    row.keepText(hasUnreadText || hasSecondTime ? dateColumn : undefined);
    if (timeText === '') {
      row.keepText(columns.dayPeriod);
      // A spreadsheet may write a date without a time as "3/14/2025 0:00".
      const isPaddedDate = columns.time !== undefined && dateTime.time?.wallClockMs === 0;
      return isPaddedDate ? { day: dateTime.day, time: null } : dateTime;
    }
    const time = readTime(row, timeText);
    // An event at 23:50 on a form that was submitted at 00:10 belongs to the previous day.
    const isAfterSubmission =
      dateColumn?.kind === 'createdAt' &&
      (time?.wallClockMs ?? 0) > (dateTime.time?.wallClockMs ?? DAY_MS) + HOUR_MS;
    return { day: dateTime.day - (isAfterSubmission ? DAY_MS : 0), time };
  };
}
