import { AppState } from 'react-native';
import { createFakeBackupTarget } from '../../../dev/fakes/FakeBackupTarget';
import { buildEntries, buildEntry, parseLocalTime } from '../../../test/buildEntry';
import {
  connectToServer,
  createInMemoryWebDavServer,
} from '../../../test/sync/inMemoryWebDavServer';
import { buildJsonExport } from '../../import-export/jsonExport';
import { DAY_MS } from '../../utils/timeUnits';
import { readFileText, storeBackup, storeFileText } from './backupTestActions';
import { listIds, setUpController } from './setUpController';

async function setUpCompletedBackup(count) {
  const entries = buildEntries({ count });
  const app = await setUpController(entries);
  await app.writeBackup();
  return { ...app, entries };
}

it('writes the JSON export as backup.json and sets lastBackupAt', async () => {
  const { entries, target, settingsStore } = await setUpCompletedBackup(3);

  const expectedText = buildJsonExport(entries, settingsStore.getState().lastBackupAt);
  expect(readFileText(target, 'backup.json')).toBe(expectedText);
});

it('writes backup.md with one table per local month and escaped notes', async () => {
  const app = await setUpController([
    buildEntry({ startAt: parseLocalTime('2026-01-31T23:30'), note: 'a | b' }),
    buildEntry({ startAt: parseLocalTime('2026-03-01T08:00'), shape: 4 }),
  ]);

  await app.writeBackup();

  const markdown = readFileText(app.target, 'backup.md');
  expect(markdown.match(/^#.*/gm)).toEqual(['# Privy backup', '## January 2026', '## March 2026']);
  expect(markdown).toContain('a \\| b');
  expect(markdown).toContain('4 · Smooth log');
});

it('keeps the earlier generation as backup.previous.json', async () => {
  const app = await setUpCompletedBackup(3);
  const earlierText = readFileText(app.target, 'backup.json');
  await app.entryStore.saveEntry(buildEntry());

  await app.writeBackup();

  expect(readFileText(app.target, 'backup.previous.json')).toBe(earlierText);
  expect(await app.listRestorableIds()).toHaveLength(4);
});

it.each(['backup.json', 'backup.previous.json'])(
  'reports a conflict on first use when %s has one entry that the log lacks',
  async (name) => {
    const target = createFakeBackupTarget();
    const oldEntry = buildEntry();
    storeBackup(target, [oldEntry], name);
    const app = await setUpController(buildEntries({ count: 3 }), target);

    expect(await app.writeBackup()).toEqual({ status: 'conflict', missingCount: 1 });
    expect(await app.listRestorableIds()).toEqual([oldEntry.id]);
  },
);

it.each([
  [10, 'completed'],
  [11, 'conflict'],
])('after %i deletions, a later backup has status %s', async (deletedCount, expectedStatus) => {
  const app = await setUpCompletedBackup(20);

  await app.entryStore.deleteEntries(listIds(app.entries.slice(0, deletedCount)));

  expect((await app.writeBackup()).status).toBe(expectedStatus);
});

it('reports a conflict on first use when the backup has a newer edit of an entry', async () => {
  const entry = buildEntry();
  const app = await setUpController([entry]);

  storeBackup(app.target, [{ ...entry, note: 'edited', updatedAt: entry.updatedAt + 1 }]);

  expect(await app.writeBackup()).toEqual({ status: 'conflict', missingCount: 1 });
});

it('backs up and restores through the WebDAV adapter', async () => {
  const entries = buildEntries({ count: 3, note: 'größe 便 😀' });
  const { backupTarget } = connectToServer(createInMemoryWebDavServer().fetch);
  const app = await setUpController(entries, backupTarget);
  await app.writeBackup();

  expect(await app.writeBackup()).toEqual({ status: 'completed' });
  expect((await app.controller.readBackup(backupTarget)).rows.entries).toEqual(entries);
});

it('waits for no timer in the background, however long the work takes', async () => {
  const app = await setUpCompletedBackup(3);
  AppState.currentState = 'background';
  let now = Date.now();
  const getNow = jest.spyOn(Date, 'now').mockImplementation(() => (now += 1000));
  const startTimer = jest.spyOn(globalThis, 'setTimeout');

  const outcome = await app.writeBackup().finally(() => getNow.mockRestore());

  expect(outcome).toEqual({ status: 'completed' });
  expect(startTimer).not.toHaveBeenCalled();
});

it('treats another target id as a first use', async () => {
  const app = await setUpCompletedBackup(3);

  await app.entryStore.deleteEntries([app.entries[0].id]);

  expect((await app.writeBackup({ id: 'other' })).status).toBe('conflict');
});

it('reports a conflict instead of writing an empty log over a small backup', async () => {
  const app = await setUpCompletedBackup(2);

  await app.entryStore.deleteEntries(listIds(app.entries));

  expect(await app.writeBackup()).toEqual({ status: 'conflict', missingCount: 2 });
});

it.each([
  ['empty', ''],
  ['truncated', '{ "entries": ['],
  ['not a log', '{ "recipes": [] }'],
  ['from a newer version', '{ "schemaVersion": 99, "entries": [] }'],
  ['partly invalid', '{ "schemaVersion": 2, "entries": [{ "startAt": "soon" }] }'],
])('does not overwrite a backup.json that is %s', async (_description, text) => {
  const app = await setUpController(buildEntries({ count: 3 }));
  storeFileText(app.target, 'backup.json', text);

  expect(await app.writeBackup()).toEqual({ status: 'conflict', missingCount: 0 });
  expect(readFileText(app.target, 'backup.json')).toBe(text);
});

it('keeps a replaced unreadable file when no readable generation exists', async () => {
  const app = await setUpController(buildEntries({ count: 3 }));
  storeFileText(app.target, 'backup.json', 'unreadable');

  await app.writeBackup({ isReplacementConfirmed: true });

  expect(readFileText(app.target, 'backup.previous.json')).toBe('unreadable');
  expect(await app.listRestorableIds()).toHaveLength(3);
});

it('does not rotate an unreadable file over a readable previous generation', async () => {
  const app = await setUpCompletedBackup(3);
  await app.writeBackup();
  const previousText = readFileText(app.target, 'backup.previous.json');
  storeFileText(app.target, 'backup.json', 'unreadable');

  await app.writeBackup({ isReplacementConfirmed: true });

  expect(readFileText(app.target, 'backup.previous.json')).toBe(previousText);
});

it('reads entries that are in the future of a device clock that is behind', async () => {
  const app = await setUpController([]);

  storeBackup(app.target, [buildEntry({ startAt: Date.now() + DAY_MS })]);

  expect(await app.listRestorableIds()).toHaveLength(1);
});
