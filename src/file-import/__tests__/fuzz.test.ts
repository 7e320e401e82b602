import { createPickedFile } from '../../../dev/fakes/FakeFilePicker';
import { createRandom } from '../../../dev/samples/createRandom';
import { generateLog } from '../../../dev/samples/sampleLogs';
import { TEST_NOW } from '../../../test/buildEntry';
import { parseText } from '../../../test/importFiles';
import { i18n } from '../../i18n/i18n';
import { buildCsvExport } from '../../import-export/csvExport';
import { ImportError } from '../../import-export/ImportError';
import { buildJsonExport } from '../../import-export/jsonExport';
import { getRefusalMessage, getSkipMessage } from '../importMessages';
import { readFileText } from '../readImportFile';

const RUN_COUNT = Number(process.env.FUZZ_RUN_COUNT ?? 150);
const TOKENS = [
  ...'",;\t\r\n\0\\{}[]:-.=0💩\ufeff',
  ...'null 1e999 -1 9999 0000 __proto__ constructor \\ud800 13/13/13 [legacy:'.split(' '),
];
const ENTRIES = generateLog({ entryCount: 5, dailyCounts: [2], seed: 1 }, TEST_NOW).map(
  (entry, index) => (index === 1 ? { ...entry, note: '="café",\n便', tags: ['a,b'] } : entry),
);

/** Replaces a random byte range with nothing, a token, a digit, a random byte or copies of itself. */
function mutateBytes(bytes, random) {
  const startIndex = random.getInteger(0, bytes.length);
  const endIndex = startIndex + random.pickItem([0, 1, 1, 1, 1, 2, 4, 30, 300, bytes.length]);
  const replacement = random.pickItem([
    [],
    [Buffer.from(random.pickItem(TOKENS).repeat(random.pickItem([1, 1, 2, 1000])))],
    [Buffer.from(String(random.getInteger(0, 9)))],
    [Buffer.of(random.getInteger(0, 255))],
    Array(3).fill(bytes.subarray(startIndex, endIndex)),
  ]);
  return Buffer.concat([bytes.subarray(0, startIndex), ...replacement, bytes.subarray(endIndex)]);
}

function parseWithMessages(text) {
  try {
    const { entries, skippedRows } = parseText(text);
    return { entries, messages: skippedRows.map((row) => getSkipMessage(row, i18n.t)) };
  } catch (error) {
    if (!(error instanceof ImportError)) {
      throw new Error(`Parsing ${JSON.stringify(text)} crashed`, { cause: error });
    }
    return { entries: [], messages: [getRefusalMessage(error, i18n.t)] };
  }
}

it.each([
  ['JSON', buildJsonExport(ENTRIES, TEST_NOW)],
  ['CSV', buildCsvExport(ENTRIES)],
])(
  'gives valid entries or a message for each mutated %s export',
  async (_format, exportText) => {
    const random = createRandom(7);

    for (let runIndex = 0; runIndex < RUN_COUNT; runIndex++) {
      let bytes = Buffer.from(exportText);
      for (let mutationCount = random.getInteger(1, 3); mutationCount > 0; mutationCount--) {
        bytes = mutateBytes(bytes, random);
      }

      const { entries, messages } = parseWithMessages(
        await readFileText(createPickedFile('log', bytes)),
      );

      expect(parseText(buildJsonExport(entries, TEST_NOW))).toEqual({ entries, skippedRows: [] });
      expect(messages.filter((message) => message.startsWith('importExport.'))).toEqual([]);
    }
  },
  1000 * RUN_COUNT,
);
