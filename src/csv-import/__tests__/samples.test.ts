import { format } from 'date-fns/format';
import Papa from 'papaparse';
import { parseLocalTime } from '../../../test/buildEntry';
import { importFiles, parseFile, parseText, readCsvFixture } from '../../../test/importFiles';
import { SHAPES } from '../../entries/entry';

const DATE_PATTERN = /^(\d{4})-(\d\d)-(\d\d)|^(\d+)\/(\d+)\/(\d{4})/;

function mapCells(rows, convertCell) {
  return Papa.unparse(rows.map((cells) => cells.map(convertCell)));
}

function formatDates(rows, pattern) {
  return mapCells(rows, (cell) =>
    cell.replace(DATE_PATTERN, (text) => format(new Date(text.replaceAll('-', '/')), pattern)),
  );
}

const SERIALIZERS = {
  semicolons: (rows) => Papa.unparse(rows, { delimiter: ';' }),
  tabs: (rows) => Papa.unparse(rows, { delimiter: '\t' }),
  'a UTF-8 BOM': (rows) => `\ufeff${Papa.unparse(rows, { quotes: true })}`,
  'UTF-16LE': (rows) => Buffer.from(`\ufeff${Papa.unparse(rows)}`, 'utf16le'),
  'UTF-16BE': (rows) => Buffer.from(`\ufeff${Papa.unparse(rows)}`, 'utf16le').swap16(),
  'Windows-1252': (rows) => Buffer.from(Papa.unparse(rows).replace('💩', '??'), 'latin1'),
  LF: (rows) => Papa.unparse(rows, { newline: '\n' }),
  CRLF: (rows) => Papa.unparse(rows).replace(/\r?\n/g, '\r\n'),
  CR: (rows) => Papa.unparse(rows).replace(/\r?\n/g, '\r'),
  'upper case': (rows) => Papa.unparse(rows).toUpperCase(),
  'lower case': (rows) => Papa.unparse(rows).toLowerCase(),
  'padded cells': (rows) => mapCells(rows, (cell) => ` ${cell} `),
  'dd.MM.yyyy': (rows) => formatDates(rows, 'dd.MM.yyyy'),
  'M/d/yy': (rows) => formatDates(rows, 'M/d/yy'),
  'yyyy/M/d': (rows) => formatDates(rows, 'yyyy/M/d'),
  'd-MMM-yy': (rows) => formatDates(rows, 'd-MMM-yy'),
  'EEEE, MMMM do, yyyy': (rows) => formatDates(rows, 'EEEE, MMMM do, yyyy'),
  'title rows': (rows) => Papa.unparse([['My log'], ['Exported', '2026-01-31'], [], ...rows]),
  'empty rows': (rows) => Papa.unparse(rows.flatMap((cells) => [cells, [], cells.map(() => '')])),
};

function foldNotes(entries) {
  return entries.map((entry) => ({ ...entry, note: entry.note.toLowerCase() }));
}

describe.each([
  ['poop-tracker.csv', 0, [1, 1, 1, 4, 1, 1, 1, 0], '2024-03-09T07:42', '2024-03-20T07:59'],
  [
    'poop-tracker-later-export.csv',
    0,
    [1, 1, 2, 5, 2, 1, 1, 0],
    '2024-03-09T01:42',
    '2024-03-25T07:44',
  ],
  ['poopify.csv', 1, [1, 1, 1, 2, 1, 1, 1, 1], '2025-04-11T07:31', '2025-04-19T07:55'],
  ['google-forms.csv', 0, [1, 1, 2, 3, 2, 1, 0, 0], '2023-05-09T08:05', '2023-05-19T12:25'],
])('%s', (fileName, skippedCount, shapeCounts, firstStart, lastStart) => {
  const text = readCsvFixture(fileName);

  it('has the expected counts and date span', async () => {
    const { entries } = await importFiles(text);

    expect(parseText(text).skippedRows).toHaveLength(skippedCount);
    expect(
      [...SHAPES, null].map((shape) => entries.filter((entry) => entry.shape === shape).length),
    ).toEqual(shapeCounts);
    expect(entries[0].startAt).toBe(parseLocalTime(firstStart));
    expect(entries.at(-1).startAt).toBe(parseLocalTime(lastStart));
  });

  it('adds nothing on a second import', async () => {
    const { entries, counts } = await importFiles(text, text);

    expect(counts[1]).toEqual({ importedCount: 0, unchangedCount: entries.length });
  });

  it.each(Object.keys(SERIALIZERS))('gives the same entries and ids with %s', async (name) => {
    const rows = Papa.parse(text, { skipEmptyLines: true }).data;

    const { entries, skippedRows } = await parseFile(SERIALIZERS[name](rows));

    expect(foldNotes(entries)).toEqual(foldNotes(parseText(text).entries));
    expect(skippedRows).toHaveLength(skippedCount);
  });
});

it('keeps the stored times when a later Poop Tracker export has shifted them', async () => {
  const { entries, counts } = await importFiles(
    readCsvFixture('poop-tracker.csv'),
    readCsvFixture('poop-tracker-later-export.csv'),
  );

  expect(counts[1]).toEqual({ importedCount: 3, unchangedCount: 10 });
  expect(entries).toHaveLength(13);
  expect(entries[0].startAt).toBe(parseLocalTime('2024-03-09T07:42'));
});

it('keeps each approximate Poop Tracker value in the note', () => {
  expect(parseText(readCsvFixture('poop-tracker.csv')).entries[6]).toMatchObject({
    color: 'brown',
    amount: 'large',
    urgency: 'strong',
    pain: 'some',
    note: 'lentil soup, two bowls [legacy: color=Very Light Brown; quantity=Very Large; urgency=Urgent; pain=Yes]',
  });
});

it('reports the skipped row, unknown columns and unknown value of the Poopify export', () => {
  const { skippedRows, analysis } = parseText(readCsvFixture('poopify.csv'));

  expect(skippedRows).toEqual([{ rowNumber: 4, reason: 'noStool' }]);
  expect(analysis.unknownValues).toEqual([{ name: 'Color', value: 'Ochre' }]);
  expect(analysis.unknownColumns.map(({ name }) => name)).toEqual([
    'Secondary Consistency',
    'Does it float?',
    'Medication related to this activity',
    'Food information',
  ]);
});

it('reads the Timestamp of a form as createdAt', () => {
  expect(parseText(readCsvFixture('google-forms.csv')).entries[3]).toMatchObject({
    startAt: parseLocalTime('2023-05-11T22:15'),
    createdAt: parseLocalTime('2023-05-12T09:41:09'),
  });
});
