import { generateLog } from '../../dev/samples/sampleLogs';
import { createTombstone } from '../../src/entries/revisions';
import { SYNC_SHARDS } from '../../src/services/SyncStore';
import { buildEntry, TEST_NOW } from '../buildEntry';

function sortById(entries) {
  return [...entries].sort((first, second) => first.id.localeCompare(second.id));
}

/** Pulls every page after `since`. */
async function pullAll(store, since = null) {
  const rowsByShard = new Map();
  let page = { cursor: since, hasMore: true };
  while (page.hasMore) {
    page = await store.pull(page.cursor);
    page.entriesByShard.forEach((rows, shard) => rowsByShard.set(shard, rows));
  }
  const rows = [...rowsByShard.values()].flat();
  const entries = sortById(rows.map(({ entry }) => entry));
  return { rows, entries, shardCount: rowsByShard.size, cursor: page.cursor };
}

/** `createStores` resolves to two devices' connections to one new, empty store. */
export function defineSyncStoreContract({ test, expect }, createStores) {
  const entry = buildEntry({ syncState: 'synced', note: 'first' });
  const editedEntry = { ...entry, note: 'second', updatedAt: entry.updatedAt + 1 };

  function defineCase(title, runCase) {
    test(`SyncStore ${title}`, async () => runCase(...(await createStores())));
  }

  defineCase('reports every shard as empty when new', async (phone) => {
    expect(await pullAll(phone)).toMatchObject({ entries: [], shardCount: SYNC_SHARDS.length });
  });

  defineCase('returns pushed entries unchanged, as synced', async (phone, tablet) => {
    const entries = [
      ...generateLog({ entryCount: 120, dailyCounts: [2], seed: 1 }, TEST_NOW),
      buildEntry({ note: '"quoted",\n<b>Größe</b> 💩', tags: ['咖啡'], lat: -33.9, lng: 151.2 }),
    ];

    await phone.push(entries);

    const expectedEntries = entries.map((row) => ({ ...row, syncState: 'synced' }));
    // JSON has no negative zero, which a UTC offset can be.
    expect((await pullAll(tablet)).entries).toEqual(
      JSON.parse(JSON.stringify(sortById(expectedEntries))),
    );
  });

  defineCase('returns no shard for a current cursor', async (phone, tablet) => {
    await phone.push([entry]);
    const { cursor } = await pullAll(tablet);

    expect((await pullAll(tablet, cursor)).shardCount).toBe(0);
  });

  defineCase('returns an old updatedAt that was pushed after the cursor', async (phone, tablet) => {
    await phone.push([entry]);
    const { cursor } = await pullAll(tablet);
    const oldEntry = buildEntry({ startAt: Date.UTC(2020, 0, 1) });

    await phone.push([oldEntry]);

    expect((await pullAll(tablet, cursor)).entries.map(({ id }) => id)).toContain(oldEntry.id);
  });

  defineCase('records the updatedAt that a push replaced', async (phone, tablet) => {
    await phone.push([entry]);

    await tablet.push([editedEntry]);

    expect((await pullAll(phone)).rows).toMatchObject([
      { entry: { note: 'second' }, replacedUpdatedAt: entry.updatedAt },
    ]);
  });

  defineCase('answers the push of an older version with the newer one', async (phone, tablet) => {
    await phone.push([editedEntry]);
    const { cursor } = await pullAll(tablet);

    await tablet.push([entry]);

    expect((await pullAll(tablet, cursor)).entries).toMatchObject([{ note: 'second' }]);
  });

  defineCase(
    'keeps a tombstone when the deleted version is pushed again',
    async (phone, tablet) => {
      await phone.push([createTombstone(entry, TEST_NOW)]);

      await tablet.push([entry]);

      expect((await pullAll(tablet)).entries).toMatchObject([{ deletedAt: TEST_NOW, note: '' }]);
    },
  );

  defineCase('stores a repeated push once', async (phone, tablet) => {
    await phone.push([entry]);
    await phone.push([entry]);

    expect((await pullAll(tablet)).entries).toHaveLength(1);
  });

  defineCase('loses nothing when two pushes to one shard overlap', async (phone, tablet) => {
    const [first, second, third] = ['1', '2', '3'].map((digit) => ({
      ...entry,
      id: entry.id.slice(0, -1) + digit,
    }));
    await phone.push([first]);
    await Promise.all([pullAll(phone), pullAll(tablet)]);

    await Promise.all([phone.push([second]), tablet.push([third])]);

    expect((await pullAll(phone)).entries.map(({ id }) => id)).toEqual([
      first.id,
      second.id,
      third.id,
    ]);
  });
}
