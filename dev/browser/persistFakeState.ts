import type { StoreApi } from 'zustand/vanilla';
import type { FakeServices } from '../fakes/createFakeServices';
import type { FakeBackupTarget } from '../fakes/FakeBackupTarget';

/** Uses sessionStorage, whose quota is separate from that of the stored log. */
function persistValue<Value>(
  key: string,
  getValue: () => Value,
  restoreValue: (value: Value) => void,
): void {
  const json = sessionStorage.getItem(key);
  if (json !== null) {
    restoreValue(JSON.parse(json));
  }
  // If the next write exceeds the quota, the fake must start empty instead of stale.
  sessionStorage.removeItem(key);
  window.addEventListener('pagehide', () =>
    sessionStorage.setItem(key, JSON.stringify(getValue())),
  );
}

function persistStore<State>(key: string, store: StoreApi<State>): void {
  persistValue(key, store.getState, (state) => store.setState(state));
}

function persistMap(key: string, map: Map<string, string>): void {
  persistValue(
    key,
    () => [...map],
    (pairs) => pairs.forEach((pair) => map.set(...pair)),
  );
}

function persistFiles(key: string, { filesByName }: FakeBackupTarget): void {
  persistValue(
    key,
    () =>
      [...filesByName].map(([name, bytes]) => ({ name, text: new TextDecoder().decode(bytes) })),
    (files) =>
      files.forEach(({ name, text }) => filesByName.set(name, new TextEncoder().encode(text))),
  );
}

/** Keeps the state of `fakes` that the stored log's settings refer to across reloads of the tab. */
export function persistFakeState(fakes: FakeServices): void {
  const { content } = fakes.remoteConnector.syncStore;
  persistMap('secureStore', fakes.secureStore.values);
  persistStore('directoryPicker', fakes.backupDirectories.store);
  persistStore('healthStore', fakes.healthStore.store);
  persistValue(
    'syncStore',
    () => content,
    (storedContent) => Object.assign(content, storedContent),
  );
  persistFiles('directoryBackup', fakes.backupDirectories.target);
  persistFiles('serverBackup', fakes.remoteConnector.backupTarget);
  persistMap('recoveryStore', fakes.recoveryStore.textsByMonth);
}
