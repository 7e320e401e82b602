import { createSeededKeyValueStore } from '../../../dev/fakes/createSeededKeyValueStore';
import { buildEntries, buildEntry, TEST_NOW } from '../../../test/buildEntry';
import { compareEntries } from '../../entries/sortedEntries';
import { openStores } from '../../storage/openStores';
import { PartitionTooLargeError } from '../../storage/partitions';
import { DAY_MS } from '../../utils/timeUnits';
import { importEntries } from '../importEntries';

async function openLog(entries) {
  const keyValueStore = createSeededKeyValueStore(entries);
  const stores = await openStores(keyValueStore, () => TEST_NOW);
  keyValueStore.writtenKeys.length = 0;
  return { keyValueStore, ...stores };
}

it.each([
  [1, 'imported', { importedCount: 1, unchangedCount: 0 }],
  [0, 'stored', { importedCount: 0, unchangedCount: 1 }],
  [-1, 'stored', { importedCount: 0, unchangedCount: 1 }],
])(
  'with an updatedAt difference of %i ms, keeps the %s copy',
  async (differenceMs, note, expectedCounts) => {
    const entry = buildEntry({ note: 'stored' });
    const { entryStore } = await openLog([entry]);

    const counts = await importEntries(entryStore, [
      { ...entry, note: 'imported', updatedAt: entry.updatedAt + differenceMs },
    ]);

    expect(counts).toEqual(expectedCounts);
    expect(entryStore.getState().entries).toMatchObject([{ note }]);
  },
);

it('restores a deleted entry with an updatedAt later than its tombstone', async () => {
  const entry = buildEntry({ note: 'kept', syncState: 'synced' });
  const { entryStore } = await openLog([entry]);
  await entryStore.deleteEntries([entry.id]);

  await importEntries(entryStore, [entry]);

  expect(entryStore.getState().entries).toEqual([
    { ...entry, updatedAt: TEST_NOW + 1, syncState: 'pending' },
  ]);
});

it('gives an added entry a new updatedAt while sync is on', async () => {
  const entry = buildEntry();
  const { entryStore, settingsStore } = await openLog([]);
  await settingsStore.updateSettings({ syncOn: true });

  await importEntries(entryStore, [entry]);

  expect(entryStore.getState().entries).toEqual([
    { ...entry, updatedAt: TEST_NOW, syncState: 'pending' },
  ]);
});

it('writes each partition once and reports progress between batches', async () => {
  const { entryStore, keyValueStore } = await openLog([]);
  const onProgress = jest.fn();

  await importEntries(entryStore, buildEntries({ count: 5000 }), onProgress);

  expect(keyValueStore.writtenKeys).toHaveLength(entryStore.getState().storedMonths.length);
  expect(onProgress.mock.calls).toEqual([[1 / 3], [2 / 3]]);
});

it('writes nothing if a month in the last batch would be too large', async () => {
  const { entryStore, keyValueStore } = await openLog([]);
  const entries = [
    ...buildEntries({ count: 2500, lastStartAt: TEST_NOW - 60 * DAY_MS }),
    ...buildEntries({ count: 1000, intervalMs: 1, note: '便'.repeat(500) }),
  ];

  await expect(importEntries(entryStore, entries)).rejects.toThrow(PartitionTooLargeError);

  expect(keyValueStore.writtenKeys).toEqual([]);
});

describe('a write failure', () => {
  const storedEntries = buildEntries({ count: 4, intervalMs: 31 * DAY_MS });
  const [first, second, ...untouchedEntries] = storedEntries;
  // Two stored entries swap months, and three are added.
  const fileEntries = [
    { ...first, startAt: second.startAt, updatedAt: TEST_NOW },
    { ...second, startAt: first.startAt, updatedAt: TEST_NOW },
    ...buildEntries({ count: 3, intervalMs: 200 * DAY_MS, lastStartAt: TEST_NOW }),
  ];
  const expectedEntries = [...untouchedEntries, ...fileEntries].sort(compareEntries);

  it('at any step loses no entry, and repeating the import completes it', async () => {
    const referenceLog = await openLog(storedEntries);
    await importEntries(referenceLog.entryStore, fileEntries);
    const writeCount = referenceLog.keyValueStore.writtenKeys.length;
    expect(writeCount).toBeGreaterThanOrEqual(5);

    for (let writeIndex = 0; writeIndex < writeCount; writeIndex++) {
      for (const shouldRestart of [false, true]) {
        const { entryStore, keyValueStore } = await openLog(storedEntries);
        keyValueStore.shouldFailWrite = () => keyValueStore.writtenKeys.length === writeIndex;
        await expect(importEntries(entryStore, fileEntries)).rejects.toThrow('Injected');
        keyValueStore.shouldFailWrite = () => false;

        const restartedStore = (await openStores(keyValueStore)).entryStore;
        expect(storedEntries.filter(({ id }) => !restartedStore.findEntry(id))).toEqual([]);

        await importEntries(shouldRestart ? restartedStore : entryStore, fileEntries);
        const finalStore = (await openStores(keyValueStore)).entryStore;
        expect(finalStore.getState().entries).toEqual(expectedEntries);
      }
    }
  });
});
