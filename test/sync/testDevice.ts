import { randomUUID } from 'node:crypto';
import { createSeededKeyValueStore } from '../../dev/fakes/createSeededKeyValueStore';
import { createFakeNetworkMonitor } from '../../dev/fakes/FakeNetworkMonitor';
import { createFakeSecureStore } from '../../dev/fakes/FakeSecureStore';
import { TEST_LOGIN } from '../../dev/fakes/testLogin';
import { createWebDavConnector } from '../../src/adapters/webdav/webDavConnector';
import { openStores } from '../../src/storage/openStores';
import { resolveConflict } from '../../src/sync/conflicts';
import { createSyncEngine } from '../../src/sync/syncEngine';

/** The stores and the sync engine of one phone, without screens. */
export class TestDevice {
  /** `services` replaces fakes. The default connector is the WebDAV adapter on `fetch`. */
  constructor({ fetch, entries = [], clockSkewMs = 0, ...services }) {
    this.getNow = () => Date.now() + clockSkewMs;
    this.services = {
      keyValueStore: createSeededKeyValueStore(entries),
      secureStore: createFakeSecureStore(),
      networkMonitor: createFakeNetworkMonitor(),
      remoteConnector: createWebDavConnector(fetch, randomUUID),
      ...services,
    };
  }

  /** Starts the app, or restarts it on the same storage. */
  async launchApp() {
    this.stopEngine?.();
    this.stores = await openStores(this.services.keyValueStore, this.getNow);
    this.entryStore = this.stores.entryStore;
    this.engine = createSyncEngine(this.services, this.stores);
    this.stopEngine = this.engine.startEngine();
    return this;
  }

  async turnSyncOn(credentials = TEST_LOGIN) {
    await this.engine.connectAccount(credentials);
    await this.engine.setSyncOn(true);
    await this.engine.syncNow();
    return this;
  }

  getEntries() {
    return this.entryStore.getState().entries;
  }

  getErrorCode() {
    return this.engine.statusStore.getState().errorCode;
  }

  editEntry(id, changes) {
    return this.entryStore.saveEntry({ ...this.entryStore.findEntry(id), ...changes });
  }

  /** Returns the shown version of a conflict, then the other one. */
  listVersions(id) {
    const { conflictingVersions } = this.engine.pullStateStore.getState();
    return [this.entryStore.findEntry(id), ...conflictingVersions.filter((row) => row.id === id)];
  }

  chooseVersion(version) {
    return resolveConflict(this.entryStore, version, this.listVersions(version.id));
  }
}

export async function createSyncedDevice({ credentials = TEST_LOGIN, ...options }) {
  const device = await new TestDevice(options).launchApp();
  return device.turnSyncOn(credentials);
}

export async function syncInOrder(...devices) {
  for (const device of devices) {
    await device.engine.syncNow();
  }
}
