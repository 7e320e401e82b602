import fc from 'fast-check';
import Papa from 'papaparse';
import { buildEntries, buildEntry, TEST_NOW } from '../../../test/buildEntry';
import { setDeviceLocale } from '../../../test/deviceState';
import { importFiles } from '../../../test/importFiles';
import { CHOICE_VALUES, SHAPES } from '../../entries/entry';
import { compareEntries } from '../../entries/sortedEntries';
import { getTagKey } from '../../entries/tags';
import { MAX_DURATION_MS, MIN_START_AT } from '../../entries/validateEntryDraft';
import { i18n } from '../../i18n/i18n';
import { buildCsvExport } from '../csvExport';
import { buildJsonExport } from '../jsonExport';

const RUN_COUNT = Number(process.env.FUZZ_RUN_COUNT ?? 10);
const LOCALES = ['en-US', 'es-ES', 'pt-BR', 'de-DE', 'fr-FR', 'zh-CN'];
const SPECIAL_TEXTS = [
  ...'=+-@\'",;|，\t\r\n \0\ufeff\u2028[]\\',
  'N/A',
  'null',
  '["a"]',
  '[legacy: a=b]',
];

function generateNullable(arbitrary) {
  return fc.option(arbitrary, { nil: null });
}

function generateText(minLength, maxLength) {
  const part = fc.oneof(
    fc.constantFrom(...SPECIAL_TEXTS),
    fc.string({ unit: 'binary', minLength: 1 }),
  );
  return fc
    .array(part, { minLength, maxLength: 5 })
    .map((parts) => [...parts.join('')].slice(0, maxLength).join(''));
}

/** Adding 0 turns -0, which JSON cannot hold, into 0. */
function generateDegrees(max) {
  return fc.double({ min: -max, max, noNaN: true }).map((value) => value + 0);
}

const timestampArbitrary = fc.integer({ min: MIN_START_AT, max: TEST_NOW });
const entryArbitrary = fc
  .record({
    id: fc.uuid(),
    startAt: timestampArbitrary,
    createdAt: timestampArbitrary,
    updatedAt: timestampArbitrary,
    durationMs: generateNullable(fc.integer({ min: 1, max: MAX_DURATION_MS })),
    utcOffsetMinutes: generateNullable(fc.integer({ min: -840, max: 840 })),
    coordinates: generateNullable(
      fc.record({ lat: generateDegrees(90), lng: generateDegrees(180) }),
    ),
    ...Object.fromEntries(
      Object.entries({ shape: SHAPES, ...CHOICE_VALUES }).map(([field, values]) => [
        field,
        generateNullable(fc.constantFrom(...values)),
      ]),
    ),
    blood: fc.boolean(),
    mucus: fc.boolean(),
    stickyToilet: fc.boolean(),
    tags: fc.uniqueArray(generateText(1, 40), { maxLength: 3, selector: getTagKey }),
    note: fc.oneof(
      generateText(0, 500),
      fc.string({ unit: 'binary', maxLength: 500, size: 'max' }),
    ),
  })
  .map(({ durationMs, coordinates, ...fields }) =>
    buildEntry({ ...fields, ...coordinates, endAt: durationMs && fields.startAt + durationMs }),
  );
const logArbitrary = fc
  .uniqueArray(entryArbitrary, { minLength: 1, selector: ({ id }) => id })
  .map((entries) => entries.sort(compareEntries));

describe.each(LOCALES)('in locale %s', (locale) => {
  const usesDecimalComma = (0.5).toLocaleString(locale).includes(',');

  it.each([
    ['JSON', (entries) => buildJsonExport(entries, TEST_NOW)],
    ['CSV', (entries) => buildCsvExport(entries, usesDecimalComma)],
  ])('round-trips every field through %s', async (_format, buildExport) => {
    setDeviceLocale(locale);
    await i18n.changeLanguage(locale);

    await fc.assert(
      fc.asyncProperty(logArbitrary, async (entries) => {
        expect((await importFiles(buildExport(entries))).entries).toEqual(entries);
      }),
      { seed: LOCALES.indexOf(locale), numRuns: RUN_COUNT },
    );
  });
});

it.each(['=1+1', '+49 30', '-', '@home', '\t=1', "'=1"])(
  'exports the note and tag %j as text and imports them unchanged',
  async (text) => {
    const entries = [buildEntry({ note: text, tags: [text] })];

    const csvText = buildCsvExport(entries);

    const [{ note, tags }] = Papa.parse(csvText, { header: true }).data;
    expect(note).toBe(`'${text}`);
    expect(tags).toMatch(/^['[]/);
    expect((await importFiles(csvText)).entries).toEqual(entries);
  },
);

it('writes semicolons and decimal commas when usesDecimalComma is set', () => {
  expect(buildCsvExport([buildEntry({ lat: 52.5, lng: -13.25 })], true)).toContain(';52,5;-13,25;');
});

it('exports isGolden for each month’s tenth entry', () => {
  const { entries } = JSON.parse(buildJsonExport(buildEntries({ count: 21 }), TEST_NOW));

  expect(entries.flatMap(({ isGolden }, index) => (isGolden ? index + 1 : []))).toEqual([10, 20]);
});

it('round-trips multi-line notes across the CSV reader’s chunk boundaries', async () => {
  const entries = buildEntries({ count: 1001, note: 'a "b",\n'.repeat(30) });

  expect((await importFiles(buildCsvExport(entries))).entries).toEqual(entries);
});

it('takes utcOffsetMinutes from startAt when a spreadsheet has reformatted its cell', async () => {
  const entries = [buildEntry({ utcOffsetMinutes: -300 })];

  const csvText = buildCsvExport(entries).replace(',-300,', ',(300),');

  expect((await importFiles(csvText)).entries).toEqual(entries);
});
