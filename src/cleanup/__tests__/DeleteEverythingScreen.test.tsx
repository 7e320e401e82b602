import { screen } from '@testing-library/react-native';
import { buildEntries } from '../../../test/buildEntry';
import {
  createSeededServices,
  readStoredEntries,
  renderApp,
  restartApp,
} from '../../../test/renderApp';
import { enterText, flushUpdates, pressButton, pressControl } from '../../../test/userActions';
import {
  addEntry,
  connectServer,
  countBackupEntries,
  enableBackup,
  runScheduledJobs,
} from '../../backup/__tests__/backupTestActions';
import { CREDENTIALS_KEY } from '../../sync/accountStore';
import { DAY_MS } from '../../utils/timeUnits';

/** One entry in each of January, February and March. */
const entries = buildEntries({ count: 3, intervalMs: 30 * DAY_MS, bloating: 'some' });

function launchWithHealth() {
  const services = createSeededServices({ entries, settings: { healthOn: true } });
  services.healthStore.store.setState({ access: 'granted' });
  return renderApp({ services });
}

async function launchWithBackup() {
  const services = await launchWithHealth();
  await enableBackup();
  await runScheduledJobs();
  return services;
}

async function deleteEverything() {
  await pressControl('tab', 'Settings');
  await pressButton(/^Delete everything/);
  await enterText(/^Type DELETE/, 'DELETE ');
  await pressButton('Delete everything');
}

it.each(['', 'delete', 'DELET'])('keeps the button disabled for the text "%s"', async (text) => {
  await renderApp({ url: '/cleanup/everything', entries });

  await enterText(/^Type DELETE/, text);

  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
});

it('returns the device to a fresh install and leaves the backup alone', async () => {
  const services = await launchWithBackup();
  await services.fileSharer.shareTextFile({ baseName: 'export', type: 'json', text: '{}' });

  await deleteEverything();
  await runScheduledJobs();

  expect(screen.getByText('No entries yet')).toBeOnTheScreen();
  expect([...services.keyValueStore.values.keys()]).toEqual(['schemaVersion']);
  expect(await services.recoveryStore.listMonths()).toEqual([]);
  expect(services.fileSharer.store.getState().sharedFile).toBeNull();
  expect(countBackupEntries(services.backupDirectories.target)).toBe(3);
});

it('removes the server account and password, and leaves the server and Health alone', async () => {
  const services = await launchWithHealth();
  const { syncStore, backupTarget } = services.remoteConnector;
  await enableBackup('Set up a server');
  await connectServer();
  await pressControl('switch', /^Sync your devices/);
  await runScheduledJobs();
  expect(services.secureStore.values.has(CREDENTIALS_KEY)).toBe(true);

  await deleteEverything();
  await runScheduledJobs();
  expect(services.secureStore.values.has(CREDENTIALS_KEY)).toBe(false);
  await restartApp(services);
  await runScheduledJobs();

  expect([...services.keyValueStore.values.keys()]).toEqual(['schemaVersion']);
  expect(syncStore.listRows().map(({ deletedAt }) => deletedAt)).toEqual([null, null, null]);
  expect(countBackupEntries(backupTarget)).toBe(3);
  expect(services.healthStore.store.getState().samples).toHaveLength(3);
});

it('offers an export first', async () => {
  await renderApp({ url: '/cleanup/everything', entries });

  await pressButton('Export a copy first');

  expect(screen.getByRole('button', { name: /JSON/ })).toBeOnTheScreen();
});

it('treats the same directory as a first use afterwards', async () => {
  await launchWithBackup();
  await deleteEverything();
  await addEntry();

  await enableBackup();

  expect(screen.getByRole('heading', { name: 'Restore or replace?' })).toBeOnTheScreen();
});

it('removes an unreadable partition and its offer of recovery', async () => {
  const services = await launchWithBackup();
  services.keyValueStore.values.set('entries/2026-02', '[{');
  await restartApp(services);
  expect(screen.getByRole('button', { name: 'Restore 1 entry' })).toBeOnTheScreen();

  await deleteEverything();

  expect(screen.queryByRole('button', { name: 'Restore 1 entry' })).toBeNull();
  expect(services.keyValueStore.values.has('entries/2026-02')).toBe(false);
});

it('waits for a snapshot write in flight', async () => {
  const services = await launchWithBackup();
  const { writeMonth } = services.recoveryStore;
  let resumeWrite;
  services.recoveryStore.writeMonth = (month, text) =>
    new Promise((resolve) => (resumeWrite = resolve)).then(() => writeMonth(month, text));
  await addEntry();
  await runScheduledJobs();

  await deleteEverything();
  resumeWrite();
  await flushUpdates();
  await runScheduledJobs();

  expect(await services.recoveryStore.listMonths()).toEqual([]);
  expect([...services.keyValueStore.values.keys()]).toEqual(['schemaVersion']);
  expect(countBackupEntries(services.backupDirectories.target)).toBe(4);
});

it('offers no recovery and changes neither the backup nor Health after an interruption', async () => {
  const services = await launchWithBackup();
  services.keyValueStore.shouldFailWrite = (key) => key === 'entries/2026-03';
  await deleteEverything();
  expect(screen.getByText(/^Not everything was deleted/)).toBeOnTheScreen();

  await restartApp(services);
  await runScheduledJobs();

  expect(await readStoredEntries(services)).toHaveLength(1);
  expect(screen.queryByRole('button', { name: /^Restore \d/ })).toBeNull();
  expect(services.healthStore.store.getState().samples).toHaveLength(3);
  expect(countBackupEntries(services.backupDirectories.target)).toBe(3);
});
