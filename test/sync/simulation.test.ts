import { setImmediate as waitForMicrotasks } from 'node:timers/promises';
import { InMemoryKeyValueStore } from '../../dev/fakes/InMemoryKeyValueStore';
import { createRandom } from '../../dev/samples/createRandom';
import { createWebDavConnector } from '../../src/adapters/webdav/webDavConnector';
import { createEntryDraft } from '../../src/entries/revisions';
import { isConflict } from '../../src/sync/logRows';
import { groupItems } from '../../src/utils/groupItems';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/utils/timeUnits';
import { TEST_NOW } from '../buildEntry';
import { createInMemoryWebDavServer } from './inMemoryWebDavServer';
import { syncInOrder, TestDevice } from './testDevice';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 15);
const STEP_COUNT = 80;
const CLOCK_SKEWS_MS = [0, 0, 700, -1500, 5 * MINUTE_MS, -HOUR_MS, DAY_MS];
const STEP_DURATIONS_MS = [0, 10, 100, 400, 1000, 3000, 20_000];
const FAULTS = ['lostRequest', 'lostResponse', 'partialUpload', 'lateRequest'];
const FAULT_PROBABILITY = 0.08;
/** Few shards, so that the devices often write the same one. */
const ID_PREFIXES = ['00', '01', '02'];

function waitMilliseconds(durationMs) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Equals jest.advanceTimersByTimeAsync, which waits a real millisecond after each timer. */
async function advanceTime(durationMs) {
  let hasElapsed = false;
  setTimeout(() => (hasElapsed = true), durationMs);
  await waitForMicrotasks();
  while (!hasElapsed) {
    jest.advanceTimersToNextTimer();
    await waitForMicrotasks();
  }
}

/** Returns a fetch with latency and faults while `world.hasFaults`. It is dead once `app.isKilled`. */
function createFaultyFetch(world, app) {
  const { random, server } = world;
  return async (url, init) => {
    const fault =
      world.hasFaults && random.getBoolean(FAULT_PROBABILITY) && random.pickItem(FAULTS);
    if (app.isKilled || init.signal?.aborted || fault === 'lostRequest') {
      throw new Error('The request was not sent');
    }
    if (world.hasFaults) {
      await waitMilliseconds(fault === 'lateRequest' ? 25_000 : random.getInteger(0, 200));
    }
    const isPartial = fault === 'partialUpload' && init.method === 'PUT';
    const body = isPartial ? init.body.slice(0, random.getInteger(0, init.body.length)) : init.body;
    const response = await server.fetch(url, { ...init, body });
    if (isPartial || fault === 'lostResponse') {
      throw new Error('The response was lost');
    }
    return response;
  };
}

/** Kills the app at any point of a run, and launches it on a copy of its storage. */
async function restartDevice(world, device) {
  if (device.app) {
    device.app.isKilled = true;
  }
  device.app = { isKilled: false };
  device.services = {
    ...device.services,
    keyValueStore: new InMemoryKeyValueStore(device.services.keyValueStore.values),
    remoteConnector: createWebDavConnector(
      createFaultyFetch(world, device.app),
      world.random.getUuid,
    ),
  };
  await device.launchApp();
  device.entryStore.addChangeListener(({ origin, savedEntries }) => {
    if (origin === 'sync') {
      savedEntries.filter(isConflict).forEach(({ id }) => world.conflictIds.add(id));
    } else {
      world.userVersions.push(...savedEntries.map((entry) => ({ ...entry, device })));
    }
  });
}

function pickChanges({ random }) {
  return { note: random.getUuid(), startAt: TEST_NOW - random.getInteger(1, 90) * DAY_MS };
}

function addEntry(world, device) {
  const id = world.random.pickItem(ID_PREFIXES) + world.random.getUuid().slice(2);
  return device.entryStore.saveEntry({
    ...createEntryDraft(id, TEST_NOW, null),
    ...pickChanges(world),
  });
}

function editEntry(world, device) {
  const entry = world.random.pickItem(device.getEntries());
  return entry ? device.editEntry(entry.id, pickChanges(world)) : addEntry(world, device);
}

async function deleteEntry({ random }, device) {
  const entry = random.pickItem(device.getEntries());
  const deletedEntries = await device.entryStore.deleteEntries(entry ? [entry.id] : []);
  if (random.getBoolean(0.3)) {
    await advanceTime(random.getInteger(0, 4000));
    await device.entryStore.restoreEntries(deletedEntries);
  }
}

function changeConnection({ random }, device) {
  device.services.networkMonitor.setIsOnline(random.getBoolean(0.7));
}

async function resolveConflicts({ random }, device) {
  for (const { id } of device.getEntries().filter(isConflict)) {
    await device.chooseVersion(random.pickItem(device.listVersions(id)));
  }
}

const ACTIONS = [
  addEntry,
  editEntry,
  editEntry,
  editEntry,
  editEntry,
  deleteEntry,
  changeConnection,
  restartDevice,
  resolveConflicts,
];

async function runSimulation(seed) {
  const random = createRandom(seed);
  const server = createInMemoryWebDavServer();
  const devices = [0, 1, 2].map(
    () => new TestDevice({ clockSkewMs: random.pickItem(CLOCK_SKEWS_MS) }),
  );
  const world = {
    random,
    server,
    devices,
    hasFaults: false,
    userVersions: [],
    conflictIds: new Set(),
  };
  for (const device of devices) {
    await restartDevice(world, device);
    await device.turnSyncOn();
  }

  world.hasFaults = true;
  for (let step = 0; step < STEP_COUNT; step++) {
    await random.pickItem(ACTIONS)(world, random.pickItem(devices));
    await advanceTime(random.pickItem(STEP_DURATIONS_MS));
  }

  world.hasFaults = false;
  devices.forEach((device) => device.services.networkMonitor.setIsOnline(true));
  await advanceTime(HOUR_MS);
  await syncInOrder(...devices);
  for (const device of devices) {
    await resolveConflicts(world, device);
    await syncInOrder(device, ...devices);
  }
  return world;
}

const getOutcome = (row) => (row?.deletedAt === null ? row.note : 'deleted');

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));
afterEach(() => jest.clearAllMocks());

it.each(Array.from({ length: SEED_COUNT }, (_, index) => index + 1))(
  'three devices converge on the latest version of every entry (seed %i)',
  async (seed) => {
    const { server, devices, userVersions, conflictIds } = await runSimulation(seed);

    const expectedEntries = devices[0].getEntries().map((row) => ({ ...row, syncState: 'synced' }));
    for (const device of devices) {
      expect(device.getEntries()).toEqual(expectedEntries);
      expect(device.entryStore.getState().tombstones).toEqual([]);
    }
    const serverText = server.readAllText();
    for (const [id, versions] of groupItems(userVersions, (version) => version.id)) {
      const latestUpdatedAt = Math.max(...versions.map(({ updatedAt }) => updatedAt));
      const latestVersions = versions.filter(({ updatedAt }) => updatedAt === latestUpdatedAt);
      const outcome = getOutcome(devices[0].entryStore.findEntry(id));
      expect(latestVersions.map(getOutcome)).toContain(outcome);
      if (outcome === 'deleted') {
        const notes = versions.map(({ note }) => note).filter(Boolean);
        expect(notes.filter((note) => serverText.includes(note))).toEqual([]);
      }
      if (conflictIds.has(id)) {
        expect(new Set(versions.map(({ device }) => device)).size).toBeGreaterThan(1);
      }
    }
  },
);
