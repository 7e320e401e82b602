import { parseLocalTime, TEST_NOW } from '../../../test/buildEntry';
import { importFiles, parseText } from '../../../test/importFiles';

function expectStartTimes({ entries }, ...localTimes) {
  expect(entries.map(({ startAt }) => startAt)).toEqual(localTimes.map(parseLocalTime));
}

describe('date order', () => {
  const AMBIGUOUS_TEXT = 'Date,Type\n03/04/2025 8:00,4';

  it('asks when no row decides it', () => {
    const { entries, analysis } = parseText(AMBIGUOUS_TEXT);

    expect(entries).toEqual([]);
    expect(analysis).toMatchObject({ openQuestion: 'dateOrder', ambiguousDate: { rowNumber: 2 } });
  });

  it.each([
    ['dayFirst', '2025-04-03T08:00'],
    ['monthFirst', '2025-03-04T08:00'],
  ])('applies the answer %s', (dateOrder, expectedTime) => {
    expectStartTimes(parseText(AMBIGUOUS_TEXT, { dateOrder }), expectedTime);
  });

  it('applies a part over 12 in the last row to the whole file', () => {
    const result = parseText(`${AMBIGUOUS_TEXT}\n13/04/2025 9:00,4`);

    expectStartTimes(result, '2025-04-03T08:00', '2025-04-13T09:00');
  });

  it('asks when two rows disagree', () => {
    const { analysis } = parseText(`${AMBIGUOUS_TEXT}\n13/04/2025,4\n04/14/2025,4`);

    expect(analysis.openQuestion).toBe('dateOrder');
  });
});

describe('column selection', () => {
  it('asks which of two unknown columns of dates to use', () => {
    const text = 'Noted,Went,Type\n2025-03-15 9:00,2025-03-14 8:00,4';

    expect(parseText(text).analysis.openQuestion).toBe('dateColumn');
    expectStartTimes(parseText(text, { selection: { date: 1 } }), '2025-03-14T08:00');
  });

  it('asks for the shape column instead of guessing it from its numbers', () => {
    const text = 'Date,Grade\n2025-03-14 8:00,4';

    expect(parseText(text).analysis.openQuestion).toBe('shapeColumn');
    expect(parseText(text, { selection: { shape: 1 } }).entries).toMatchObject([
      { shape: 4, note: '' },
    ]);
  });

  it('converts no row of a bank statement', () => {
    const { entries } = parseText('Date,Type,Description,Amount\n2025-03-14,Debit,Bakery,4.20');

    expect(entries).toEqual([]);
  });
});

it.each([
  ['no header', '2025-03-14 08:05,Type 4'],
  ['no header and a time column', '2025-03-14,8:05 AM,Type 4'],
  ['a key beside it', 'Date,Type,,Bristol key\n2025-03-14 8:05,4,,Type 1 - hard lumps'],
  ['year, month and day columns', 'Year,Month,Day,Time,Type\n2025,March,14,8:05,4'],
  ['an AM/PM column', 'Date,Time,AM/PM,Type\n2025-03-14,8:05,AM,4'],
  ['a start column named "Von"', 'Datum;Von;Bis;Typ\n14.03.2025;8:05;8:10;4'],
  ['serial numbers', 'Date,Time,Type\n45730,0.336805556,4'],
  ['spaces before quotes', 'Date, Type, Note\n"March 14, 2025 8:05", 4, "a, b"'],
  ['a repeated header', 'Date,Type\n2025-03-14 8:05,4\nDate,Type'],
  ['only a submission time', 'Timestamp,When?,Type\n3/14/2025 8:05:00,,Type 4'],
])('reads a table with %s', (_description, text) => {
  expect(parseText(text)).toMatchObject({
    entries: [{ startAt: parseLocalTime('2025-03-14T08:05'), shape: 4 }],
    skippedRows: [],
  });
});

it('reads the rows above a repeated header that has an added column', () => {
  const { entries } = parseText('Date,Type,\n2025-03-14,4,\nDate,Type,Blood\n2025-04-14,5,yes');

  expect(entries).toMatchObject([
    { shape: 4, blood: false },
    { shape: 5, blood: true },
  ]);
});

