import { renderRouter, screen } from 'expo-router/testing-library';
import { createFakeServices } from '../dev/fakes/createFakeServices';
import { createSeededKeyValueStore } from '../dev/fakes/createSeededKeyValueStore';
import { ServicesContext } from '../src/services/useServices';
import { readPartitions } from '../src/storage/entryRepository';
import { SESSION_KEY } from '../src/storage/sessionStore';
import { SETTINGS_KEY } from '../src/storage/settingsStore';
import { TEST_NOW } from './buildEntry';
import { flushUpdates } from './userActions';

// Reanimated's first frame must run before fake timers are enabled.
beforeAll(
  () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
);

/** Returns fake services whose storage holds `entries`, `settings` and `session`. */
export function createSeededServices({ entries = [], settings = {}, session = null } = {}) {
  const keyValueStore = createSeededKeyValueStore(entries);
  keyValueStore.values.set(SETTINGS_KEY, JSON.stringify(settings));
  keyValueStore.values.set(SESSION_KEY, JSON.stringify({ session }));
  return { ...createFakeServices(), keyValueStore };
}

/** Launches the app through its real routes, with fake timers set to `now`, and returns its services. */
export async function renderApp({ url = '/', now = TEST_NOW, services = undefined, ...seed } = {}) {
  const appServices = services ?? createSeededServices(seed);
  jest.useFakeTimers({ now });
  renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={appServices}>{children}</ServicesContext>,
  });
  await flushUpdates();
  return appServices;
}

/** Stops the app and launches it again on the same services. */
export async function restartApp(services, options = {}) {
  screen.unmount();
  await renderApp({ services, now: Date.now(), ...options });
}

/** Returns the non-deleted entries that the next launch would read. */
export async function readStoredEntries({ keyValueStore }) {
  return (await readPartitions(keyValueStore)).buildLogState().entries;
}
