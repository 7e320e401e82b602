import { createFakeBackupTarget } from '../../dev/fakes/FakeBackupTarget';
import { createFakeSyncStore } from '../../dev/fakes/FakeSyncStore';
import { connectToServer, createInMemoryWebDavServer } from '../sync/inMemoryWebDavServer';
import { defineBackupTargetContract } from './backupTargetContract';
import { defineSyncStoreContract } from './syncStoreContract';

describe('the fakes', () => {
  defineBackupTargetContract({ test, expect }, createFakeBackupTarget);
  defineSyncStoreContract({ test, expect }, () => {
    const store = createFakeSyncStore();
    return [store, store];
  });
});

describe('the WebDAV adapters on the in-memory server', () => {
  defineBackupTargetContract(
    { test, expect },
    () => connectToServer(createInMemoryWebDavServer().fetch).backupTarget,
  );
  defineSyncStoreContract({ test, expect }, () => {
    const { fetch } = createInMemoryWebDavServer();
    return [connectToServer(fetch).syncStore, connectToServer(fetch).syncStore];
  });
});
