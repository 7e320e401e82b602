import { MAX_DURATION_MS } from '../entries/validateEntryDraft';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../utils/timeUnits';
import type { ColumnMap } from './assignColumns';
import { createDurationParser } from './parseDuration';
import {
  createTimeParser,
  getTimestamp,
  parseDateTime,
  type DateContext,
  type DateTime,
} from './readStart';
import type { RowReader } from './RowReader';

const NOON_MS = DAY_MS / 2;
const MINUTES_PATTERN = /\d[:.h点]\d\d/;

type ReadEndAt = (row: RowReader, start: DateTime, startAt: number) => number | null;

function isValidDuration(durationMs: number): boolean {
  return durationMs > 0 && durationMs <= MAX_DURATION_MS;
}

/** Returns the end of a range. One without minutes, as in "7-8 am", only estimates the start. */
function getRangeEndText({ time }: DateTime): string {
  const endText = time?.endText ?? '';
  return MINUTES_PATTERN.test(endText) ? endText : '';
}

/** Returns a function that reads endAt from the end column, the duration column or a time range. */
export function createEndAtReader(columns: ColumnMap, context: DateContext): ReadEndAt {
  const parseTime = createTimeParser(columns.endAt);
  const parseDuration = createDurationParser(
    columns.duration?.name ?? '',
    columns.duration?.samples ?? [],
  );

  function listEndCandidates(text: string, start: DateTime): DateTime[] {
    const dateTime = parseDateTime(text, context);
    if (dateTime?.time) {
      return [dateTime];
    }
    const endTime = parseTime(text);
    if (endTime === null || start.time === null) {
      return [];
    }
    const utcOffsetMinutes = endTime.utcOffsetMinutes ?? start.time.utcOffsetMinutes;
    const time = { ...endTime, utcOffsetMinutes };
    // An end of "1:05" after a start of "12:50" is in the afternoon.
    const afternoonTime = { ...time, wallClockMs: time.wallClockMs + NOON_MS };
    return [
      { day: start.day, time },
      { day: start.day + DAY_MS, time },
      { day: start.day, time: time.wallClockMs < NOON_MS ? afternoonTime : time },
    ];
  }

  return (row, start, startAt) => {
    const durationText = row.getText(columns.duration);
    const endText =
      row.getText(columns.endAt) || (durationText === '' ? getRangeEndText(start) : '');
    const endAt = listEndCandidates(endText, start)
      .map(getTimestamp)
      .find((candidate) => isValidDuration(candidate - startAt));
    const durationMs = Math.round((parseDuration(durationText) ?? NaN) * SECOND_MS);
    if (endAt !== undefined) {
      const isRedundant = Math.abs(endAt - startAt - durationMs) < MINUTE_MS;
      row.keepText(isRedundant ? undefined : columns.duration);
      return endAt;
    }
    row.keepUnknownText(columns.endAt);
    if (isValidDuration(durationMs)) {
      return startAt + durationMs;
    }
    row.keepUnknownText(columns.duration);
    return null;
  };
}
