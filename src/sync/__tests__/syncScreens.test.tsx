import { inspect } from 'node:util';
import { act, screen } from '@testing-library/react-native';
import { TEST_LOGIN } from '../../../dev/fakes/testLogin';
import { buildEntry } from '../../../test/buildEntry';
import { readStoredEntries, renderApp, restartApp } from '../../../test/renderApp';
import { renderSyncedApp } from '../../../test/sync/renderSyncedApp';
import {
  advanceClock,
  enterText,
  pressButton,
  pressControl,
  suspendApp,
} from '../../../test/userActions';
import { createTombstone } from '../../entries/revisions';
import { logError } from '../../utils/logError';
import { MINUTE_MS } from '../../utils/timeUnits';
import { SYNC_DELAY_MS } from '../syncScheduler';

const SYNC_SWITCH = /^Sync your devices/;
const entry = buildEntry({ shape: 4, note: 'phone' });

async function submitLogin(overrides = {}) {
  const { address, userName, password } = { ...TEST_LOGIN, ...overrides };
  await enterText('WebDAV address', address);
  await enterText('User name', userName);
  await enterText('Password', password);
  await pressButton(/^Connect/);
  await advanceClock(SYNC_DELAY_MS);
}

async function openSetup() {
  const services = await renderApp({ url: '/settings', entries: [entry] });
  await pressControl('switch', SYNC_SWITCH);
  return services;
}

describe('server set-up', () => {
  it('turns sync on and uploads the log', async () => {
    const { remoteConnector } = await openSetup();

    await submitLogin();

    expect(screen.getByRole('switch', { name: /^Sync your devices, Synced/ })).toBeChecked();
    expect(screen.getByText('robin on cloud.example')).toBeOnTheScreen();
    expect(remoteConnector.syncStore.listRows()).toMatchObject([{ id: entry.id }]);
  });

  it('names the cause of each failure, keeps the input and saves nothing', async () => {
    const { remoteConnector, secureStore } = await openSetup();

    await submitLogin({ address: 'http://cloud.example/dav' });
    expect(screen.getByRole('alert', { name: /starts with https/ })).toBeOnTheScreen();
    await submitLogin({ address: 'cloud.example/other' });
    expect(screen.getByRole('alert', { name: /^Nothing was found/ })).toBeOnTheScreen();
    await submitLogin({ password: 'mistyped' });
    expect(screen.getByRole('alert', { name: /^Wrong user name or password/ })).toBeOnTheScreen();
    remoteConnector.syncStore.store.setState({ isRefusing: true });
    await submitLogin();
    expect(screen.getByRole('alert', { name: /^The server refused access/ })).toBeOnTheScreen();

    expect(screen.getByLabelText('Password')).toHaveDisplayValue(TEST_LOGIN.password);
    expect(secureStore.values.size).toBe(0);
  });

  it('does not connect after the user leaves during the connection test', async () => {
    const { remoteConnector, secureStore } = await openSetup();
    remoteConnector.syncStore.store.setState({ delayMs: 2000 });
    await submitLogin();

    await pressButton('Back');
    await pressButton('Discard');
    await advanceClock(2000);

    expect(screen.getByRole('switch', { name: SYNC_SWITCH })).not.toBeChecked();
    expect(secureStore.values.size).toBe(0);
  });

  it('keeps the password out of AsyncStorage, exports and the log', async () => {
    const { keyValueStore, secureStore, remoteConnector, fileSharer } = await openSetup();
    const shareFile = jest.spyOn(fileSharer, 'shareTextFile');

    await submitLogin({ userName: 'unknown' });
    await submitLogin();
    remoteConnector.syncStore.store.setState({ isFailing: true });
    await pressButton(/^Sync now/);
    await pressButton(/^Export entries/);
    await pressButton(/^JSON file/);
    await pressButton(/^CSV spreadsheet/);

    const outputs = [keyValueStore.values, shareFile.mock.calls, logError.mock.calls];
    expect(shareFile).toHaveBeenCalledTimes(2);
    expect(inspect(outputs, { depth: null, maxStringLength: null })).not.toContain(
      TEST_LOGIN.password,
    );
    expect(inspect(secureStore.values)).toContain(TEST_LOGIN.password);
  });

  it('asks for the password on a phone that was restored without its keychain', async () => {
    const services = await renderSyncedApp();
    services.secureStore.values.clear();
    await restartApp(services, { url: '/settings' });

    await pressButton(/Enter your password on this device/);
    expect(screen.getByLabelText('WebDAV address')).toHaveDisplayValue(TEST_LOGIN.address);
    await submitLogin();

    expect(screen.getByText('robin on cloud.example')).toBeOnTheScreen();
  });

  it('removes the password and keeps both logs on Disconnect', async () => {
    const services = await renderSyncedApp({ entries: [entry] });

    await pressButton(/^Your server/);
    await pressButton('Disconnect this phone');
    await pressButton('Disconnect');

    expect(screen.getByRole('switch', { name: SYNC_SWITCH })).not.toBeChecked();
    expect(services.secureStore.values.size).toBe(0);
    expect(await readStoredEntries(services)).toHaveLength(1);
    expect(services.remoteConnector.syncStore.listRows()).toHaveLength(1);
  });
});

