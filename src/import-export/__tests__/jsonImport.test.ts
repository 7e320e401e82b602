import { buildEntry, TEST_NOW } from '../../../test/buildEntry';
import { importFiles, parseText } from '../../../test/importFiles';
import { buildEntryRecord } from '../../entries/entryRecord';
import { buildJsonExport } from '../jsonExport';

const RECORD = buildEntryRecord(buildEntry({ startAt: Date.parse('2026-03-01T08:00Z') }));

function parseRecords(entries, schemaVersion = 2) {
  return parseText(JSON.stringify({ schemaVersion, entries }));
}

it('accepts a record without urgency, pain, mucus, tags and utcOffsetMinutes', () => {
  const { urgency, pain, mucus, tags, utcOffsetMinutes, ...record } = RECORD;

  expect(parseRecords([record]).entries).toMatchObject([
    { id: RECORD.id, urgency: null, pain: null, mucus: false, tags: [], utcOffsetMinutes: null },
  ]);
});

it('accepts the export of an empty log', () => {
  expect(parseText(buildJsonExport([], TEST_NOW))).toEqual({
    entries: [],
    skippedRows: [],
  });
});

it.each([
  ['invalidField', 'shape', { shape: 8 }],
  ['invalidField', 'color', { color: 'blue' }],
  ['invalidField', 'blood', { blood: 'yes' }],
  ['invalidField', 'startAt', { startAt: '2026-02-30T08:00:00Z' }],
  ['invalidField', 'startAt', { startAt: undefined }],
  ['invalidField', 'lng', { lat: 52.5 }],
  ['startInFuture', undefined, { startAt: '2026-03-19T08:00:00Z' }],
  ['endNotAfterStart', undefined, { endAt: RECORD.startAt }],
  ['durationTooLong', undefined, { endAt: '2026-03-01T12:00:01Z' }],
  ['noteTooLong', undefined, { note: 'x'.repeat(501) }],
  ['tagTooLong', undefined, { tags: ['x'.repeat(41)] }],
  ['deleted', undefined, { deletedAt: RECORD.startAt }],
])('skips a row with reason %s and detail %s, and keeps the others', (reason, detail, fields) => {
  const { entries, skippedRows } = parseRecords([RECORD, { ...RECORD, ...fields }]);

  expect(entries).toHaveLength(1);
  expect(skippedRows).toEqual([{ rowNumber: 2, reason, detail }]);
});

it('skips a row that is not an object', () => {
  expect(parseRecords([null]).skippedRows).toEqual([{ rowNumber: 1, reason: 'notAnEntry' }]);
});

it('converts version 1 values and keeps the originals', () => {
  const record = { ...RECORD, amount: 'veryLarge', placeGroup: 'boat', note: 'Ferry' };

  expect(parseRecords([record], 1).entries).toMatchObject([
    {
      amount: 'large',
      placeGroup: 'other',
      note: 'Ferry [legacy: amount=veryLarge; placeGroup=boat]',
    },
  ]);
});

it('keeps two identical rows without an id as two entries, and adds neither twice', async () => {
  const text = JSON.stringify([{ startAt: RECORD.startAt }, { startAt: RECORD.startAt }]);

  expect((await importFiles(text, text)).entries).toHaveLength(2);
});

it('does not replace an entry with an unrelated row that has the same row counter', async () => {
  const texts = ['2025-03-01T08:00:00Z', '2026-03-01T08:00:00Z'].map((startAt) =>
    JSON.stringify([{ id: 1, startAt, updatedAt: startAt }]),
  );

  expect((await importFiles(...texts)).entries).toHaveLength(2);
});

it('derives an id without reading a deeply nested unknown field', () => {
  const nestedArray = '['.repeat(50_000) + ']'.repeat(50_000);
  const text = `[{"startAt": "${RECORD.startAt}", "extra": ${nestedArray}}]`;

  expect(parseText(text).entries).toHaveLength(1);
});
