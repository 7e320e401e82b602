import { TEST_LOGIN } from '../../dev/fakes/testLogin';
import { createAccountStore } from '../../src/sync/accountStore';
import { SYNC_DELAY_MS } from '../../src/sync/syncScheduler';
import { createSeededServices, renderApp } from '../renderApp';
import { advanceClock } from '../userActions';

/** Launches the app with sync on, completes the first sync and returns the services. */
export async function renderSyncedApp({ url = '/settings', entries = [] } = {}) {
  const services = createSeededServices({ entries, settings: { syncOn: true } });
  await createAccountStore(services).saveAccount(TEST_LOGIN);
  await renderApp({ url, services });
  await advanceClock(SYNC_DELAY_MS);
  return services;
}
