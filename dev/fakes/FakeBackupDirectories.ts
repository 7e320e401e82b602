import { createStore, type StoreApi } from 'zustand/vanilla';
import type { BackupDirectories, BackupDirectory } from '../../src/services/BackupDirectories';
import { createFakeBackupTarget, type FakeBackupTarget } from './FakeBackupTarget';

const DIRECTORY: BackupDirectory = { uri: 'file:///CloudDrive/Privy/', name: 'Privy' };

interface PickerState {
  hasAccess: boolean;
  isAccessPersistent: boolean;
  cancelsPicker: boolean;
}

/** A picker with a single directory, whose content is `target`. */
export interface FakeBackupDirectories extends BackupDirectories {
  target: FakeBackupTarget;
  store: StoreApi<PickerState>;
}

export function createFakeBackupDirectories(): FakeBackupDirectories {
  const target = createFakeBackupTarget();
  const store = createStore<PickerState>(() => ({
    hasAccess: false,
    isAccessPersistent: true,
    cancelsPicker: false,
  }));
  return {
    target,
    store,
    get isAccessPersistent() {
      return store.getState().isAccessPersistent;
    },
    async pickDirectory() {
      if (store.getState().cancelsPicker) {
        return null;
      }
      store.setState({ hasAccess: true });
      return DIRECTORY;
    },
    openTarget: () => (store.getState().hasAccess ? target : null),
  };
}
