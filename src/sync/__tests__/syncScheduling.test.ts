import { createFakeRemoteConnector } from '../../../dev/fakes/FakeRemoteConnector';
import { buildEntry, TEST_NOW } from '../../../test/buildEntry';
import { createSyncedDevice } from '../../../test/sync/testDevice';
import { HOUR_MS, SECOND_MS } from '../../utils/timeUnits';
import { ACCOUNT_KEY } from '../accountStore';
import { SYNC_DELAY_MS } from '../syncScheduler';

const entry = buildEntry();
let phone;
let syncStore;

const getSyncState = () => phone.entryStore.findEntry(entry.id).syncState;

beforeEach(async () => {
  jest.useFakeTimers({ now: TEST_NOW });
  const remoteConnector = createFakeRemoteConnector();
  syncStore = remoteConnector.syncStore;
  phone = await createSyncedDevice({ remoteConnector, entries: [entry] });
});

it.each([
  ['isFailing', 'unreachable'],
  ['isRefusing', 'forbidden'],
])('keeps a change pending while the store %s, then retries', async (switchName, errorCode) => {
  syncStore.store.setState({ [switchName]: true });

  await phone.editEntry(entry.id, { shape: 3 });
  await jest.advanceTimersByTimeAsync(SYNC_DELAY_MS);
  expect([getSyncState(), phone.getErrorCode()]).toEqual(['pending', errorCode]);
  syncStore.store.setState({ [switchName]: false });
  await jest.advanceTimersByTimeAsync(5 * SECOND_MS);

  expect([getSyncState(), phone.getErrorCode()]).toEqual(['synced', null]);
});

it('triples the retry delay from 5 seconds up to 15 minutes', async () => {
  const attemptTimes = [];
  jest.spyOn(syncStore, 'pull').mockImplementation(async () => {
    attemptTimes.push(Date.now());
    throw new Error('Injected failure');
  });

  await phone.engine.syncNow();
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  const delaysMs = attemptTimes.slice(1).map((time, index) => time - attemptTimes[index]);
  expect(delaysMs.map((delayMs) => delayMs / SECOND_MS)).toEqual([
    5, 15, 45, 135, 405, 900, 900, 900,
  ]);
});

it('times out after 10 seconds and keeps the change pending', async () => {
  syncStore.store.setState({ delayMs: 12 * SECOND_MS });
  await phone.editEntry(entry.id, { shape: 3 });

  await jest.advanceTimersByTimeAsync(SYNC_DELAY_MS + 10 * SECOND_MS - 1);
  expect(phone.getErrorCode()).toBeNull();
  await jest.advanceTimersByTimeAsync(1);

  expect([getSyncState(), phone.getErrorCode()]).toEqual(['pending', 'timeout']);
});

it('runs one sync at a time, and joins the requests that arrive meanwhile', async () => {
  syncStore.store.setState({ delayMs: SECOND_MS });
  const pull = jest.spyOn(syncStore, 'pull');

  for (let requestIndex = 0; requestIndex < 4; requestIndex++) {
    phone.engine.syncNow();
    await jest.advanceTimersByTimeAsync(100);
  }
  expect(pull).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(pull).toHaveBeenCalledTimes(2);
});

it('keeps an entry pending that is edited while its push is in flight', async () => {
  jest.spyOn(syncStore, 'push').mockImplementationOnce(async (entries) => {
    await phone.editEntry(entry.id, { shape: 5 });
    syncStore.writeRows(entries);
  });
  await phone.editEntry(entry.id, { shape: 3 });

  await phone.engine.syncNow();
  expect(phone.getEntries()).toMatchObject([{ shape: 5, syncState: 'pending' }]);
  await jest.advanceTimersByTimeAsync(SYNC_DELAY_MS);

  expect(syncStore.listRows()).toMatchObject([{ shape: 5 }]);
});

it('flushes an offline deletion after a restart, then purges its tombstone', async () => {
  phone.services.networkMonitor.setIsOnline(false);
  await phone.entryStore.deleteEntries([entry.id]);
  await phone.launchApp();
  expect(phone.entryStore.getState().tombstones).toHaveLength(1);

  phone.services.networkMonitor.setIsOnline(true);
  await jest.advanceTimersByTimeAsync(SYNC_DELAY_MS);

  expect(syncStore.listRows()).toMatchObject([{ deletedAt: TEST_NOW }]);
  expect(phone.entryStore.getState().tombstones).toEqual([]);
});

it('stops retrying and keeps the log when sync is turned off', async () => {
  syncStore.store.setState({ isFailing: true });
  await phone.engine.syncNow();
  const pull = jest.spyOn(syncStore, 'pull');

  await phone.engine.setSyncOn(false);
  await phone.editEntry(entry.id, { shape: 3 });
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(pull).not.toHaveBeenCalled();
  expect(phone.getEntries()).toMatchObject([{ shape: 3, syncState: 'pending' }]);
});

it('returns no entry to a device that is erased during a pull', async () => {
  syncStore.writeRows([buildEntry()]);
  syncStore.store.setState({ delayMs: SECOND_MS });
  phone.engine.syncNow();
  await jest.advanceTimersByTimeAsync(100);

  phone.engine.forgetAccount().then(phone.stores.eraseStorage);
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(phone.getEntries()).toEqual([]);
  expect(syncStore.listRows()).toMatchObject([{ deletedAt: null }, { deletedAt: null }]);
});

it('repeats a pull whose entries could not be stored', async () => {
  const { keyValueStore } = phone.services;
  syncStore.writeRows([buildEntry()]);
  keyValueStore.shouldFailWrite = (key) => key.startsWith('entries/');

  await phone.engine.syncNow();
  expect(phone.getErrorCode()).toBe('deviceStorage');
  keyValueStore.shouldFailWrite = () => false;
  await phone.engine.syncNow();

  expect(phone.getEntries()).toHaveLength(2);
});

it('rejects completePull when the store fails', async () => {
  syncStore.store.setState({ isFailing: true });

  await expect(phone.engine.completePull()).rejects.toMatchObject({ code: 'unreachable' });
});

it('reports an error, and deletes the password, when the stored account is lost', async () => {
  phone.services.keyValueStore.values.delete(ACCOUNT_KEY);

  await phone.launchApp();
  await phone.engine.syncNow();

  expect(phone.getErrorCode()).toBe('passwordMissing');
  expect(phone.services.secureStore.values.size).toBe(0);
});
