import { InMemoryKeyValueStore } from '../dev/fakes/InMemoryKeyValueStore';
import { createRandom } from '../dev/samples/createRandom';
import { createSessionDraft } from '../src/entries/activeSession';
import { createEntryDraft } from '../src/entries/revisions';
import { importEntries } from '../src/import-export/importEntries';
import { openStores } from '../src/storage/openStores';
import { DAY_MS, HOUR_MS } from '../src/utils/timeUnits';
import { buildEntry, TEST_NOW } from './buildEntry';

const SEED_COUNT = Number(process.env.SEED_COUNT ?? 100);
const ACTION_COUNT = 60;
const WRITE_FAILURE_PROBABILITY = 0.08;
const STOP_PROBABILITY = 0.05;
const ABSENT = 'absent';

/** A write can fail, or stop the app before or after it takes effect. A stopped app writes nothing. */
class FaultyKeyValueStore extends InMemoryKeyValueStore {
  isStopped = false;

  constructor(random, totals) {
    super([['schemaVersion', '2']]);
    Object.assign(this, { random, totals });
  }

  async setItem(key, value) {
    if (!this.isStopped && this.random.getBoolean(STOP_PROBABILITY)) {
      this.isStopped = true;
      this.totals.stopCount += 1;
      if (this.random.getBoolean(0.5)) {
        await super.setItem(key, value);
      }
    }
    if (this.isStopped || this.random.getBoolean(WRITE_FAILURE_PROBABILITY)) {
      throw new Error(`Injected fault for key "${key}"`);
    }
    await super.setItem(key, value);
  }
}

function getVersion({ startAt, note }) {
  return `${startAt} ${note}`;
}

/** Returns a user action: `run` performs it, and `versions` maps each id to its resulting version. */
function generateAction(random, { entryStore, sessionStore }, undoStack) {
  function generateFields() {
    return { startAt: TEST_NOW - random.getInteger(0, 100 * DAY_MS), note: random.getUuid() };
  }
  function defineSave(drafts, run) {
    return { versions: drafts.map((draft) => [draft.id, getVersion(draft)]), run };
  }
  const { entries } = entryStore.getState();
  const type = random.pickItem(['add', 'add', 'time', 'import', 'edit', 'edit', 'delete', 'undo']);

  if (type === 'delete') {
    const ids = entries.filter(() => random.getBoolean(0.15)).map(({ id }) => id);
    return {
      versions: ids.map((id) => [id, ABSENT]),
      run: async () => undoStack.push(await entryStore.deleteEntries(ids)),
    };
  }
  if (type === 'undo' && undoStack.length > 0) {
    const deletedEntries = undoStack.pop();
    return defineSave(deletedEntries, () => entryStore.restoreEntries(deletedEntries));
  }
  if (type === 'import') {
    const rows = [1, 2, 3, 4].map(() => buildEntry({ id: random.getUuid(), ...generateFields() }));
    return defineSave(rows, () => importEntries(entryStore, rows));
  }
  if (type === 'time') {
    const { startAt } = generateFields();
    const draft = createSessionDraft({ id: random.getUuid(), startAt, endAt: startAt + 1000 });
    return defineSave([draft], async () => {
      await sessionStore.startSession(draft.id, draft.startAt);
      await sessionStore.endSession(draft.id, draft.endAt);
      await entryStore.saveEntry(draft);
      await sessionStore.clearSession(draft.id);
    });
  }
  const isEdit = type === 'edit' && entries.length > 0;
  const base = isEdit ? random.pickItem(entries) : createEntryDraft(random.getUuid(), 0, null);
  const draft = { ...base, ...generateFields(), endAt: null };
  return defineSave([draft], () => entryStore.saveEntry(draft));
}

function listViolations(entries, allowedVersionsById) {
  const ids = new Set([...allowedVersionsById.keys(), ...entries.map(({ id }) => id)]);
  return [...ids].flatMap((id) => {
    const versions = entries.filter((entry) => entry.id === id).map(getVersion);
    const isAllowed = allowedVersionsById.get(id)?.includes(versions[0] ?? ABSENT);
    return versions.length <= 1 && isAllowed ? [] : [{ id, versions }];
  });
}

/** A confirmed action allows only its own versions. A failed one also allows the earlier versions. */
async function runSimulation(seed, totals) {
  const random = createRandom(seed);
  const keyValueStore = new FaultyKeyValueStore(random, totals);
  const allowedVersionsById = new Map();
  const undoStack = [];

  async function launchApp() {
    keyValueStore.isStopped = false;
    // The clock also moves backwards.
    const stores = await openStores(keyValueStore, () => TEST_NOW + random.getInteger(0, HOUR_MS));
    const violations = listViolations(stores.entryStore.getState().entries, allowedVersionsById);
    expect({ seed, violations }).toEqual({ seed, violations: [] });
    return stores;
  }

  let stores = await launchApp();
  for (let actionIndex = 0; actionIndex < ACTION_COUNT; actionIndex++) {
    const { versions, run } = generateAction(random, stores, undoStack);
    const [{ status, reason }] = await Promise.allSettled([run()]);
    if (status === 'rejected' && !reason.message.startsWith('Injected fault')) {
      throw reason;
    }
    const isConfirmed = status === 'fulfilled';
    totals[isConfirmed ? 'confirmedCount' : 'failedCount'] += 1;
    for (const [id, version] of versions) {
      const earlierVersions = isConfirmed ? [] : (allowedVersionsById.get(id) ?? [ABSENT]);
      allowedVersionsById.set(id, [...earlierVersions, version]);
    }
    if (keyValueStore.isStopped) {
      stores = await launchApp();
    }
  }
  await launchApp();
}

it(`keeps each confirmed change exactly once under write faults, for ${SEED_COUNT} seeds`, async () => {
  const totals = { confirmedCount: 0, failedCount: 0, stopCount: 0 };

  for (let seed = 1; seed <= SEED_COUNT; seed++) {
    await runSimulation(seed, totals);
  }

  if (process.env.SEED_COUNT !== undefined) {
    console.info(totals);
  }
  expect(totals.stopCount).toBeGreaterThan(SEED_COUNT);
}, 900_000);
