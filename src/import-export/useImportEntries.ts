import type { Entry } from '../entries/entry';
import { useStores } from '../storage/useStores';
import { useSyncAccess } from '../sync/useSyncAccess';
import { importEntries, type ImportCounts } from './importEntries';

/** The pull that must precede an import failed. Nothing has been written. */
export class PullFailedError extends Error {
  constructor(cause: unknown) {
    super('The pull before the import failed', { cause });
    this.name = 'PullFailedError';
  }
}

export type ImportEntries = (
  entries: readonly Entry[],
  onProgress?: (progress: number) => void,
) => Promise<ImportCounts>;

/** Returns a function that completes a pull, if sync is on, and then calls importEntries. */
export function useImportEntries(): ImportEntries {
  const { entryStore } = useStores();
  const { completePull } = useSyncAccess();

  return async (entries, onProgress) => {
    try {
      await completePull();
    } catch (error) {
      throw new PullFailedError(error);
    }
    return importEntries(entryStore, entries, onProgress);
  };
}
