import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createPickedFile } from '../dev/fakes/FakeFilePicker';
import { InMemoryKeyValueStore } from '../dev/fakes/InMemoryKeyValueStore';
import { parseImportText, readFileText } from '../src/file-import/readImportFile';
import { importEntries } from '../src/import-export/importEntries';
import { openStores } from '../src/storage/openStores';
import { runSynchronously } from '../src/utils/incrementalTask';
import { TEST_NOW } from './buildEntry';

export function readCsvFixture(fileName) {
  const fixtureDirectory = path.join(__dirname, '../src/csv-import/__tests__/fixtures');
  return readFileSync(path.join(fixtureDirectory, fileName), 'utf8');
}

export function parseText(text, options = {}) {
  return runSynchronously(parseImportText(text, options, TEST_NOW));
}

/** Decodes and parses `content`, which is bytes or a string that is first encoded as UTF-8. */
export async function parseFile(content) {
  return parseText(await readFileText(createPickedFile('log', content)));
}

/** Returns the entry of a CSV file with one row, whose cells are the values of `cellsByHeader`. */
export function parseCsvRow(cellsByHeader) {
  const lines = [Object.keys(cellsByHeader), Object.values(cellsByHeader)].map((cells) =>
    cells.map((cell) => `"${cell.replaceAll('"', '""')}"`).join(),
  );
  return parseText(lines.join('\n')).entries[0];
}

/** Imports each of `contents` into an empty log. Returns the log and each file's counts. */
export async function importFiles(...contents) {
  const { entryStore } = await openStores(new InMemoryKeyValueStore());
  const counts = [];
  for (const content of contents) {
    counts.push(await importEntries(entryStore, (await parseFile(content)).entries));
  }
  return { entries: entryStore.getState().entries, counts };
}
