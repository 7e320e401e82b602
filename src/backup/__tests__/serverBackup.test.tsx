import { act, screen } from '@testing-library/react-native';
import { buildEntries } from '../../../test/buildEntry';
import {
  createSeededServices,
  readStoredEntries,
  renderApp,
  restartApp,
} from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';
import {
  addEntry,
  connectServer,
  countBackupEntries,
  enableBackup,
  runScheduledJobs,
} from './backupTestActions';

async function launchWithServerBackup() {
  const services = await renderApp({ url: '/settings', entries: buildEntries({ count: 3 }) });
  await enableBackup('Set up a server');
  await connectServer();
  return { services, target: services.remoteConnector.backupTarget };
}

it('continues with the first backup after the server is set up, and leaves sync off', async () => {
  const { services, target } = await launchWithServerBackup();

  await runScheduledJobs();

  expect(screen.getByRole('switch', { name: /^Cloud-drive backup/ })).toBeChecked();
  expect(countBackupEntries(target)).toBe(3);
  expect(services.remoteConnector.syncStore.listRows()).toEqual([]);
});

it('stays off, and can be turned on again, when the server form is left', async () => {
  await renderApp({ url: '/settings' });
  await enableBackup('Set up a server');

  await pressButton('Back');

  expect(screen.getByRole('switch', { name: /^Cloud-drive backup/ })).not.toBeChecked();
  await enableBackup();
  expect(screen.getByRole('switch', { name: /^Cloud-drive backup/ })).toBeChecked();
});

it('after a restart, backs up an offline change when the connection returns', async () => {
  const { services, target } = await launchWithServerBackup();
  act(() => services.networkMonitor.setIsOnline(false));
  await restartApp(services);
  await addEntry();
  await runScheduledJobs();
  expect(countBackupEntries(target)).toBe(3);

  act(() => services.networkMonitor.setIsOnline(true));
  await runScheduledJobs();

  expect(countBackupEntries(target)).toBe(4);
});

it('asks for a location after the server is disconnected', async () => {
  await launchWithServerBackup();

  await pressButton(/^Your server,/);
  await pressButton('Disconnect this phone');
  await pressButton('Disconnect');

  expect(screen.getByText('Choose a backup location to continue')).toBeOnTheScreen();
});

describe('a new phone', () => {
  async function launchNewPhone() {
    const { services: oldServices, target } = await launchWithServerBackup();
    const services = { ...createSeededServices(), remoteConnector: oldServices.remoteConnector };
    await restartApp(services, { url: '/settings' });
    return { services, oldServices, target };
  }

  it("restores the old phone's entries unchanged", async () => {
    const { services, oldServices } = await launchNewPhone();

    await pressButton(/^Restore,/);
    await pressButton('Set up a server');
    await connectServer();
    await pressButton('Restore');

    expect(await readStoredEntries(services)).toEqual(await readStoredEntries(oldServices));
  });

  it('writes no file, across changes and restarts, until the user has decided', async () => {
    const { services, target } = await launchNewPhone();
    const write = jest.spyOn(target, 'write');
    await enableBackup('Set up a server');
    await connectServer();
    await pressButton('Cancel');

    await restartApp(services);
    await addEntry();
    await runScheduledJobs();

    expect(write).not.toHaveBeenCalled();
    expect(screen.getByText('Backup needs your decision')).toBeOnTheScreen();
  });
});
