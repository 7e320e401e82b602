import type { Entry } from '../entries/entry';
import type { PullPage, RemoteEntry } from '../services/SyncStore';
import { listRows } from './logRows';
import { planMerge } from './planMerge';
import { callStore, type SyncRun } from './SyncRun';

/** Returns null after a local month was lost, became unreadable or became readable again. */
function getValidCursor({ entryStore, pullStateStore }: SyncRun): string | null {
  const { cursor, storedMonths, unreadableMonths } = pullStateStore.getState();
  const log = entryStore.getState();
  const isValid =
    storedMonths.every((month) => log.storedMonths.includes(month)) &&
    unreadableMonths.join() === log.unreadableMonths.join();
  return isValid ? cursor : null;
}

/** Writes the cursor after the entries, so that an interruption repeats the pull. */
async function mergeShards(
  { entryStore, pullStateStore, ancestorTracker }: SyncRun,
  entriesByShard: PullPage['entriesByShard'],
  cursor: string | null,
): Promise<void> {
  let newVersions: Entry[] = [];
  await entryStore.applyChanges('sync', () => {
    const localRows = listRows(entryStore.getState());
    const plan = planMerge(localRows, entriesByShard, ancestorTracker.getAncestors);
    newVersions = plan.conflictingVersions;
    return { savedEntries: plan.savedEntries, purgedIds: plan.purgedIds };
  });
  const { storedMonths, unreadableMonths } = entryStore.getState();
  const newIds = new Set(newVersions.map(({ id }) => id));
  await pullStateStore.updateState(({ conflictingVersions }) => ({
    cursor,
    storedMonths,
    unreadableMonths,
    conflictingVersions: conflictingVersions
      .filter(({ id }) => !newIds.has(id))
      .concat(newVersions),
  }));
}

/**
 * Pulls every page, and merges those that arrived even if a later one fails. A shard spans all
 * months, so one merge per page would rewrite the whole local log each time.
 */
export async function pullChanges(run: SyncRun): Promise<void> {
  const entriesByShard = new Map<number, readonly RemoteEntry[]>();
  let cursor = getValidCursor(run);
  try {
    let page: PullPage;
    do {
      page = await callStore(run, (signal) => run.syncStore.pull(cursor, signal));
      page.entriesByShard.forEach((entries, shard) => entriesByShard.set(shard, entries));
      cursor = page.cursor;
    } while (page.hasMore);
  } finally {
    if (entriesByShard.size > 0) {
      await mergeShards(run, entriesByShard, cursor);
    }
  }
}