describe('the settings section', () => {
  it('shows the last error until a sync succeeds', async () => {
    const { store } = (await renderSyncedApp()).remoteConnector.syncStore;

    store.setState({ isFailing: true });
    await pressButton(/^Sync now/);
    expect(screen.getByText(/Can’t reach the server/)).toBeOnTheScreen();
    store.setState({ isFailing: false });
    await pressButton(/^Sync now/);

    expect(screen.queryByText(/Can’t reach the server/)).toBeNull();
  });

  it('explains Sync now while offline', async () => {
    const { networkMonitor } = await renderSyncedApp();
    act(() => networkMonitor.setIsOnline(false));

    await pressButton(/^Sync now/);

    expect(screen.getByText(/^You’re offline/)).toBeOnTheScreen();
  });

  it('pulls when the app returns to the foreground', async () => {
    const services = await renderSyncedApp();
    services.remoteConnector.syncStore.writeRows([entry]);

    await suspendApp(MINUTE_MS);
    await advanceClock(SYNC_DELAY_MS);

    expect(await readStoredEntries(services)).toMatchObject([{ id: entry.id }]);
  });
});

describe('a conflict', () => {
  const editedEntry = { ...entry, shape: 6, note: 'tablet', updatedAt: entry.updatedAt + 1 };
  const tombstone = createTombstone(entry, entry.updatedAt);

  async function openConflict(remoteVersion) {
    const services = await renderSyncedApp({ entries: [entry] });
    services.remoteConnector.syncStore.writeOverlappingRow(remoteVersion);
    await pressButton(/^Sync now/);
    await pressButton(/^1 conflict/);
    await pressButton(/4 · Smooth log.*Sync conflict/);
    return services;
  }

  it.each([
    ['Keep this device’s version', editedEntry, 'phone'],
    ['Keep the other device’s version', editedEntry, 'tablet'],
    ['Keep the entry', tombstone, 'phone'],
  ])('is resolved on both sides by "%s"', async (buttonName, remoteVersion, note) => {
    const services = await openConflict(remoteVersion);

    await pressButton(buttonName);
    await advanceClock(SYNC_DELAY_MS);

    const expectedRows = [{ note, syncState: 'synced', deletedAt: null }];
    expect(screen.queryByRole('button', { name: buttonName })).toBeNull();
    expect(screen.getByDisplayValue(note)).toBeOnTheScreen();
    expect(await readStoredEntries(services)).toMatchObject(expectedRows);
    expect(services.remoteConnector.syncStore.listRows()).toMatchObject(expectedRows);
  });

  it('closes an Editor with unsaved changes after a deletion on all devices', async () => {
    await openConflict(tombstone);
    await pressControl('radio', '7 · Liquid');

    await pressButton('Delete on all devices');

    expect(screen).toHavePathname('/conflicts');
  });

  it('deletes on all devices, and Undo returns the entry', async () => {
    const services = await openConflict(tombstone);

    await pressButton('Delete on all devices');
    await advanceClock(SYNC_DELAY_MS);
    expect(screen.getByText('No conflicts')).toBeOnTheScreen();
    expect(await readStoredEntries(services)).toEqual([]);
    await pressButton('Undo');
    await advanceClock(SYNC_DELAY_MS);

    expect(await readStoredEntries(services)).toMatchObject([
      { note: 'phone', syncState: 'synced' },
    ]);
  });
});
