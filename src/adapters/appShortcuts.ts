import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { addListener, initial as launchAction, setItems, type Action } from 'expo-quick-actions';
import { Platform } from 'react-native';
import {
  SHORTCUT_IDS,
  type AppShortcuts,
  type ShortcutId,
  type ShortcutPress,
} from '../services/AppShortcuts';
import { createBufferedEmitter } from '../utils/createBufferedEmitter';
import { logError } from '../utils/logError';

const CONSUMED_NONCE_KEY = 'consumedShortcutNonce';

/** The Android names are resources that app.config.ts declares. */
const ICONS: Record<ShortcutId, string> =
  Platform.OS === 'ios'
    ? { startTimer: 'symbol:play.fill', addEntry: 'symbol:plus' }
    : { startTimer: 'shortcut_start_timer', addEntry: 'shortcut_add_entry' };

/**
 * Returns false if an earlier launch consumed the nonce of `action`. Android repeats a task's launch
 * intent when it restores the task, which would start a timer that nobody asked for.
 */
async function consumeNonce(action: Action): Promise<boolean> {
  const nonce = String(action.params?.nonce);
  if ((await AsyncStorage.getItem(CONSUMED_NONCE_KEY)) === nonce) {
    return false;
  }
  await AsyncStorage.setItem(CONSUMED_NONCE_KEY, nonce);
  return true;
}

export function createAppShortcuts(): AppShortcuts {
  const emitter = createBufferedEmitter<ShortcutPress>();

  function emitPress(action: Action, pressedAt: number): void {
    const id = SHORTCUT_IDS.find((shortcutId) => shortcutId === action.id);
    if (id !== undefined) {
      emitter.emitEvent({ id, pressedAt });
    }
  }

  async function emitLaunchPress(): Promise<void> {
    const launchedAt = Date.now();
    if (launchAction && (await consumeNonce(launchAction))) {
      emitPress(launchAction, launchedAt);
    }
  }

  addListener((action) => emitPress(action, Date.now()));
  emitLaunchPress().catch((error) => logError('Reading the launch shortcut failed', error));

  return {
    addPressListener: emitter.addListener,
    registerShortcuts(titles) {
      const params = { nonce: randomUUID() };
      return setItems(
        SHORTCUT_IDS.map((id) => ({ id, title: titles[id], icon: ICONS[id], params })),
      );
    },
  };
}
