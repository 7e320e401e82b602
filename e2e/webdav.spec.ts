import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, test } from '@playwright/test';
import { buildSampleLog } from '../dev/samples/sampleLogs';
import { SYNC_SHARDS } from '../src/services/SyncStore';
import { buildEntry, TEST_NOW } from '../test/buildEntry';
import { defineBackupTargetContract } from '../test/contracts/backupTargetContract';
import { defineSyncStoreContract } from '../test/contracts/syncStoreContract';
import { connectToServer } from '../test/sync/inMemoryWebDavServer';
import { createSyncedDevice, syncInOrder } from '../test/sync/testDevice';
import { startRcloneServer } from './rcloneServer';

let server;
let devices;

function openConnection(overrides = {}) {
  return connectToServer(server.fetch, { ...server.credentials, ...overrides });
}

async function createDevice(entries = []) {
  const { fetch, credentials } = server;
  devices.push(await createSyncedDevice({ fetch, credentials, entries }));
  return devices.at(-1);
}

/** Returns the body sizes of the PUT requests since the last call. */
function takeUploadSizes() {
  const uploads = server.requests.splice(0).filter(({ method }) => method === 'PUT');
  return uploads.map(({ byteCount }) => byteCount);
}

function expectErrorCode(connection, code) {
  return expect(connection.testConnection()).rejects.toMatchObject({ code });
}

test.beforeEach(async () => {
  server = await startRcloneServer();
  devices = [];
});

test.afterEach(async () => {
  devices.forEach((device) => device.stopEngine());
  await server.stopServer();
});

defineBackupTargetContract({ test, expect }, () => openConnection().backupTarget);
defineSyncStoreContract({ test, expect }, () => [
  openConnection().syncStore,
  openConnection().syncStore,
]);

test('a sync with nothing to do is one request, after a restart too', async () => {
  const phone = await createDevice(buildSampleLog('typicalYear', TEST_NOW));
  await phone.launchApp();
  server.requests.length = 0;

  await phone.engine.syncNow();

  expect(server.requests).toMatchObject([{ method: 'PROPFIND' }]);
});

test('a first sync of 10,000 entries proceeds in batches and reaches a second device', async () => {
  const phone = await createDevice(buildSampleLog('heavy', TEST_NOW));
  const uploadSizes = takeUploadSizes();
  const tablet = await createDevice();

  expect(Math.max(...uploadSizes)).toBeLessThan(250_000);
  expect(await server.readSyncFiles()).toHaveLength(SYNC_SHARDS.length);
  for (const device of [phone, tablet]) {
    const syncedEntries = device.getEntries().filter(({ syncState }) => syncState === 'synced');
    expect(syncedEntries.length).toBe(10_000);
  }
});

test('one new entry uploads less than a tenth of the log', async () => {
  const phone = await createDevice(buildSampleLog('typicalYear', TEST_NOW));
  const logSize = (await server.readSyncFiles()).join('').length;
  takeUploadSizes();

  await phone.entryStore.saveEntry(buildEntry());
  await phone.engine.syncNow();

  const uploadSizes = takeUploadSizes();
  expect(uploadSizes).toHaveLength(1);
  expect(uploadSizes[0]).toBeLessThan(logSize / 10);
});

test('the details and the time of a deleted entry leave the server', async () => {
  const entry = buildEntry({ note: 'private note', lat: 38.7139, lng: -9.1394 });
  const detailPattern = new RegExp(`private note|38.7139|${new Date(entry.startAt).toISOString()}`);
  const phone = await createDevice([entry]);
  const tablet = await createDevice();
  expect((await server.readSyncFiles()).join()).toMatch(detailPattern);

  await tablet.entryStore.deleteEntries([entry.id]);
  await syncInOrder(tablet, phone);

  expect((await server.readSyncFiles()).join()).not.toMatch(detailPattern);
  expect(phone.getEntries()).toEqual([]);
});

test('names a wrong password', () =>
  expectErrorCode(openConnection({ password: 'mistyped' }), 'wrongPassword'));

test('names a directory that does not exist', () =>
  expectErrorCode(
    openConnection({ address: `${server.credentials.address}missing/` }),
    'notFound',
  ));

test('names a read-only server', async () => {
  await server.stopServer();
  server = await startRcloneServer(['--read-only']);

  await expectErrorCode(openConnection(), 'forbidden');
});

for (const [code, handleRequest] of Object.entries({
  notWebDav: (_request, response) => response.end('<html>Welcome</html>'),
  redirected: (_request, response) => response.writeHead(307, { Location: '/login' }).end(),
  unreachable: (request) => request.destroy(),
})) {
  test(`names the failure "${code}" of a plain web server`, async () => {
    const webServer = createServer(handleRequest).listen(0, '127.0.0.1');
    await once(webServer, 'listening');
    const address = `http://127.0.0.1:${webServer.address().port}/`;

    await expectErrorCode(openConnection({ address }), code).finally(() => webServer.close());
  });
}
