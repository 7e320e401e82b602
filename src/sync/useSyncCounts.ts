import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useEntries } from '../storage/useEntries';
import { useStores } from '../storage/useStores';
import { isConflict, needsPush } from './logRows';

export function useSyncCounts(): { pendingCount: number; conflictCount: number } {
  const entries = useEntries();
  const tombstoneCount = useStore(useStores().entryStore, (state) => state.tombstones.length);
  return useMemo(
    () => ({
      pendingCount: entries.filter(needsPush).length + tombstoneCount,
      conflictCount: entries.filter(isConflict).length,
    }),
    [entries, tombstoneCount],
  );
}
