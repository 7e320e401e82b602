import type { SyncStore } from '../services/SyncStore';
import type { EntryStore } from '../storage/entryStore';
import { runWithTimeout } from '../utils/runWithTimeout';
import { SECOND_MS } from '../utils/timeUnits';
import type { AncestorTracker } from './ancestorTracker';
import type { PullStateStore } from './pullStateStore';

const STORE_TIMEOUT_MS = 10 * SECOND_MS;

/** What one sync run works on. */
export interface SyncRun {
  syncStore: SyncStore;
  entryStore: EntryStore;
  pullStateStore: PullStateStore;
  ancestorTracker: AncestorTracker;
  /** Aborted when sync is turned off or the account changes. */
  stopSignal: AbortSignal;
}

/** Makes one call to the SyncStore within the timeout. Rejects if the run was stopped. */
export async function callStore<Result>(
  { stopSignal }: SyncRun,
  operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  if (stopSignal.aborted) {
    throw new Error('The sync run was stopped');
  }
  return runWithTimeout(operation, STORE_TIMEOUT_MS);
}
