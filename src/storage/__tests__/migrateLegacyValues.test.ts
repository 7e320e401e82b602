import { createSeededKeyValueStore } from '../../../dev/fakes/createSeededKeyValueStore';
import { buildEntries, buildEntry, TEST_NOW } from '../../../test/buildEntry';
import { validateEntryDraft } from '../../entries/validateEntryDraft';
import { DAY_MS } from '../../utils/timeUnits';
import { openStores } from '../openStores';
import { NewerSchemaError, SCHEMA_VERSION_KEY } from '../schemaVersion';

/** One entry in each of January, February and March 2026. */
const LEGACY_ENTRIES = buildEntries({
  count: 3,
  intervalMs: 30 * DAY_MS,
  amount: 'veryLarge',
  odor: 'none',
  note: 'Curry',
});
const MIGRATED_ENTRIES = LEGACY_ENTRIES.map((entry) => ({
  ...entry,
  amount: 'large',
  odor: 'mild',
  note: 'Curry [legacy: amount=veryLarge; odor=none]',
}));

function createStorage(entries, schemaVersion = '1') {
  const keyValueStore = createSeededKeyValueStore(entries);
  keyValueStore.values.set(SCHEMA_VERSION_KEY, schemaVersion);
  return keyValueStore;
}

async function loadEntries(keyValueStore) {
  return (await openStores(keyValueStore)).entryStore.getState().entries;
}

it.each([
  ['amount', 'verySmall', 'tiny'],
  ['amount', 'veryLarge', 'large'],
  ['odor', 'none', 'mild'],
  ['odor', 'veryStrong', 'strong'],
  ['bloating', 'slight', 'some'],
  ['bloating', 'moderate', 'some'],
  ['bloating', 'severe', 'a lot'],
  ['placeGroup', 'office', 'work'],
  ['placeGroup', 'cafe', 'restaurant'],
  ['placeGroup', 'mall', 'shopping'],
  ['placeGroup', 'train', 'transit'],
  ['placeGroup', 'airport', 'transit'],
  ['placeGroup', 'hotel', 'travel'],
  ['placeGroup', 'park', 'outdoors'],
  ['placeGroup', 'gym', 'other'],
])('converts %s "%s" to "%s" and keeps the original', async (field, oldValue, newValue) => {
  const entry = buildEntry({ [field]: oldValue });

  expect(await loadEntries(createStorage([entry]))).toEqual([
    { ...entry, [field]: newValue, note: `[legacy: ${field}=${oldValue}]` },
  ]);
});

it('leaves current values unchanged', async () => {
  const entries = [buildEntry({ amount: 'small', bloating: 'none', placeGroup: 'home' })];

  expect(await loadEntries(createStorage(entries))).toEqual(entries);
});

it('keeps a note of 500 characters whole and valid', async () => {
  const note = 'x'.repeat(500);

  const [entry] = await loadEntries(createStorage([buildEntry({ note, odor: 'none' })]));

  expect(entry.note).toBe(`${note} [legacy: odor=none]`);
  expect(validateEntryDraft(entry, TEST_NOW).note).toBeUndefined();
});

it.each(['entries/2026-01', 'entries/2026-02', 'entries/2026-03', SCHEMA_VERSION_KEY])(
  'loses nothing and appends nothing twice after writing "%s" failed',
  async (failingKey) => {
    const keyValueStore = createStorage(LEGACY_ENTRIES);
    keyValueStore.shouldFailWrite = (key) => key === failingKey;
    await expect(openStores(keyValueStore)).rejects.toThrow('Injected');
    expect(keyValueStore.values.get(SCHEMA_VERSION_KEY)).toBe('1');
    keyValueStore.shouldFailWrite = () => false;

    expect(await loadEntries(keyValueStore)).toEqual(MIGRATED_ENTRIES);
    expect(keyValueStore.values.get(SCHEMA_VERSION_KEY)).toBe('2');
  },
);

it('converts an unreadable partition, and only that one, once it can be read', async () => {
  const keyValueStore = createStorage(LEGACY_ENTRIES);
  keyValueStore.shouldFailRead = (key) => key === 'entries/2026-01';
  expect(await loadEntries(keyValueStore)).toEqual(MIGRATED_ENTRIES.slice(1));
  keyValueStore.shouldFailRead = () => false;
  keyValueStore.writtenKeys.length = 0;

  expect(await loadEntries(keyValueStore)).toEqual(MIGRATED_ENTRIES);
  expect(keyValueStore.writtenKeys).toEqual(['entries/2026-01', SCHEMA_VERSION_KEY]);
});

it('writes nothing over data from a newer version', async () => {
  const keyValueStore = createStorage(LEGACY_ENTRIES, '3');

  await expect(openStores(keyValueStore)).rejects.toThrow(NewerSchemaError);

  expect(keyValueStore.writtenKeys).toEqual([]);
});
