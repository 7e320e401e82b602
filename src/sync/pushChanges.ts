import type { Entry } from '../entries/entry';
import { getSyncShard } from '../services/SyncStore';
import type { EntryStore } from '../storage/entryStore';
import { groupItems } from '../utils/groupItems';
import { listRows, needsPush } from './logRows';
import { callStore, type SyncRun } from './SyncRun';

/** Returns the rows to push. "local" ones become pending, so that deleting one leaves a tombstone. */
async function collectPendingRows(entryStore: EntryStore): Promise<Entry[]> {
  let rows: Entry[] = [];
  await entryStore.applyChanges('sync', () => {
    rows = listRows(entryStore.getState()).filter(needsPush);
    return {
      savedEntries: rows
        .filter((row) => row.syncState === 'local')
        .map((row) => ({ ...row, syncState: 'pending' })),
      purgedIds: [],
    };
  });
  return rows;
}

/** Marks entries as synced and purges tombstones, except those that changed during the push. */
function confirmRows(entryStore: EntryStore, pushedRows: readonly Entry[]): Promise<void> {
  return entryStore.applyChanges('sync', () => {
    const rows = pushedRows.filter(
      ({ id, updatedAt }) => entryStore.findEntryOrTombstone(id)?.updatedAt === updatedAt,
    );
    return {
      savedEntries: rows
        .filter((row) => row.deletedAt === null)
        .map((row) => ({ ...row, syncState: 'synced' })),
      purgedIds: rows.filter((row) => row.deletedAt !== null).map(({ id }) => id),
    };
  });
}

/** Pushes the pending rows, one shard per call, and returns their count. */
export async function pushChanges(run: SyncRun): Promise<number> {
  const rows = await collectPendingRows(run.entryStore);
  const pushedBatches: Entry[][] = [];
  try {
    for (const batch of groupItems(rows, ({ id }) => getSyncShard(id)).values()) {
      await callStore(run, (signal) => run.syncStore.push(batch, signal));
      pushedBatches.push(batch);
    }
  } finally {
    await confirmRows(run.entryStore, pushedBatches.flat());
  }
  return rows.length;
}
