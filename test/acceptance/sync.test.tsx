import { act, screen } from '@testing-library/react-native';
import { TEST_LOGIN } from '../../dev/fakes/testLogin';
import { createWebDavConnector } from '../../src/adapters/webdav/webDavConnector';
import { createAccountStore } from '../../src/sync/accountStore';
import { SYNC_DELAY_MS } from '../../src/sync/syncScheduler';
import { DAY_MS, SECOND_MS } from '../../src/utils/timeUnits';
import { buildEntries } from '../buildEntry';
import { createSeededServices, readStoredEntries, renderApp } from '../renderApp';
import { renderSyncedApp } from '../sync/renderSyncedApp';
import { advanceClock, pressButton, pressControl, suspendApp } from '../userActions';

afterEach(() => jest.restoreAllMocks());

it('acceptance 11: an entry added offline is pending, and synced once the connection returns', async () => {
  const services = await renderSyncedApp({ url: '/' });
  act(() => services.networkMonitor.setIsOnline(false));

  await pressButton('Add entry');
  await pressButton('Save');
  await advanceClock(SYNC_DELAY_MS);
  await pressControl('tab', 'Settings');
  expect(await readStoredEntries(services)).toMatchObject([{ syncState: 'pending' }]);
  expect(screen.getByText(/1 change pending/)).toBeOnTheScreen();
  act(() => services.networkMonitor.setIsOnline(true));
  await advanceClock(SYNC_DELAY_MS);

  expect(await readStoredEntries(services)).toMatchObject([{ syncState: 'synced' }]);
  expect(services.remoteConnector.syncStore.listRows()).toHaveLength(1);
  expect(screen.getByText('No changes pending')).toBeOnTheScreen();
});

it('makes no network request with sync and backup off, even with a server account', async () => {
  const fetch = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Unexpected request'));
  const services = {
    ...createSeededServices({ entries: buildEntries({ count: 3 }) }),
    remoteConnector: createWebDavConnector(fetch, () => 'uuid'),
  };
  await createAccountStore(services).saveAccount(TEST_LOGIN);
  await renderApp({ services });

  await pressButton('Add entry');
  await pressButton('Save');
  for (const tabName of ['Calendar', 'Map', 'Settings']) {
    await pressControl('tab', tabName);
  }
  act(() => services.networkMonitor.setIsOnline(true));
  await suspendApp(2 * DAY_MS);
  await advanceClock(30 * SECOND_MS);

  expect(fetch).not.toHaveBeenCalled();
  await pressControl('switch', /^Sync your devices/);
  await advanceClock(SYNC_DELAY_MS);
  expect(fetch).toHaveBeenCalledTimes(1);
});
