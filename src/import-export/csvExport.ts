import Papa from 'papaparse';
import type { Entry } from '../entries/entry';
import { getDeviceUtcOffsetMinutes } from '../entries/timeOfDay';
import { MINUTE_MS, MINUTES_PER_HOUR } from '../utils/timeUnits';
import { escapeCellText, formatTagList } from './csvCells';
import { createRecordBuilder, type ExportRecord } from './jsonExport';

/** The last column is never read or empty, so a file that is cut within it loses nothing. */
const COLUMNS: (keyof ExportRecord)[] = [
  'startAt',
  'endAt',
  'durationSec',
  'shape',
  'color',
  'amount',
  'feeling',
  'odor',
  'bloating',
  'urgency',
  'pain',
  'blood',
  'mucus',
  'stickyToilet',
  'placeGroup',
  'tags',
  'note',
  'lat',
  'lng',
  'id',
  'utcOffsetMinutes',
  'createdAt',
  'updatedAt',
  'isGolden',
];

/** Returns ISO 8601 with the wall-clock time at `offsetMinutes`: 2026-03-18T08:05:00.000-04:00. */
function formatLocalTimestamp(timestamp: number, offsetMinutes: number): string {
  const wallClock = new Date(timestamp + offsetMinutes * MINUTE_MS).toISOString().slice(0, -1);
  const magnitude = Math.abs(offsetMinutes);
  const offset = [Math.floor(magnitude / MINUTES_PER_HOUR), magnitude % MINUTES_PER_HOUR]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
  return wallClock + (offsetMinutes < 0 ? '-' : '+') + offset;
}

function buildRow(entry: Entry, record: ExportRecord, decimalSeparator: string): unknown[] {
  const { startAt, endAt, utcOffsetMinutes, tags, note, lat, lng } = entry;
  const offsetMinutes = Math.round(utcOffsetMinutes ?? getDeviceUtcOffsetMinutes(startAt));
  const cells = {
    ...record,
    startAt: formatLocalTimestamp(startAt, offsetMinutes),
    endAt: endAt === null ? null : formatLocalTimestamp(endAt, offsetMinutes),
    tags: escapeCellText(formatTagList(tags)),
    note: escapeCellText(note),
    lat: lat?.toString().replace('.', decimalSeparator),
    lng: lng?.toString().replace('.', decimalSeparator),
  };
  return COLUMNS.map((column) => cells[column]);
}

/**
 * Returns the text of a CSV export. Its BOM makes Excel read it as UTF-8. In a region that
 * `usesDecimalComma`, spreadsheets expect semicolons between the cells.
 */
export function buildCsvExport(sortedEntries: readonly Entry[], usesDecimalComma = false): string {
  const [delimiter, decimalSeparator] = usesDecimalComma ? [';', ','] : [',', '.'];
  const buildRecord = createRecordBuilder(sortedEntries);
  const rows = sortedEntries.map((entry) => buildRow(entry, buildRecord(entry), decimalSeparator));
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse([COLUMNS, ...rows], { delimiter })}\r\n`;
}
