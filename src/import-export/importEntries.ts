import type { Entry } from '../entries/entry';
import type { EntryStore } from '../storage/entryStore';
import { getUtcMonth } from '../storage/partitions';
import { groupItems } from '../utils/groupItems';
import { runInTimeSlices, yieldToEventLoop, type IncrementalTask } from '../utils/incrementalTask';
import { mergeEntries, selectChangedEntries } from './mergeEntries';

const MIN_BATCH_SIZE = 2000;

export interface ImportCounts {
  importedCount: number;
  unchangedCount: number;
}

/** Splits `entries` into batches of whole partitions, so that each partition is written once. */
function splitIntoBatches(entries: readonly Entry[]): Entry[][] {
  const entriesByMonth = groupItems(entries, ({ startAt }) => getUtcMonth(startAt));
  const batches: Entry[][] = [];
  for (const monthEntries of entriesByMonth.values()) {
    const lastBatch = batches[batches.length - 1];
    if (lastBatch === undefined || lastBatch.length >= MIN_BATCH_SIZE) {
      batches.push(monthEntries);
    } else {
      batches[batches.length - 1] = lastBatch.concat(monthEntries);
    }
  }
  return batches;
}

/** Throws PartitionTooLargeError if importing `entries` would make a partition unreadable. */
export function* assertImportFits(
  entryStore: EntryStore,
  entries: readonly Entry[],
): IncrementalTask<void> {
  // Rows are longest with sync on, so this check also covers the rows written with sync off.
  const context = { now: Date.now(), isSyncOn: true };
  const batches = splitIntoBatches(entries);
  for (const [index, batch] of batches.entries()) {
    entryStore.assertEntriesFit(mergeEntries(batch, entryStore.findEntryOrTombstone, context));
    yield (index + 1) / batches.length;
  }
}

/**
 * Merges `entries` into the log and deletes nothing. Throws PartitionTooLargeError before the first
 * write. After any other rejection, repeating the call imports the remaining entries.
 */
export async function importEntries(
  entryStore: EntryStore,
  entries: readonly Entry[],
  onProgress?: (progress: number) => void,
): Promise<ImportCounts> {
  const { findEntryOrTombstone } = entryStore;
  const changedEntries = selectChangedEntries(entries, findEntryOrTombstone);
  await runInTimeSlices(assertImportFits(entryStore, changedEntries));
  const batches = splitIntoBatches(changedEntries);
  let importedCount = 0;
  for (const [index, batch] of batches.entries()) {
    if (index > 0) {
      onProgress?.(index / batches.length);
      await yieldToEventLoop();
    }
    await entryStore.applyChanges('import', (context) => {
      const savedEntries = mergeEntries(batch, findEntryOrTombstone, context);
      importedCount += savedEntries.length;
      return { savedEntries, purgedIds: [] };
    });
  }
  return { importedCount, unchangedCount: entries.length - importedCount };
}
