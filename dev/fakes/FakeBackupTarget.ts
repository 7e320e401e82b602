import { createStore, type StoreApi } from 'zustand/vanilla';
import type { BackupTarget } from '../../src/services/BackupTarget';

export interface FakeBackupTarget extends BackupTarget {
  filesByName: Map<string, Uint8Array>;
  /** While `isFailing` is true, every read and write rejects. */
  store: StoreApi<{ isFailing: boolean }>;
}

export function createFakeBackupTarget(): FakeBackupTarget {
  const filesByName = new Map<string, Uint8Array>();
  const store = createStore<{ isFailing: boolean }>(() => ({ isFailing: false }));

  function assertAvailable(name: string): void {
    if (store.getState().isFailing) {
      throw new Error(`Injected failure for file "${name}"`);
    }
  }

  return {
    filesByName,
    store,
    async write(name, bytes) {
      assertAvailable(name);
      filesByName.set(name, bytes.slice());
    },
    async read(name) {
      assertAvailable(name);
      return filesByName.get(name)?.slice() ?? null;
    },
  };
}
