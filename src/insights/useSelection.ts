import { useState } from 'react';
import { clampValue } from '../utils/clampValue';

/** The selected bar or cell of a chart. */
export interface Selection {
  index: number | null;
  itemCount: number;
  /** Selects `index`, or clears the selection when `index` is already selected or out of range. */
  toggleIndex: (index: number) => void;
  /** Moves by `offset`. Without a selection, 1 selects the first item and -1 the last. */
  moveIndex: (offset: 1 | -1) => void;
}

export function useSelection(itemCount: number): Selection {
  const [storedIndex, setStoredIndex] = useState(-1);
  const index = storedIndex >= 0 && storedIndex < itemCount ? storedIndex : null;
  return {
    index,
    itemCount,
    toggleIndex: (nextIndex) => setStoredIndex(nextIndex === index ? -1 : nextIndex),
    moveIndex(offset) {
      const originIndex = index ?? (offset === 1 ? -1 : itemCount);
      setStoredIndex(clampValue(originIndex + offset, 0, itemCount - 1));
    },
  };
}
