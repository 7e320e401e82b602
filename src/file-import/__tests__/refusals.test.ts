import Papa from 'papaparse';
import { buildEntries, TEST_NOW } from '../../../test/buildEntry';
import { parseFile } from '../../../test/importFiles';
import { buildCsvExport } from '../../import-export/csvExport';
import { MAX_FILE_BYTES, MAX_ROW_COUNT } from '../../import-export/ImportError';
import { buildJsonExport } from '../../import-export/jsonExport';
import { MAX_PARTITION_BYTES } from '../../storage/partitions';
import { parseImportText, readFileText } from '../readImportFile';

const ENTRIES = buildEntries({ count: 3, note: 'coffee, toast' });

function buildCsvText(rowCount) {
  return `Date,Type\n${'2025-03-14,4\n'.repeat(rowCount)}`;
}

it.each([
  ['an empty file', 'empty', ''],
  ['a header without rows', 'empty', 'Date,Type\n'],
  ['prose', 'notALog', 'Dear diary,\ntoday was fine.'],
  ['a table without dates', 'notALog', 'Name,Phone\nAda,555'],
  ['unrelated JSON', 'notALog', '{"name": "privy"}'],
  ['an array of numbers', 'notALog', '[1, 2]'],
  ['a workbook', 'notText', 'PK\x03\x04\x14\0\x06\0'],
  ['a PDF', 'notText', '%PDF-1.7\n1 0 obj <</Title (Report 2025-03-14)>>'],
  ['unreadable dates', 'unreadableDates', 'Date,Type\nMonday,4'],
  ['tables side by side', 'multipleTables', 'Date,Type,,Date,Type\n2025-03-14,4,,2025-04-14,5'],
  [
    'stacked tables with different columns',
    'multipleTables',
    'Date,Type,Blood\n2025-03-14,4,0\nDate,Blood,Type\n2025-04-14,0,5',
  ],
  ['truncated JSON', 'truncated', buildJsonExport(ENTRIES, TEST_NOW).slice(0, -40)],
  ['JSON below a comment', 'truncated', `// My log\n${buildJsonExport(ENTRIES, TEST_NOW)}`],
  ['a truncated CSV export', 'truncated', buildCsvExport(ENTRIES).slice(0, -40)],
  ['CSV that ends inside quotes', 'unclosedQuote', 'Date,Note\n2025-03-14,"cut o'],
  ['a newer schemaVersion', 'newerVersion', '{"schemaVersion": 3, "entries": []}'],
  [
    'an oversized cell',
    'rowTooLarge',
    `Date,Note\n2025-03-14,${'x'.repeat(MAX_PARTITION_BYTES + 1)}`,
  ],
  ['100,001 CSV rows', 'tooManyRows', buildCsvText(MAX_ROW_COUNT + 1)],
])('refuses %s with code %s', async (_description, code, text) => {
  await expect(parseFile(text)).rejects.toMatchObject({ name: 'ImportError', code });
});

it('refuses a file over 50 MB without reading it', async () => {
  const file = { name: 'video.mp4', sizeBytes: MAX_FILE_BYTES + 1, readBytes: jest.fn() };

  await expect(readFileText(file)).rejects.toMatchObject({ code: 'fileTooLarge' });

  expect(file.readBytes).not.toHaveBeenCalled();
});

it('stops splitting CSV rows soon after the limit', async () => {
  const parseSpy = jest.spyOn(Papa, 'parse');

  await expect(parseFile(buildCsvText(10 * MAX_ROW_COUNT))).rejects.toThrow('tooManyRows');

  const rowCount = parseSpy.mock.results.reduce((sum, { value }) => sum + value.data.length, 0);
  parseSpy.mockRestore();
  expect(rowCount).toBeLessThan(1.05 * MAX_ROW_COUNT);
});

it('refuses 100,001 JSON rows before it validates one', () => {
  const text = JSON.stringify({ schemaVersion: 2, entries: Array(MAX_ROW_COUNT + 1).fill({}) });

  expect(() => parseImportText(text, {}, TEST_NOW).next()).toThrow('tooManyRows');
});
