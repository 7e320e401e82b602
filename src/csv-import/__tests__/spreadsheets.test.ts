import { lightFormat } from 'date-fns/lightFormat';
import { parseLocalTime } from '../../../test/buildEntry';
import { parseText, readCsvFixture } from '../../../test/importFiles';
import { EMPTY_DETAILS } from '../../entries/entry';
import EXPECTED_LINES from './fixtures/expectedLines.json';

/** Returns the local start time and each recorded value. */
function describeEntry(entry) {
  const values = ['durationSec', ...Object.keys(EMPTY_DETAILS)]
    .filter((field) => entry[field] && String(entry[field]) !== '')
    .map((field) => `${field}:${entry[field]}`);
  return [lightFormat(entry.startAt, 'yyyy-MM-dd HH:mm'), ...values].join(' ');
}

it.each(['en', 'es', 'pt', 'de', 'fr', 'zh'])(
  'reads the same two visits in language "%s"',
  (language) => {
    expect(parseText(readCsvFixture(`spreadsheet-${language}.csv`)).entries).toMatchObject([
      {
        startAt: parseLocalTime('2024-03-09T15:05'),
        durationSec: 270,
        shape: 4,
        color: 'darkBrown',
        blood: false,
      },
      {
        startAt: parseLocalTime('2024-03-13T08:00'),
        durationSec: 720,
        shape: 6,
        color: 'yellow',
        blood: true,
      },
    ]);
  },
);

it.each(Object.entries(EXPECTED_LINES))(
  'reads or keeps every value of %s',
  (fileName, expectedLines) => {
    const { entries, skippedRows } = parseText(readCsvFixture(fileName));

    expect([
      ...entries.map(describeEntry),
      ...skippedRows.map(({ rowNumber, reason }) => `row ${rowNumber} skipped: ${reason}`),
    ]).toEqual(expectedLines);
  },
);
