import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { InMemoryKeyValueStore } from '../../dev/fakes/InMemoryKeyValueStore';
import { parseSyncFile } from '../../src/adapters/webdav/syncFile';
import { compareEntries } from '../../src/entries/sortedEntries';
import { openStores } from '../../src/storage/openStores';
import { importFiles } from '../importFiles';

/** Each subdirectory holds what one release wrote. Only its expected.json may ever change. */
const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures');

describe.each(readdirSync(FIXTURE_DIRECTORY))('release %s', (release) => {
  function readFixture(fileName) {
    return readFileSync(path.join(FIXTURE_DIRECTORY, release, fileName), 'utf8');
  }

  const expected = JSON.parse(readFixture('expected.json'));

  it('opens the stored entries, tombstones, settings and session', async () => {
    const storedValues = Object.entries(JSON.parse(readFixture('storage.json')));

    const stores = await openStores(new InMemoryKeyValueStore(storedValues));

    expect({
      ...stores.entryStore.getState(),
      settings: stores.settingsStore.getState(),
      session: stores.sessionStore.getState().session,
    }).toMatchObject({ ...expected, unreadableMonths: [] });
  });

  it('reads the entries and tombstones of the sync files', () => {
    const rows = Object.entries(JSON.parse(readFixture('sync-files.json')))
      .flatMap(([name, text]) => parseSyncFile({ name, bytes: new TextEncoder().encode(text) }))
      .map(({ entry }) => entry)
      .sort(compareEntries);

    expect(rows.filter(({ deletedAt }) => deletedAt === null)).toMatchObject(
      expected.entries.map((entry) => ({ ...entry, syncState: 'synced' })),
    );
    expect(rows.filter(({ deletedAt }) => deletedAt !== null)).toMatchObject(
      expected.tombstones.map(({ id, deletedAt }) => ({ id, deletedAt })),
    );
  });

  it.each(['export.json', 'export.csv', 'export-semicolons.csv'])(
    'imports every field of %s',
    async (fileName) => {
      const { entries } = await importFiles(readFixture(fileName));

      expect(entries).toMatchObject(
        expected.entries.map((entry) => ({ ...entry, syncState: 'local' })),
      );
    },
  );
});
