import type { KeyValueStore } from '../services/KeyValueStore';
import type { EnqueueTask } from '../utils/createTaskQueue';
import { MINUTES_PER_HOUR } from '../utils/timeUnits';
import { createPersistedStore, type LoadableStore } from './persistedStore';

export const SETTINGS_KEY = 'settings';

export interface Settings {
  syncOn: boolean;
  backupOn: boolean;
  locationOn: boolean;
  motionOn: boolean;
  healthOn: boolean;
  appLockOn: boolean;
  reminderOn: boolean;
  /** The reminder's local time, in minutes after 00:00. */
  reminderMinuteOfDay: number;
  lastBackupAt: number | null;
  lastSyncAt: number | null;
}

const DEFAULT_SETTINGS: Settings = {
  syncOn: false,
  backupOn: false,
  locationOn: false,
  motionOn: true,
  healthOn: false,
  appLockOn: false,
  reminderOn: false,
  reminderMinuteOfDay: 20 * MINUTES_PER_HOUR,
  lastBackupAt: null,
  lastSyncAt: null,
};

export interface SettingsStore extends LoadableStore<Settings> {
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export function createSettingsStore(
  keyValueStore: KeyValueStore,
  enqueueTask: EnqueueTask,
): SettingsStore {
  const { updateState, ...store } = createPersistedStore(
    keyValueStore,
    enqueueTask,
    SETTINGS_KEY,
    DEFAULT_SETTINGS,
  );
  return {
    ...store,
    updateSettings: (changes) => updateState((settings) => ({ ...settings, ...changes })),
  };
}
