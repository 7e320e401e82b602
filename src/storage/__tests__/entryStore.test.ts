import { createSeededKeyValueStore } from '../../../dev/fakes/createSeededKeyValueStore';
import { buildEntries, buildEntry, TEST_NOW } from '../../../test/buildEntry';
import { HOUR_MS } from '../../utils/timeUnits';
import { openStores } from '../openStores';
import { MAX_PARTITION_BYTES } from '../partitions';

const JANUARY_AT = Date.UTC(2026, 0, 15);

async function openEntryStore(keyValueStore) {
  return (await openStores(keyValueStore, () => TEST_NOW)).entryStore;
}

async function setUpStore(entries) {
  const keyValueStore = createSeededKeyValueStore(entries);
  return { keyValueStore, entryStore: await openEntryStore(keyValueStore) };
}

async function readLogState(keyValueStore) {
  return (await openEntryStore(keyValueStore)).getState();
}

it('writes one partition when an entry is saved into a log of 10,000', async () => {
  const { keyValueStore, entryStore } = await setUpStore(buildEntries({ count: 10_000 }));

  await entryStore.saveEntry(buildEntry());

  expect(keyValueStore.writtenKeys).toEqual(['entries/2026-03']);
});

it('keeps each value under half the limit at 50,000 entries, 24 a day with full notes', () => {
  const entries = buildEntries({ count: 50_000, intervalMs: HOUR_MS, note: 'a'.repeat(500) });

  const { values } = createSeededKeyValueStore(entries);

  const byteCounts = [...values.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...byteCounts)).toBeLessThan(MAX_PARTITION_BYTES / 2);
});

it('keeps entries sorted when an earlier one is saved last', async () => {
  const { entryStore } = await setUpStore([buildEntry()]);

  await entryStore.saveEntry(buildEntry({ startAt: JANUARY_AT }));

  expect(entryStore.getState().entries[0].startAt).toBe(JANUARY_AT);
});

it('stores all of 20 concurrent saves', async () => {
  const { keyValueStore, entryStore } = await setUpStore([]);

  await Promise.all(buildEntries({ count: 20 }).map((entry) => entryStore.saveEntry(entry)));

  expect((await readLogState(keyValueStore)).entries).toHaveLength(20);
});

it('rejects a failed write and leaves the state unchanged', async () => {
  const { keyValueStore, entryStore } = await setUpStore([]);
  keyValueStore.shouldFailWrite = () => true;

  await expect(entryStore.saveEntry(buildEntry())).rejects.toThrow('Injected write failure');

  expect(entryStore.getState().entries).toEqual([]);
});

it('completes a save when a change listener throws', async () => {
  const { entryStore } = await setUpStore([]);
  entryStore.addChangeListener(() => {
    throw new Error('Listener failure');
  });

  await expect(entryStore.saveEntry(buildEntry())).resolves.toBeUndefined();
});

describe('an edit that changes the month', () => {
  it('removes the entry from its previous partition', async () => {
    const entry = buildEntry();
    const { keyValueStore, entryStore } = await setUpStore([entry]);

    await entryStore.saveEntry({ ...entry, startAt: JANUARY_AT });

    expect(keyValueStore.values.get('entries/2026-03')).toBe('[]');
  });

  it.each([
    ['entries/2026-01', TEST_NOW],
    ['entries/2026-03', JANUARY_AT],
  ])('leaves exactly one copy when the write of %s fails', async (failingKey, expectedStartAt) => {
    const entry = buildEntry({ startAt: TEST_NOW });
    const { keyValueStore, entryStore } = await setUpStore([entry]);
    keyValueStore.shouldFailWrite = (key) => key === failingKey;

    await expect(entryStore.saveEntry({ ...entry, startAt: JANUARY_AT })).rejects.toThrow();

    const { entries } = await readLogState(keyValueStore);
    expect(entries.map(({ startAt }) => startAt)).toEqual([expectedStartAt]);
  });
});

describe('deletion', () => {
  it('purges a local entry without a tombstone', async () => {
    const entry = buildEntry();
    const { keyValueStore, entryStore } = await setUpStore([entry]);

    await entryStore.deleteEntries([entry.id]);

    expect(await readLogState(keyValueStore)).toMatchObject({ entries: [], tombstones: [] });
  });

  it('leaves a pending tombstone for a synced entry', async () => {
    const entry = buildEntry({ syncState: 'synced' });
    const { keyValueStore, entryStore } = await setUpStore([entry]);

    await entryStore.deleteEntries([entry.id]);

    expect(await readLogState(keyValueStore)).toMatchObject({
      entries: [],
      tombstones: [{ id: entry.id, syncState: 'pending' }],
    });
  });

  it('restores the details with an updatedAt later than the tombstone', async () => {
    const entry = buildEntry({ syncState: 'synced', note: 'kept' });
    const { entryStore } = await setUpStore([entry]);
    const deletedEntries = await entryStore.deleteEntries([entry.id]);
    const [tombstone] = entryStore.getState().tombstones;

    await entryStore.restoreEntries(deletedEntries);

    expect(entryStore.findEntry(entry.id)).toMatchObject({
      note: 'kept',
      updatedAt: tombstone.updatedAt + 1,
    });
  });
});

describe.each([
  ['truncated JSON', '[{"id":"a"'],
  ['an object', '{}'],
  ['an array of other values', '[null]'],
  ['null for a listed key', null],
])('a partition that holds %s', (_title, damagedValue) => {
  function createDamagedStore() {
    const keyValueStore = createSeededKeyValueStore([buildEntry({ startAt: JANUARY_AT })]);
    keyValueStore.values.set('entries/2026-03', damagedValue);
    return keyValueStore;
  }

  it('is reported while the other months open', async () => {
    expect(await readLogState(createDamagedStore())).toMatchObject({
      entries: [{ startAt: JANUARY_AT }],
      unreadableMonths: ['2026-03'],
    });
  });

  it('is not overwritten by a save into its month', async () => {
    const keyValueStore = createDamagedStore();

    await (await openEntryStore(keyValueStore)).saveEntry(buildEntry());

    expect(keyValueStore.values.get('entries/2026-03')).toBe(damagedValue);
    expect((await readLogState(keyValueStore)).entries).toHaveLength(2);
  });
});

it('merges a month in time order after a temporary read failure', async () => {
  const [first, second, third] = buildEntries({ count: 3 });
  const keyValueStore = createSeededKeyValueStore([first, third]);
  keyValueStore.shouldFailRead = (key) => key === 'entries/2026-03';
  await (await openEntryStore(keyValueStore)).saveEntry(second);

  keyValueStore.shouldFailRead = () => false;

  const { entries } = await readLogState(keyValueStore);
  expect(entries.map(({ id }) => id)).toEqual([first.id, second.id, third.id]);
});
