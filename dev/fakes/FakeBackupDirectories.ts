import { createStore, type StoreApi } from 'zustand/vanilla';
import type { BackupDirectories, BackupDirectory } from '../../src/services/BackupDirectories';
import { createFakeBackupTarget, type FakeBackupTarget } from './FakeBackupTarget';

const DIRECTORY: BackupDirectory = { uri: 'file:///CloudDrive/Privy/', name: 'Privy' };

interface PickerState {
  hasAccess: boolean;
  cancelsPicker: boolean;
}

/** A picker with a single directory, whose content is `target`. */
export interface FakeBackupDirectories extends BackupDirectories {
  target: FakeBackupTarget;
  store: StoreApi<PickerState>;
}

export function createFakeBackupDirectories(): FakeBackupDirectories {
  const target = createFakeBackupTarget();
  const store = createStore<PickerState>(() => ({ hasAccess: false, cancelsPicker: false }));
  return {
    target,
    store,
    isAccessPersistent: true,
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