it.each([
  ['x', '', true],
  ['x', '✓', false],
  ['O', 'N', true],
  ['O', 'Y', false],
])('reads "%s" in a column that also has "%s" as %s', (text, otherText, expectedValue) => {
  const { entries } = parseText(`Date,Blood\n2025-03-14,${text}\n2025-03-15,${otherText}`);

  expect(entries[0].blood).toBe(expectedValue);
});

it('reports each skipped row with the number that a spreadsheet shows', () => {
  const lines = [
    'My diary',
    'Date,Note,Type',
    '2025-03-14,"two\nlines",4',
    '',
    ',,4',
    '2025-02-30,,4',
    'March 14,,4',
    '2099-01-01,,4',
    '1925-01-01,,4',
    '2025-03-15,,BNO',
    '2025-03-16,a,b,4',
    'April 2025,,',
  ];

  const { entries, skippedRows } = parseText(lines.join('\n'));

  expect(entries).toHaveLength(1);
  expect(skippedRows).toEqual([
    { rowNumber: 5, reason: 'missingDate' },
    { rowNumber: 6, reason: 'invalidDate', detail: '2025-02-30' },
    { rowNumber: 7, reason: 'missingYear', detail: 'March 14' },
    { rowNumber: 8, reason: 'startInFuture' },
    { rowNumber: 9, reason: 'startTooEarly' },
    { rowNumber: 10, reason: 'noStool' },
    { rowNumber: 11, reason: 'tooManyCells' },
    { rowNumber: 12, reason: 'invalidDate', detail: 'April 2025' },
  ]);
});

it('gives the date above to rows with a time only when shouldRepeatDates is set', () => {
  const text = 'Date,Time,Type\n2025-03-14,8:00,4\n,13:00,5\n"""",21:00,6\n,,3';

  const result = parseText(text, { shouldRepeatDates: true });

  expectStartTimes(parseText(text), '2025-03-14T08:00');
  expectStartTimes(result, '2025-03-14T08:00', '2025-03-14T13:00', '2025-03-14T21:00');
  expect(result.skippedRows).toEqual([{ rowNumber: 5, reason: 'missingDate' }]);
});

it('does not put a row of today without a time in the future', () => {
  expect(parseText('Date,Type\n2026-03-18,4').entries[0].startAt).toBe(TEST_NOW);
});

it('restores an unquoted comma in a final note', () => {
  const { entries } = parseText('Date,Type,Note\n2025-03-14 8:00,4,coffee, then toast');

  expect(entries[0].note).toBe('coffee, then toast');
});

describe('derived ids', () => {
  it('keeps two identical rows as two entries, and adds only the new row of an overlapping file', async () => {
    const text = 'Date,Type\n2025-03-14 8:00,4\n2025-03-14 8:00,4';

    const { counts } = await importFiles(text, `${text}\n2025-03-15 8:00,4`);

    expect(counts).toEqual([
      { importedCount: 2, unchangedCount: 0 },
      { importedCount: 1, unchangedCount: 2 },
    ]);
  });

  it.each([
    ['an added column', 'Date,Type,Note,Mood\n2025-03-14 8:00,4,un café,calm'],
    ['another column order', 'Note,Type,Date\nun café,4,2025-03-14 8:00'],
    [
      'decomposed accents and no-break spaces',
      'Date,Type,Note\n2025-03-14 8:00,4,un\u00a0cafe\u0301',
    ],
  ])('recognises an imported row in a file with %s', async (_description, text) => {
    const { entries } = await importFiles('Date,Type,Note\n2025-03-14 8:00,4,un café', text);

    expect(entries).toHaveLength(1);
  });

  it('does not merge the rows of two files that share a row counter', async () => {
    const { entries } = await importFiles(
      'id,Date,Type\n1,2024-03-14,4',
      'id,Date,Type\n1,2025-03-14,4',
    );

    expect(entries).toHaveLength(2);
  });
});
