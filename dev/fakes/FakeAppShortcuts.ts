import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  AppShortcuts,
  ShortcutId,
  ShortcutPress,
  ShortcutTitles,
} from '../../src/services/AppShortcuts';
import { createBufferedEmitter } from '../../src/utils/createBufferedEmitter';

interface FakeShortcutState {
  titles: ShortcutTitles | null;
}

export interface FakeAppShortcuts extends AppShortcuts {
  store: StoreApi<FakeShortcutState>;
  pressShortcut(id: ShortcutId, pressedAt?: number): void;
}

export function createFakeAppShortcuts(): FakeAppShortcuts {
  const { addListener, emitEvent } = createBufferedEmitter<ShortcutPress>();
  const store = createStore<FakeShortcutState>(() => ({ titles: null }));
  return {
    store,
    addPressListener: addListener,
    registerShortcuts: async (titles) => store.setState({ titles }),
    pressShortcut: (id, pressedAt = Date.now()) => emitEvent({ id, pressedAt }),
  };
}
