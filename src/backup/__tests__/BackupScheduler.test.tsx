import { screen } from '@testing-library/react-native';
import { buildEntries } from '../../../test/buildEntry';
import { readStoredEntries, renderApp, restartApp } from '../../../test/renderApp';
import { pressButton, pressControl, setAppState, suspendApp } from '../../../test/userActions';
import { HOUR_MS } from '../../utils/timeUnits';
import { addEntry, countBackupEntries, enableBackup, runScheduledJobs } from './backupTestActions';

async function launchWithBackup() {
  const services = await renderApp({ entries: buildEntries({ count: 3 }) });
  await enableBackup();
  return { services, target: services.backupDirectories.target };
}

it('backs up several changes once, after the debounce interval', async () => {
  const { target } = await launchWithBackup();
  const write = jest.spyOn(target, 'write');
  await addEntry();
  await addEntry();
  expect(write).not.toHaveBeenCalled();

  await runScheduledJobs();

  expect(countBackupEntries(target)).toBe(5);
  expect(write.mock.calls.filter(([name]) => name === 'backup.json')).toHaveLength(1);
});

it('backs up a pending change when the app enters the background', async () => {
  const { target } = await launchWithBackup();
  await addEntry();

  await setAppState('background');

  expect(countBackupEntries(target)).toBe(4);
});

it('backs up a change from before a restart, but not during the launch', async () => {
  const { services, target } = await launchWithBackup();
  await addEntry();
  await restartApp(services);
  expect(countBackupEntries(target)).toBe(3);

  await runScheduledJobs();

  expect(countBackupEntries(target)).toBe(4);
});

it('does not access the target while the log is unchanged', async () => {
  const { services, target } = await launchWithBackup();
  const read = jest.spyOn(target, 'read');

  await restartApp(services);
  await runScheduledJobs();

  expect(read).not.toHaveBeenCalled();
});

it('writes nothing after the switch is turned off', async () => {
  const { target } = await launchWithBackup();
  await pressControl('switch', /^Cloud-drive backup/);

  await addEntry();
  await runScheduledJobs();

  expect(countBackupEntries(target)).toBe(3);
});

it('reports consecutive failures once', async () => {
  const { target } = await launchWithBackup();
  target.store.setState({ isFailing: true });
  await addEntry();
  await runScheduledJobs();
  expect(screen.getByText('Backup failed')).toBeOnTheScreen();

  await addEntry();
  await runScheduledJobs();

  expect(screen.queryByText('Backup failed')).toBeNull();
});

it('retries a failed backup after the app returns to the foreground', async () => {
  const { target } = await launchWithBackup();
  target.store.setState({ isFailing: true });
  await addEntry();
  await runScheduledJobs();
  target.store.setState({ isFailing: false });

  await suspendApp(HOUR_MS);
  await runScheduledJobs();

  expect(countBackupEntries(target)).toBe(4);
});

it('reports a failure when persistent access has been revoked', async () => {
  const { services } = await launchWithBackup();
  services.backupDirectories.store.setState({ hasAccess: false });

  await addEntry();
  await runScheduledJobs();

  expect(screen.getByText('Backup failed')).toBeOnTheScreen();
});

it.each([
  ['backup', ({ backupDirectories }) => jest.spyOn(backupDirectories.target, 'write')],
  ['snapshot', ({ recoveryStore }) => jest.spyOn(recoveryStore, 'writeMonth')],
])('saves an entry while a %s write never completes', async (_name, spyOnWrite) => {
  const { services } = await launchWithBackup();
  const write = spyOnWrite(services).mockReturnValue(new Promise(() => {}));
  await addEntry();
  await runScheduledJobs();
  expect(write).toHaveBeenCalled();

  await addEntry();

  expect(await readStoredEntries(services)).toHaveLength(5);
});

it('shows a due backup after access has ended, and Backup now opens the picker again', async () => {
  const { services, target } = await launchWithBackup();
  services.backupDirectories.store.setState({ hasAccess: false, isAccessPersistent: false });
  await addEntry();
  await runScheduledJobs();
  await pressControl('tab', 'Settings');

  await pressButton(/^Backup now, A backup is due/);

  expect(countBackupEntries(target)).toBe(4);
  expect(screen.queryByText(/A backup is due/)).toBeNull();
});
