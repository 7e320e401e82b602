import {
  RemoteError,
  type RemoteConnector,
  type ServerCredentials,
} from '../../src/services/RemoteConnector';
import { createFakeBackupTarget, type FakeBackupTarget } from './FakeBackupTarget';
import { createFakeSyncStore, type FakeSyncStore } from './FakeSyncStore';
import { TEST_LOGIN } from './testLogin';

/** One in-memory server, which accepts TEST_LOGIN. */
export interface FakeRemoteConnector extends RemoteConnector {
  syncStore: FakeSyncStore;
  backupTarget: FakeBackupTarget;
}

function assertTestLogin({ address, userName, password }: ServerCredentials): void {
  if (address !== TEST_LOGIN.address) {
    throw new RemoteError('notFound', `The fake server has no address "${address}"`);
  }
  if (userName !== TEST_LOGIN.userName || password !== TEST_LOGIN.password) {
    throw new RemoteError('wrongPassword', 'The credentials differ from TEST_LOGIN');
  }
}

export function createFakeRemoteConnector(): FakeRemoteConnector {
  const syncStore = createFakeSyncStore();
  const backupTarget = createFakeBackupTarget();
  return {
    syncStore,
    backupTarget,
    createConnection: (credentials) => ({
      syncStore,
      backupTarget,
      async testConnection() {
        await syncStore.pull(null);
        assertTestLogin(credentials);
      },
    }),
  };
}
