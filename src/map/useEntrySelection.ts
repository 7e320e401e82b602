import { useCallback, useMemo, useState } from 'react';
import type { Entry } from '../entries/entry';

interface EntrySelection {
  /** Stays true during the render in which the last selected entry leaves the map. */
  hasSelection: boolean;
  /** The current revisions of the selected entries, newest first. */
  selectedEntries: readonly Entry[];
  selectEntries: (entries: readonly Entry[]) => void;
  clearSelection: () => void;
}

/** Holds a selection from `sortedEntries`, which ends when none of its entries is left in them. */
export function useEntrySelection(sortedEntries: readonly Entry[]): EntrySelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const clearSelection = useCallback(() => setSelectedIds(null), []);
  const selectedEntries = useMemo(
    () => (selectedIds ? sortedEntries.filter(({ id }) => selectedIds.has(id)).reverse() : []),
    [sortedEntries, selectedIds],
  );

  if (selectedIds !== null && selectedEntries.length === 0) {
    setSelectedIds(null);
  }

  return {
    hasSelection: selectedIds !== null,
    selectedEntries,
    selectEntries: (entries) => setSelectedIds(new Set(entries.map(({ id }) => id))),
    clearSelection,
  };
}
