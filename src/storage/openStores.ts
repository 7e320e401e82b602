import type { KeyValueStore } from '../services/KeyValueStore';
import { createTaskQueue } from '../utils/createTaskQueue';
import { createEntryStore, type EntryStore } from './entryStore';
import { SCHEMA_VERSION_KEY, upgradeSchema } from './schemaVersion';
import { createSessionStore, type SessionStore } from './sessionStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';

export interface Stores {
  entryStore: EntryStore;
  sessionStore: SessionStore;
  settingsStore: SettingsStore;
  /** Reads the partitions again, including those that were unreadable. */
  reloadEntries(): Promise<void>;
  /** Removes every stored key, unreadable partitions included, without a change event. */
  eraseStorage(): Promise<void>;
}

/** Creates and loads the stores. No store exists after a failed read, so none can overwrite data. */
export async function openStores(
  keyValueStore: KeyValueStore,
  getNow: () => number = () => Date.now(),
): Promise<Stores> {
  const enqueueTask = createTaskQueue();
  const settingsStore = createSettingsStore(keyValueStore, enqueueTask);
  const sessionStore = createSessionStore(keyValueStore, enqueueTask);
  const entryStore = createEntryStore(keyValueStore, enqueueTask, () => ({
    now: getNow(),
    isSyncOn: settingsStore.getState().syncOn,
  }));

  async function loadStores(): Promise<void> {
    await Promise.all([
      settingsStore.loadState(),
      sessionStore.loadState(),
      entryStore.loadState(),
    ]);
  }

  async function eraseStorage(): Promise<void> {
    const keys = (await keyValueStore.getAllKeys()).filter((key) => key !== SCHEMA_VERSION_KEY);
    try {
      for (const key of keys) {
        await keyValueStore.removeItem(key);
      }
    } finally {
      await loadStores();
    }
  }

  await upgradeSchema(keyValueStore);
  await loadStores();
  return {
    entryStore,
    sessionStore,
    settingsStore,
    reloadEntries: () => enqueueTask(entryStore.loadState),
    eraseStorage: () => enqueueTask(eraseStorage),
  };
}
