import { createFakeLocationService, FAKE_POSITIONS } from '../../../dev/fakes/FakeLocationService';
import { InMemoryKeyValueStore } from '../../../dev/fakes/InMemoryKeyValueStore';
import { buildEntry, TEST_NOW } from '../../../test/buildEntry';
import { openStores } from '../../storage/openStores';
import { logError } from '../../utils/logError';
import { HOUR_MS, MINUTE_MS } from '../../utils/timeUnits';
import { createCaptureStore } from '../captureStore';
import { hasJustEnded } from '../hasJustEnded';

const { Lisbon, Porto } = FAKE_POSITIONS;
const NO_COORDINATES = { lat: null, lng: null };
const ENTRY = buildEntry({ shape: 4 });

async function createFixture(fixOptions = {}, settings = {}) {
  jest.useFakeTimers({ now: TEST_NOW });
  const keyValueStore = new InMemoryKeyValueStore();
  const stores = await openStores(keyValueStore);
  const locationService = createFakeLocationService();
  locationService.optionsStore.setState({ delayMs: 3000, ...fixOptions });
  await stores.settingsStore.updateSettings({ locationOn: true, ...settings });
  const captureStore = createCaptureStore(stores, locationService);
  stores.entryStore.addChangeListener(captureStore.handleEntryChange);
  return { ...stores, keyValueStore, captureStore, locationService };
}

/** Stores ENTRY and starts its fix. */
async function startEntryCapture({ fixOptions, settings, target = 'entry' } = {}) {
  const fixture = await createFixture(fixOptions, settings);
  await fixture.entryStore.saveEntry(ENTRY);
  fixture.captureStore.startCapture(ENTRY.id, target);
  return fixture;
}

async function readEntryAfterFix(entryStore) {
  await jest.runAllTimersAsync();
  return entryStore.findEntryOrTombstone(ENTRY.id);
}

it.each([
  ['that takes 4,999 ms', { delayMs: 4999 }, Lisbon],
  ['that takes 5,001 ms', { delayMs: 5001 }, NO_COORDINATES],
  ['that is denied', { isPermissionDenied: true }, NO_COORDINATES],
  ['that fails', { coordinates: null }, NO_COORDINATES],
])('keeps the entry and applies the timeout to a fix %s', async (_name, fixOptions, expected) => {
  const { entryStore, captureStore } = await startEntryCapture({ fixOptions });

  expect(await readEntryAfterFix(entryStore)).toMatchObject({ shape: 4, ...expected });
  expect(captureStore.getState()).toEqual({});
});

it('ignores a fix that resolves after a suspension longer than the timeout', async () => {
  const { entryStore } = await startEntryCapture();

  jest.setSystemTime(TEST_NOW + HOUR_MS);

  expect(await readEntryAfterFix(entryStore)).toMatchObject(NO_COORDINATES);
});

it('does not recreate a purged entry', async () => {
  const { entryStore } = await startEntryCapture();

  await entryStore.deleteEntries([ENTRY.id]);

  expect(await readEntryAfterFix(entryStore)).toBeUndefined();
});

it('does not change a tombstone', async () => {
  const { entryStore } = await startEntryCapture({ settings: { syncOn: true } });

  await entryStore.deleteEntries([ENTRY.id]);

  expect(await readEntryAfterFix(entryStore)).toMatchObject({
    deletedAt: expect.any(Number),
    ...NO_COORDINATES,
  });
});

it('adds the fix of a new draft to its latest edit', async () => {
  const { entryStore, captureStore } = await createFixture();
  captureStore.startCapture(ENTRY.id, 'draft');

  await entryStore.saveEntry(ENTRY);
  await entryStore.saveEntry({ ...ENTRY, shape: 6 });

  expect(await readEntryAfterFix(entryStore)).toMatchObject({ shape: 6, ...Lisbon });
});

it('does not replace coordinates that were saved meanwhile', async () => {
  const { entryStore } = await startEntryCapture();

  await entryStore.saveEntry({ ...ENTRY, ...Porto });

  expect(await readEntryAfterFix(entryStore)).toMatchObject(Porto);
});

it('does not write the fix of an unsaved edit', async () => {
  const { entryStore } = await startEntryCapture({ target: 'draft' });

  expect(await readEntryAfterFix(entryStore)).toMatchObject(NO_COORDINATES);
});

it('drops the fix of an edit that was undone', async () => {
  const { entryStore } = await startEntryCapture({ target: 'draft' });

  await entryStore.saveEntry({ ...ENTRY, shape: 6 });
  await entryStore.saveEntry(ENTRY);

  expect(await readEntryAfterFix(entryStore)).toMatchObject({ shape: 4, ...NO_COORDINATES });
});

it('drops a fix when locationOn becomes false before it arrives', async () => {
  const { entryStore, settingsStore } = await startEntryCapture();

  await settingsStore.updateSettings({ locationOn: false });

  expect(await readEntryAfterFix(entryStore)).toMatchObject(NO_COORDINATES);
});

it('ignores the result of a replaced request', async () => {
  const { entryStore, captureStore, locationService } = await startEntryCapture();

  locationService.optionsStore.setState({ coordinates: Porto, delayMs: 4000 });
  captureStore.startCapture(ENTRY.id, 'entry');

  expect(await readEntryAfterFix(entryStore)).toMatchObject(Porto);
});

it('keeps the entry and logs the error when writing the fix fails', async () => {
  const { entryStore, keyValueStore } = await startEntryCapture();

  keyValueStore.shouldFailWrite = () => true;

  expect(await readEntryAfterFix(entryStore)).toMatchObject({ shape: 4, ...NO_COORDINATES });
  expect(logError).toHaveBeenLastCalledWith(expect.stringContaining('Writing'), expect.any(Error));
});

describe('hasJustEnded', () => {
  it.each([
    [true, 'a Done just now', MINUTE_MS, 0],
    [false, 'a timer that ran for 5 hours', 5 * HOUR_MS, 0],
    [false, 'an endAt 2 minutes ago', MINUTE_MS, 2 * MINUTE_MS],
  ])('returns %s for %s', (expected, _name, durationMs, ageMs) => {
    const endAt = TEST_NOW - ageMs;
    const session = { id: ENTRY.id, startAt: endAt - durationMs, endAt };

    expect(hasJustEnded(session, { ...session, endAt: null }, TEST_NOW)).toBe(expected);
  });

  it('returns false for a later change of an ended session', () => {
    const session = { id: ENTRY.id, startAt: TEST_NOW - MINUTE_MS, endAt: TEST_NOW };

    expect(hasJustEnded({ ...session, liveActivityId: null }, session, TEST_NOW)).toBe(false);
  });
});
