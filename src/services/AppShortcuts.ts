import type { Unsubscribe } from '../utils/createEventEmitter';

export const SHORTCUT_IDS = ['startTimer', 'addEntry'] as const;
export type ShortcutId = (typeof SHORTCUT_IDS)[number];
export type ShortcutTitles = Record<ShortcutId, string>;

export interface ShortcutPress {
  id: ShortcutId;
  pressedAt: number;
}

/** The menu that a long press on the app's icon opens. */
export interface AppShortcuts {
  registerShortcuts(titles: ShortcutTitles): Promise<void>;
  /** Also delivers, once, the press that launched the app. */
  addPressListener(listener: (press: ShortcutPress) => void): Unsubscribe;
}
