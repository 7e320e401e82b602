import { buildEntry, TEST_NOW } from '../../../test/buildEntry';
import {
  createInMemoryWebDavServer,
  createResponse,
} from '../../../test/sync/inMemoryWebDavServer';
import { createSyncedDevice, syncInOrder } from '../../../test/sync/testDevice';
import { DAY_MS } from '../../utils/timeUnits';

const PARTITION_KEY = 'entries/2026-03';
const entry = buildEntry({ note: 'original' });
let server;
let phone;
let tablet;

function createDevice(options = {}) {
  return createSyncedDevice({ fetch: (url, init) => server.fetch(url, init), ...options });
}

async function editOnBothDevices(gapMs, tabletNote = 'tablet') {
  await phone.editEntry(entry.id, { note: 'phone' });
  jest.setSystemTime(Date.now() + gapMs);
  await tablet.editEntry(entry.id, { note: tabletNote });
}

function expectSyncedNote(note) {
  expect(phone.getEntries()).toMatchObject([{ note, syncState: 'synced' }]);
  expect(tablet.getEntries()).toEqual(phone.getEntries());
}

beforeEach(async () => {
  jest.useFakeTimers({ now: TEST_NOW });
  server = createInMemoryWebDavServer();
  phone = await createDevice({ entries: [entry] });
  tablet = await createDevice();
});

describe('merging', () => {
  it('joins both logs when sync is turned on', async () => {
    const newPhone = await createDevice({ entries: [buildEntry()] });
    await phone.engine.syncNow();

    expect(phone.getEntries()).toHaveLength(2);
    expect(newPhone.getEntries()).toEqual(phone.getEntries());
  });

  it('keeps the later of two edits that are 2 seconds apart', async () => {
    await editOnBothDevices(2000);

    await syncInOrder(tablet, phone, tablet);

    expectSyncedNote('tablet');
  });

  it('marks a conflict and keeps the local copy for edits 1,999 ms apart', async () => {
    await editOnBothDevices(1999);

    await syncInOrder(tablet, phone);
    await phone.launchApp();
    await phone.engine.syncNow();

    expect(phone.listVersions(entry.id)).toMatchObject([
      { note: 'phone', syncState: 'conflict' },
      { note: 'tablet' },
    ]);
  });

  it('marks a conflict when the pushes of two edits overlap', async () => {
    await editOnBothDevices(100);

    await Promise.all([phone.engine.syncNow(), tablet.engine.syncNow()]);
    await syncInOrder(phone, tablet);

    expect(phone.getEntries()).toMatchObject([{ note: 'phone', syncState: 'conflict' }]);
  });

  it('marks no conflict for equal contents', async () => {
    await editOnBothDevices(100, 'phone');

    await syncInOrder(tablet, phone, tablet);

    expectSyncedNote('phone');
  });

  it('marks no conflict for consecutive edits on one device', async () => {
    for (const note of ['first', 'second']) {
      await phone.editEntry(entry.id, { note });
      await syncInOrder(phone, tablet);
    }

    expectSyncedNote('second');
  });

  it('accepts an edit from a device whose clock is a day behind', async () => {
    const slowDevice = await createDevice({ clockSkewMs: -DAY_MS });

    await slowDevice.editEntry(entry.id, { note: 'edited' });
    await syncInOrder(slowDevice, phone, tablet);

    expectSyncedNote('edited');
  });

  it('does not revive a deleted entry when a device joins with an old copy', async () => {
    await phone.entryStore.deleteEntries([entry.id]);
    await phone.engine.syncNow();

    const oldPhone = await createDevice({ entries: [entry] });
    await syncInOrder(phone, tablet);

    expect([phone, tablet, oldPhone].flatMap((device) => device.getEntries())).toEqual([]);
  });

  it('removes the other version from storage when a conflicting entry is deleted', async () => {
    await editOnBothDevices(100);
    await syncInOrder(tablet, phone);

    await phone.entryStore.deleteEntries([entry.id]);
    await jest.advanceTimersByTimeAsync(0);

    expect([...phone.services.keyValueStore.values.values()].join()).not.toContain('tablet');
  });
});

describe('damage', () => {
  it.each([
    ['missing', (files, url) => files.delete(url)],
    ['half-written', (files, url) => files.set(url, files.get(url).slice(0, 90))],
    ['corrupt', (files, url) => files.get(url).fill(0x31, 50, 52)],
  ])('keeps the entries of a %s remote file and uploads them again', async (_, damageFile) => {
    const [fileUrl] = server.filesByUrl.keys();
    damageFile(server.filesByUrl, fileUrl);

    await phone.engine.setSyncOn(true);
    await syncInOrder(phone, tablet);

    expectSyncedNote('original');
    expect((await createDevice()).getEntries()).toEqual(phone.getEntries());
  });

  it('deletes an interrupted upload that arrives after its entry was deleted', async () => {
    const [[fileUrl, bytes]] = server.filesByUrl;
    await phone.entryStore.deleteEntries([entry.id]);
    await syncInOrder(phone, tablet);

    server.filesByUrl.set(`${fileUrl}.tmp`, bytes);
    await phone.engine.syncNow();

    expect(server.readAllText()).not.toContain('original');
  });

  it('does not move the cursor past a file whose download was replaced by another page', async () => {
    const { fetch } = server;
    server.fetch = async (url, init) =>
      init.method === 'GET' ? createResponse(200, '<html>Maintenance</html>') : fetch(url, init);
    const newPhone = await createDevice();
    expect(newPhone.getErrorCode()).toBe('serverError');

    server.fetch = fetch;
    await newPhone.engine.syncNow();

    expect(newPhone.getEntries()).toEqual(phone.getEntries());
  });

  it.each([
    ['lost', (values) => values.delete(PARTITION_KEY)],
    ['unreadable', (values) => values.set(PARTITION_KEY, '[{')],
  ])('pulls the entries of a %s local month again', async (_, damagePartition) => {
    damagePartition(phone.services.keyValueStore.values);

    await phone.launchApp();
    await syncInOrder(phone, tablet);

    expectSyncedNote('original');
  });
});
