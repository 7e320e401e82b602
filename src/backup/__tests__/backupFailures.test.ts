import { buildEntries, buildEntry } from '../../../test/buildEntry';
import { listIds, setUpController } from './setUpController';

const FAULTY_WRITES = {
  'rejects without writing': () => {
    throw new Error('Injected failure');
  },
  'deletes the file and rejects': (filesByName, name) => {
    filesByName.delete(name);
    throw new Error('Injected failure');
  },
  'writes half and rejects': (filesByName, name, bytes) => {
    filesByName.set(name, bytes.slice(0, bytes.length / 2));
    throw new Error('Injected failure');
  },
};

const SILENTLY_FAULTY_WRITES = {
  'resolves without writing': () => {},
  'resolves with other content': (filesByName, name, bytes) =>
    filesByName.set(name, new Uint8Array(bytes.length)),
  'resolves without truncating': (filesByName, name, bytes) =>
    filesByName.set(name, Uint8Array.of(...bytes, 125)),
};

function combineCases(fileNames, faultyWrites) {
  return fileNames.flatMap((fileName) =>
    Object.entries(faultyWrites).map((fault) => [fileName, ...fault]),
  );
}

async function setUpDueBackup() {
  const entries = buildEntries({ count: 5 });
  const app = await setUpController(entries);
  await app.writeBackup();
  await app.settingsStore.updateSettings({ lastBackupAt: 1 });
  await app.entryStore.saveEntry(buildEntry());
  return { ...app, backedUpIds: listIds(entries) };
}

async function expectLosslessFailure(app) {
  expect(await app.writeBackup()).toEqual({ status: 'failed' });
  expect(app.settingsStore.getState().lastBackupAt).toBe(1);
  expect(await app.listRestorableIds()).toEqual(expect.arrayContaining(app.backedUpIds));
  expect(app.entryStore.getState().entries).toHaveLength(6);
}

it.each([
  ...combineCases(['backup.previous.json', 'backup.json', 'backup.md'], FAULTY_WRITES),
  ...combineCases(['backup.previous.json', 'backup.json'], SILENTLY_FAULTY_WRITES),
])('loses no entry when the write of %s %s', async (fileName, _description, writeFaultily) => {
  const app = await setUpDueBackup();
  const { write, filesByName } = app.target;

  app.target.write = async (name, bytes) =>
    name === fileName ? writeFaultily(filesByName, name, bytes) : write(name, bytes);

  await expectLosslessFailure(app);
  await app.writeBackup({ isReplacementConfirmed: true });
  expect(await app.listRestorableIds()).toEqual(expect.arrayContaining(app.backedUpIds));
});

it.each(['backup', 'settings'])('loses no entry when the write of key %s fails', async (key) => {
  const app = await setUpDueBackup();

  app.keyValueStore.shouldFailWrite = (writtenKey) => writtenKey === key;

  await expectLosslessFailure(app);
});

it.each(['backup.previous.json', 'backup.json'])(
  'loses no entry when the target fails after the write of %s',
  async (fileName) => {
    const app = await setUpDueBackup();
    const { write } = app.target;

    app.target.write = async (name, bytes) => {
      await write(name, bytes);
      if (name === fileName) {
        jest.spyOn(app.target, 'read').mockRejectedValueOnce(new Error('Injected failure'));
      }
    };

    await expectLosslessFailure(app);
  },
);

it('writes nothing when the existing backup cannot be fetched', async () => {
  const app = await setUpDueBackup();
  const write = jest.spyOn(app.target, 'write');

  jest.spyOn(app.target, 'read').mockRejectedValueOnce(new Error('Injected failure'));

  await expectLosslessFailure(app);
  expect(write).not.toHaveBeenCalled();
});
