import type { Entry } from '../entries/entry';
import type { BloatingSample } from '../services/HealthStore';
import type { Services } from '../services/Services';
import { getSyncShard, SYNC_SHARDS } from '../services/SyncStore';
import type { Stores } from '../storage/openStores';
import { getUtcMonth } from '../storage/partitions';
import { createPersistedStore } from '../storage/persistedStore';
import type { Unsubscribe } from '../utils/createEventEmitter';
import { createTaskQueue } from '../utils/createTaskQueue';
import { groupItems } from '../utils/groupItems';
import { logError } from '../utils/logError';
import { SECOND_MS } from '../utils/timeUnits';

/** Keeps the writes out of the launch and of the screen transition that follows a save. */
export const HEALTH_WRITE_DELAY_MS = SECOND_MS;

/** The written samples of one shard, by entry id. Sharding keeps each stored value small. */
type Ledger = Record<string, Pick<BloatingSample, 'version' | 'startAt'>>;

export interface HealthMirror {
  /** Follows the log until the result is called. */
  startMirror(): Unsubscribe;
  /** Writes what is outstanding after a failure or a period without access. */
  requestWrite: () => void;
}

function buildSamples(entries: readonly Entry[]): BloatingSample[] {
  return entries.flatMap(({ id, updatedAt, bloating, startAt, endAt }) =>
    bloating === null
      ? []
      : { entryId: id, version: updatedAt, bloating, startAt, endAt: endAt ?? startAt },
  );
}

/** Keeps one health sample for each entry that records bloating. */
export function createHealthMirror(
  { healthStore, keyValueStore }: Pick<Services, 'healthStore' | 'keyValueStore'>,
  { entryStore, settingsStore }: Stores,
): HealthMirror {
  const enqueueTask = createTaskQueue();
  const dirtyShards = new Set(SYNC_SHARDS);
  let timer: ReturnType<typeof setTimeout> | undefined;

  const canWrite = (): boolean =>
    settingsStore.getState().healthOn && healthStore.getAccess() === 'granted';

  /** An entry that is absent from a lost or unreadable month has not been deleted. */
  function isMonthIntact(month: string): boolean {
    const { storedMonths, unreadableMonths } = entryStore.getState();
    return storedMonths.includes(month) && !unreadableMonths.includes(month);
  }

  async function writeShard(shard: number, samples: readonly BloatingSample[]): Promise<void> {
    // The ledger is read on each pass: after delete-everything it is gone, so no sample is deleted.
    const store = createPersistedStore<Ledger>(
      keyValueStore,
      createTaskQueue(),
      `health/${shard}`,
      {},
    );
    await store.loadState();
    const ledger = new Map(Object.entries(store.getState()));
    const sampleIds = new Set(samples.map(({ entryId }) => entryId));
    let hasChanged = false;

    /** A failure leaves the shard dirty and does not hold up the other samples. */
    async function attemptWrite(writeSample: () => Promise<unknown>): Promise<void> {
      try {
        if (canWrite()) {
          await writeSample();
          hasChanged = true;
          return;
        }
      } catch (error) {
        logError('Writing a health sample failed', error);
      }
      dirtyShards.add(shard);
    }

    for (const sample of samples) {
      const { entryId, version, startAt } = sample;
      if (ledger.get(entryId)?.version !== version) {
        await attemptWrite(() =>
          healthStore.saveSample(sample).then(() => ledger.set(entryId, { version, startAt })),
        );
      }
    }
    for (const [entryId, { startAt }] of [...ledger]) {
      if (!sampleIds.has(entryId) && isMonthIntact(getUtcMonth(startAt))) {
        await attemptWrite(() =>
          healthStore.deleteSample(entryId).then(() => ledger.delete(entryId)),
        );
      }
    }
    if (hasChanged && canWrite()) {
      await store.updateState(() => Object.fromEntries(ledger));
    }
  }

  async function writeDirtyShards(): Promise<void> {
    const samples = buildSamples(entryStore.getState().entries);
    const samplesByShard = groupItems(samples, ({ entryId }) => getSyncShard(entryId));
    const shards = [...dirtyShards];
    dirtyShards.clear();
    for (const shard of shards) {
      await writeShard(shard, samplesByShard.get(shard) ?? []).catch((error) => {
        logError(`Updating the health ledger of shard ${shard} failed`, error);
        dirtyShards.add(shard);
      });
    }
  }

  function requestWrite(): void {
    if (dirtyShards.size > 0 && canWrite()) {
      clearTimeout(timer);
      timer = setTimeout(() => enqueueTask(writeDirtyShards), HEALTH_WRITE_DELAY_MS);
    }
  }

  return {
    requestWrite,
    startMirror() {
      const removeSettingsListener = settingsStore.subscribe(requestWrite);
      const removeChangeListener = entryStore.addChangeListener(({ savedEntries, purgedIds }) => {
        savedEntries.forEach(({ id }) => dirtyShards.add(getSyncShard(id)));
        purgedIds.forEach((id) => dirtyShards.add(getSyncShard(id)));
        requestWrite();
      });
      requestWrite();
      return () => {
        removeSettingsListener();
        removeChangeListener();
        clearTimeout(timer);
      };
    },
  };
}
