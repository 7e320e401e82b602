import fc from 'fast-check';
import { generateLog } from '../../../../dev/samples/sampleLogs';
import { TEST_NOW } from '../../../../test/buildEntry';
import { createTombstone } from '../../../entries/revisions';
import { getFirstErrorCode, validateEntryDraft } from '../../../entries/validateEntryDraft';
import { getSyncShard, mergePushedEntries } from '../../../services/SyncStore';
import { buildFileName, buildSyncFile, parseSyncFile } from '../syncFile';

const SHARD = 7;
const UUID = '0f8fad5b-d9cb-469f-a165-70867728950e';
const FUZZ_OPTIONS = { seed: 8, numRuns: 200 };

const entries = generateLog({ entryCount: 4, dailyCounts: [2], seed: 1 }, TEST_NOW).map(
  (entry) => ({ ...entry, id: `07${entry.id.slice(2)}`, note: 'Größe "💩"' }),
);
const rows = mergePushedEntries([], [...entries, createTombstone(entries[0], TEST_NOW)]);
const file = buildSyncFile(SHARD, UUID, rows);

const readContent = () => JSON.parse(new TextDecoder().decode(file.bytes));

/** Parses `bytes` under a name with a matching checksum, so that they reach the validation. */
function parseBytes(bytes) {
  return parseSyncFile({ name: buildFileName(SHARD, UUID, bytes), bytes });
}

function parseContent(content) {
  return parseBytes(new TextEncoder().encode(JSON.stringify(content)));
}

function expectValidRows(parsedRows) {
  for (const { entry } of parsedRows) {
    expect(getFirstErrorCode(validateEntryDraft(entry, Infinity))).toBeUndefined();
    expect(getSyncShard(entry.id)).toBe(SHARD);
  }
  expect(parseSyncFile(buildSyncFile(SHARD, UUID, parsedRows))).toEqual(parsedRows);
}

const mutatedBytesArbitrary = fc
  .tuple(
    fc.noBias(fc.integer({ min: '{"formatVersion":1,'.length, max: file.bytes.length - 1 })),
    fc.constantFrom(0, 1, 2, 40, Infinity),
    fc.array(fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('0179e-."{}[],'))), {
      maxLength: 2,
    }),
  )
  .map(([index, deleteCount, insertedBytes]) => {
    const bytes = [...file.bytes];
    bytes.splice(index, deleteCount, ...insertedBytes);
    return Uint8Array.from(bytes);
  })
  .filter((bytes) => bytes.join() !== file.bytes.join());

it('reads the rows that it wrote', () => {
  expect(parseSyncFile(file)).toEqual(rows);
});

it('refuses a newer formatVersion instead of ignoring the file', () => {
  expect(() => parseContent({ formatVersion: 2 })).toThrow(
    expect.objectContaining({ code: 'newerFormat' }),
  );
});

it('treats every mutated copy as corrupt', () => {
  fc.assert(
    fc.property(mutatedBytesArbitrary, (bytes) => {
      expect(parseSyncFile({ name: file.name, bytes })).toBeNull();
    }),
    FUZZ_OPTIONS,
  );
});

it('returns only valid rows from a mutated copy whose checksum matches', () => {
  fc.assert(
    fc.property(mutatedBytesArbitrary, (bytes) => expectValidRows(parseBytes(bytes) ?? [])),
    FUZZ_OPTIONS,
  );
});

it('keeps the other rows when one field holds an arbitrary value', () => {
  const fieldArbitrary = fc.constantFrom(...Object.keys(readContent().rows[0].entry));
  const valueArbitrary = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.constantFrom('0000-01-01T00:00:00Z', '2026-02-30T00:00:00Z', 'x'.repeat(501), 1e21),
  );
  fc.assert(
    fc.property(fieldArbitrary, valueArbitrary, (field, value) => {
      const content = readContent();
      content.rows.at(-1).entry[field] = value;

      const parsedRows = parseContent(content);

      expect(parsedRows.slice(0, rows.length - 1)).toEqual(rows.slice(0, -1));
      expectValidRows(parsedRows);
    }),
    FUZZ_OPTIONS,
  );
});
