import { createFakeHealthStore } from '../../../dev/fakes/FakeHealthStore';
import { createSeededKeyValueStore } from '../../../dev/fakes/createSeededKeyValueStore';
import { buildEntry, TEST_NOW } from '../../../test/buildEntry';
import { openStores } from '../../storage/openStores';
import { createHealthMirror, HEALTH_WRITE_DELAY_MS } from '../healthMirror';

const PARTITION_KEY = 'entries/2026-03';
const entry = buildEntry({ bloating: 'none', note: 'private' });
let services;
let stores;
let mirror;

async function startMirror() {
  stores = await openStores(services.keyValueStore);
  mirror = createHealthMirror(services, stores);
  mirror.startMirror();
}

async function flushSamples() {
  await jest.advanceTimersByTimeAsync(HEALTH_WRITE_DELAY_MS);
  return services.healthStore.store.getState().samples;
}

beforeEach(async () => {
  jest.useFakeTimers({ now: TEST_NOW });
  services = {
    healthStore: createFakeHealthStore(),
    keyValueStore: createSeededKeyValueStore([entry, buildEntry({ shape: 7 })]),
  };
  await startMirror();
  await services.healthStore.requestAccess();
  await stores.settingsStore.updateSettings({ healthOn: true });
  await flushSamples();
});

it('writes only recorded bloating and its time', async () => {
  const { id, updatedAt, startAt } = entry;

  expect(await flushSamples()).toEqual([
    { entryId: id, version: updatedAt, bloating: 'none', startAt, endAt: startAt },
  ]);
});

it('deletes the sample when bloating is cleared', async () => {
  await stores.entryStore.saveEntry({ ...entry, bloating: null });

  expect(await flushSamples()).toEqual([]);
});

it('writes nothing again after a restart', async () => {
  const saveSample = jest.spyOn(services.healthStore, 'saveSample');

  await startMirror();
  await flushSamples();

  expect(saveSample).not.toHaveBeenCalled();
});

it('changes nothing while off, and catches up when turned on', async () => {
  await stores.settingsStore.updateSettings({ healthOn: false });

  await stores.entryStore.deleteEntries([entry.id]);
  expect(await flushSamples()).toHaveLength(1);
  await stores.settingsStore.updateSettings({ healthOn: true });

  expect(await flushSamples()).toEqual([]);
});

it('repeats a failed write on the next request', async () => {
  jest.spyOn(services.healthStore, 'saveSample').mockRejectedValueOnce(new Error('Locked'));

  await stores.entryStore.saveEntry({ ...entry, bloating: 'some' });
  expect(await flushSamples()).toMatchObject([{ bloating: 'none' }]);
  mirror.requestWrite();

  expect(await flushSamples()).toMatchObject([{ bloating: 'some' }]);
});

it.each([
  ['a lost month', ({ values }) => values.delete(PARTITION_KEY)],
  ['an unreadable month', ({ values }) => values.set(PARTITION_KEY, '[{')],
  ['delete-everything', () => stores.eraseStorage()],
])('deletes no sample after %s', async (_, removeEntries) => {
  await removeEntries(services.keyValueStore);

  await startMirror();
  await stores.settingsStore.updateSettings({ healthOn: true });

  expect(await flushSamples()).toHaveLength(1);
});
