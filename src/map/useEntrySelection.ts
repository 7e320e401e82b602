import { useCallback, useMemo, useState } from 'react';
import type { Entry } from '../entries/entry';

/** "site" is the selection of one marker, and "period" that of every entry on the map. */
export type SelectionScope = 'site' | 'period';

interface Selection {
  scope: SelectionScope;
  ids: ReadonlySet<string>;
}

interface EntrySelection {
  /** Stays set during the render in which the last selected entry leaves the map. */
  selectionScope: SelectionScope | undefined;
  /** The current revisions of the selected entries, newest first. */
  selectedEntries: readonly Entry[];
  selectEntries: (entries: readonly Entry[], scope: SelectionScope) => void;
  clearSelection: () => void;
}

/** Holds a selection from `sortedEntries`, which ends when none of its entries is left in them. */
export function useEntrySelection(sortedEntries: readonly Entry[]): EntrySelection {
  const [selection, setSelection] = useState<Selection | null>(null);
  const clearSelection = useCallback(() => setSelection(null), []);
  const selectedEntries = useMemo(
    () => (selection ? sortedEntries.filter(({ id }) => selection.ids.has(id)).reverse() : []),
    [sortedEntries, selection],
  );

  if (selection !== null && selectedEntries.length === 0) {
    setSelection(null);
  }

  return {
    selectionScope: selection?.scope,
    selectedEntries,
    selectEntries: (entries, scope) =>
      setSelection({ scope, ids: new Set(entries.map(({ id }) => id)) }),
    clearSelection,
  };
}
