import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { TFunction } from 'i18next';
import { InMemoryKeyValueStore } from '../dev/fakes/InMemoryKeyValueStore';
import { SELECTABLE_KINDS, type ColumnSelection } from '../src/csv-import/assignColumns';
import type { CsvAnalysis, CsvOptions } from '../src/csv-import/csvImport';
import { getExcerpt, getRefusalMessage, getSkipMessage } from '../src/file-import/importMessages';
import { parseImportText, readFileText, type ParsedFile } from '../src/file-import/readImportFile';
import { createI18n } from '../src/i18n/createI18n';
import { importEntries } from '../src/import-export/importEntries';
import { createRecordBuilder } from '../src/import-export/jsonExport';
import { openStores } from '../src/storage/openStores';
import { runSynchronously } from '../src/utils/incrementalTask';

const USAGE =
  'Usage: npm run --silent import:preview -- [--date-order dayFirst|monthFirst] ' +
  '[--date-column N] [--time-column N|none] [--shape-column N|none] [--repeat-dates] FILE...';

const ENCODING_HINT = 'If these names are garbled, save the file as UTF-8 first.';

function parseArguments(): { filePaths: string[]; options: CsvOptions } {
  const stringOption = { type: 'string' } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'date-order': stringOption,
      'date-column': stringOption,
      'time-column': stringOption,
      'shape-column': stringOption,
      'repeat-dates': { type: 'boolean' },
    },
  });
  const dateOrder = values['date-order'];
  const isValidOrder =
    dateOrder === undefined || dateOrder === 'dayFirst' || dateOrder === 'monthFirst';
  if (positionals.length === 0 || !isValidOrder) {
    throw new Error(USAGE);
  }
  const selection: ColumnSelection = {};
  for (const kind of SELECTABLE_KINDS) {
    const value = values[`${kind}-column`];
    if (value !== undefined && !/^(?:[1-9]\d*|none)$/.test(value)) {
      throw new Error(USAGE);
    }
    if (value !== undefined) {
      selection[kind] = value === 'none' ? null : Number(value) - 1;
    }
  }
  return {
    filePaths: positionals,
    options: { dateOrder, selection, shouldRepeatDates: values['repeat-dates'] },
  };
}

/** Returns the question that the app's preview would ask, with the option that answers it. */
function describeOpenQuestion({ openQuestion, ambiguousDate, columns }: CsvAnalysis): string {
  if (openQuestion === 'dateOrder') {
    return `The date "${ambiguousDate?.text}" in row ${ambiguousDate?.rowNumber} is ambiguous. Pass --date-order dayFirst or monthFirst.`;
  }
  const columnList = columns
    .map(({ index, name }) => `${index + 1} "${getExcerpt(name)}"`)
    .join(', ');
  return openQuestion === 'dateColumn'
    ? `The date column was not recognised. Pass --date-column with one of: ${columnList}. ${ENCODING_HINT}`
    : `No shape column was recognised, so this may not be a log. Pass --shape-column with "none" or one of: ${columnList}. ${ENCODING_HINT}`;
}

async function parseFile(filePath: string, options: CsvOptions): Promise<ParsedFile> {
  // npm runs scripts in the project's root. INIT_CWD is the caller's directory.
  const absolutePath = path.resolve(process.env.INIT_CWD ?? '', filePath);
  const text = await readFileText({
    name: filePath,
    sizeBytes: (await stat(absolutePath)).size,
    readBytes: () => readFile(absolutePath),
  });
  const parsedFile = runSynchronously(parseImportText(text, options, Date.now()));
  if (parsedFile.analysis?.openQuestion) {
    throw new Error(describeOpenQuestion(parsedFile.analysis));
  }
  return parsedFile;
}

async function previewImport(t: TFunction): Promise<void> {
  const { filePaths, options } = parseArguments();
  const { entryStore } = await openStores(new InMemoryKeyValueStore());
  let importedCount = 0;
  let skippedCount = 0;
  for (const filePath of filePaths) {
    try {
      const { entries, skippedRows } = await parseFile(filePath, options);
      importedCount += (await importEntries(entryStore, entries)).importedCount;
      skippedCount += skippedRows.length;
      for (const row of skippedRows) {
        console.error(`${filePath}: skipped row ${row.rowNumber}: ${getSkipMessage(row, t)}`);
      }
    } catch (error) {
      throw new Error(`${filePath}: ${getRefusalMessage(error, t) ?? (error as Error).message}`);
    }
  }
  const log = entryStore.getState().entries;
  const entries = log.map(createRecordBuilder(log));
  console.log(JSON.stringify({ importedCount, skippedCount, entries }, null, 2));
}

previewImport(createI18n('en').t).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
