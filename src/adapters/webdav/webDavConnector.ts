import type { BackupTarget } from '../../services/BackupTarget';
import { RemoteError, type RemoteConnector } from '../../services/RemoteConnector';
import { runWithTimeout } from '../../utils/runWithTimeout';
import { MINUTE_MS } from '../../utils/timeUnits';
import { createWebDavClient, type Fetch } from './webDavClient';
import { createWebDavDirectory, type WebDavDirectory } from './webDavDirectory';
import { createWebDavSyncStore } from './webDavSyncStore';

const APP_DIRECTORY_NAME = 'Privy';
const SYNC_DIRECTORY_NAME = 'sync';
const BACKUP_TIMEOUT_MS = 3 * MINUTE_MS;

function createBackupTarget(directory: WebDavDirectory): BackupTarget {
  return {
    read: (name) => runWithTimeout((signal) => directory.readFile(name, signal), BACKUP_TIMEOUT_MS),
    write: (name, bytes) =>
      runWithTimeout((signal) => directory.writeFile(name, bytes, signal), BACKUP_TIMEOUT_MS),
  };
}

export function createWebDavConnector(fetch: Fetch, createUuid: () => string): RemoteConnector {
  return {
    createConnection(credentials) {
      const client = createWebDavClient(fetch, credentials);
      const appDirectory = createWebDavDirectory(client, [APP_DIRECTORY_NAME]);
      const syncDirectory = createWebDavDirectory(client, [
        APP_DIRECTORY_NAME,
        SYNC_DIRECTORY_NAME,
      ]);
      return {
        syncStore: createWebDavSyncStore(syncDirectory, createUuid),
        backupTarget: createBackupTarget(appDirectory),
        async testConnection(signal) {
          if ((await createWebDavDirectory(client, []).listFiles(signal)) === null) {
            throw new RemoteError('notFound', 'The directory of the address does not exist');
          }
          const name = `connection-test-${createUuid()}.txt`;
          await appDirectory.writeFile(name, new TextEncoder().encode(name), signal);
          await appDirectory.deleteFile(name, signal);
        },
      };
    },
  };
}
