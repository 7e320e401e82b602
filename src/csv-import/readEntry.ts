import type { Entry, EntryDetails } from '../entries/entry';
import { UNKNOWN_UPDATED_AT } from '../entries/entryRecord';
import { appendLegacyValues, type LegacyValue } from '../entries/note';
import { MAX_UTC_OFFSET_MINUTES } from '../entries/recordLimits';
import { computeDurationSec } from '../entries/revisions';
import { getDeviceUtcOffsetMinutes } from '../entries/timeOfDay';
import { getDayStart } from '../entries/days';
import { convertSourceId, createContentIdGenerator } from '../import-export/entryIds';
import type { RowFailure } from '../import-export/parsedRows';
import { foldText } from '../utils/foldText';
import type { ColumnMap } from './assignColumns';
import { parseDecimal } from './cellText';
import type { CsvColumn } from './csvTable';
import { createDetailsReader } from './readDetails';
import { createEndAtReader } from './readEndAt';
import { createHadStoolReader } from './readHadStool';
import {
  createStartReader,
  getTimestamp,
  parseDateTime,
  type DateContext,
  type DateTime,
} from './readStart';
import type { RowReader } from './RowReader';

const UNKNOWN_TIME: LegacyValue = { name: 'time', value: 'unknown' };
/** A shorter id is a row counter, which unrelated files share. */
const MIN_UNIQUE_ID_LENGTH = 12;

export interface EntryContext extends DateContext {
  columns: ColumnMap;
  unknownColumns: readonly CsvColumn[];
  now: number;
}

/** Returns the values that identify a row, whatever its case, spacing, Unicode form and column order. */
function listContent(
  details: EntryDetails,
  durationSec: number | null,
  legacyValues: readonly LegacyValue[],
): unknown[] {
  const { shape, color, amount, feeling, odor, bloating, placeGroup, urgency, pain } = details;
  const { blood, stickyToilet, mucus, lat, lng, tags, note } = details;
  const legacyTexts = legacyValues.map(({ value }) => foldText(value)).sort();
  return [
    [durationSec, shape, color, amount, feeling, odor, bloating, placeGroup, urgency, pain].join(),
    [Number(blood), Number(stickyToilet), Number(mucus), lat, lng].join(),
    foldText([note, ...tags, ...legacyTexts].join()),
  ];
}

/** Returns a function that converts the rows of one file, in order, to entries. */
export function createEntryReader(context: EntryContext): (row: RowReader) => Entry | RowFailure {
  const { columns, unknownColumns, now } = context;
  const readStart = createStartReader(columns, context);
  const readEndAt = createEndAtReader(columns, context);
  const readDetails = createDetailsReader(columns);
  const readHadStool = createHadStoolReader(columns);
  const generateId = createContentIdGenerator();
  const wallClocksBySourceId = new Map<string, number>();

  function readId(row: RowReader, start: DateTime, getContent: () => unknown[]): string {
    // The wall-clock time, unlike startAt, is the same when the file is read in another time zone.
    const wallClock = start.day + (start.time?.wallClockMs ?? 0);
    const sourceId = row.getText(columns.id);
    // A row that was copied in a spreadsheet and given another time is a separate entry.
    const isCopiedId = (wallClocksBySourceId.get(sourceId) ?? wallClock) !== wallClock;
    if (sourceId.length < MIN_UNIQUE_ID_LENGTH || isCopiedId) {
      return generateId([wallClock, ...getContent()]);
    }
    wallClocksBySourceId.set(sourceId, wallClock);
    return convertSourceId(sourceId);
  }

  function readUtcOffset(row: RowReader, { time }: DateTime, startAt: number): number | null {
    const startOffset = time?.utcOffsetMinutes ?? null;
    if (columns.utcOffsetMinutes === undefined) {
      // A time in UTC does not tell the zone in which it was recorded.
      return startOffset === null ? getDeviceUtcOffsetMinutes(startAt) : startOffset || null;
    }
    const text = row.getText(columns.utcOffsetMinutes);
    const offset = parseDecimal(text);
    if (text === '' || (offset !== null && Math.abs(offset) <= MAX_UTC_OFFSET_MINUTES)) {
      return offset;
    }
    row.keepUnknownText(startOffset === null ? columns.utcOffsetMinutes : undefined);
    return startOffset;
  }

  function readTimestamp(row: RowReader, column: CsvColumn | undefined): number | null {
    const dateTime = parseDateTime(row.getText(column), context);
    row.keepUnknownText(dateTime === null ? column : undefined);
    return dateTime && getTimestamp(dateTime);
  }

  return (row) => {
    const start = readStart(row);
    if ('reason' in start) {
      return start;
    }
    if (!readHadStool(row)) {
      return { reason: 'noStool' };
    }
    let startAt = getTimestamp(start);
    if (start.time === null) {
      row.legacyValues.unshift(UNKNOWN_TIME);
      // The default time must not put a row of this morning in the future.
      startAt = startAt > now && getDayStart(startAt) <= now ? now : startAt;
    }
    const endAt = readEndAt(row, start, startAt);
    const durationSec = computeDurationSec(startAt, endAt);
    const details = readDetails(row);
    const createdAt = readTimestamp(row, columns.createdAt) ?? startAt;
    const updatedAt = readTimestamp(row, columns.updatedAt) ?? UNKNOWN_UPDATED_AT;
    const deletedAt = readTimestamp(row, columns.deletedAt);
    unknownColumns.forEach((column) => row.keepText(column));
    // A column added later must not change the id. Without a time, it may be all that tells rows apart.
    const identifyingValues = start.time === null ? row.legacyValues : [];
    return {
      id: readId(row, start, () => listContent(details, durationSec, identifyingValues)),
      startAt,
      endAt,
      utcOffsetMinutes: readUtcOffset(row, start, startAt),
      ...details,
      note: appendLegacyValues(details.note, row.legacyValues),
      durationSec,
      createdAt,
      updatedAt,
      deletedAt,
      syncState: 'local',
    };
  };
}
