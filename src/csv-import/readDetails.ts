import {
  BOOLEAN_FIELDS,
  CHOICE_VALUES,
  EMPTY_DETAILS,
  type BooleanField,
  type ChoiceField,
  type EntryDetails,
} from '../entries/entry';
import { MAX_LATITUDE, MAX_LONGITUDE } from '../entries/recordLimits';
import { getNoteLength, MAX_NOTE_LENGTH } from '../entries/note';
import { MAX_TAG_COUNT } from '../entries/tags';
import { validateTags } from '../entries/validateEntryDraft';
import { parseTagList, unescapeCellText } from '../import-export/csvCells';
import { memoizeFunction } from '../utils/memoizeFunction';
import type { ColumnMap } from './assignColumns';
import { parseDecimal } from './cellText';
import type { CsvColumn } from './csvTable';
import { createChoiceParser, createFlagParser, type ValueParser } from './parseChoice';
import { createShapeParser } from './parseShape';
import { normalizeLineBreaks, type RowReader } from './RowReader';

const VALUE_FIELDS = [
  'shape',
  ...(Object.keys(CHOICE_VALUES) as ChoiceField[]),
  ...BOOLEAN_FIELDS,
] as const;

type ValueField = (typeof VALUE_FIELDS)[number];

function createValueParser(field: ValueField, { samples }: CsvColumn): ValueParser<unknown> {
  if (field === 'shape') {
    return createShapeParser();
  }
  return field in CHOICE_VALUES
    ? createChoiceParser(field as ChoiceField, samples)
    : createFlagParser(field as BooleanField, samples);
}

function readNote(row: RowReader, { note: column, utcOffsetMinutes }: ColumnMap): string {
  if (column === undefined) {
    return '';
  }
  // In the app's own export, "N/A" and "\r" are the user's text.
  const isOwnExport = utcOffsetMinutes !== undefined;
  const note = unescapeCellText(
    isOwnExport ? (row.cells[column.index] ?? '').trim() : normalizeLineBreaks(row.getText(column)),
  );
  if (note.length <= MAX_NOTE_LENGTH || getNoteLength(note) <= MAX_NOTE_LENGTH) {
    return note;
  }
  const text = Array.from(note.slice(0, 2 * MAX_NOTE_LENGTH))
    .slice(0, MAX_NOTE_LENGTH)
    .join('');
  row.legacyValues.push({ name: column.name, value: note.slice(text.length) });
  return text;
}

function readTags(row: RowReader, column: CsvColumn | undefined): readonly string[] {
  const text = row.getText(column);
  if (text === '') {
    return EMPTY_DETAILS.tags;
  }
  const tags = parseTagList(unescapeCellText(text));
  const validTags = tags.filter((tag) => validateTags([tag]) === undefined).slice(0, MAX_TAG_COUNT);
  if (validTags.length < tags.length) {
    row.keepUnknownText(column);
  }
  return validTags;
}

function readCoordinates(row: RowReader, columns: ColumnMap): { lat: number; lng: number } | null {
  const latText = row.getText(columns.lat);
  const lat = latText === '' ? null : parseDecimal(latText);
  const lng = lat === null ? null : parseDecimal(row.getText(columns.lng));
  if (
    lat !== null &&
    lng !== null &&
    Math.abs(lat) <= MAX_LATITUDE &&
    Math.abs(lng) <= MAX_LONGITUDE
  ) {
    return { lat, lng };
  }
  row.keepUnknownText(columns.lat);
  row.keepUnknownText(columns.lng);
  return null;
}

/** Returns a function that reads a row's details. The note lacks the row's legacy values. */
export function createDetailsReader(columns: ColumnMap): (row: RowReader) => EntryDetails {
  const valueColumns = VALUE_FIELDS.flatMap((field) => {
    const column = columns[field];
    return column
      ? { field, column, parseValue: memoizeFunction(createValueParser(field, column)) }
      : [];
  });

  return (row) => {
    const details = { ...EMPTY_DETAILS };
    // Each parser returns only values of its own field.
    const values: Record<ValueField, unknown> = details;
    valueColumns.forEach(({ field, column, parseValue }) => {
      const text = row.getText(column);
      if (text === '') {
        return;
      }
      const match = parseValue(text);
      if (match === null) {
        row.keepUnknownText(column);
        values[field] = field === 'placeGroup' ? 'other' : values[field];
      } else {
        row.keepText(match.isExact ? undefined : column);
        values[field] = match.value;
      }
    });
    details.tags = readTags(row, columns.tags);
    details.note = readNote(row, columns);
    return Object.assign(details, readCoordinates(row, columns));
  };
}
