import { screen } from '@testing-library/react-native';
import { buildEntries } from '../../../test/buildEntry';
import {
  createSeededServices,
  readStoredEntries,
  renderApp,
  restartApp,
} from '../../../test/renderApp';
import { pressButton, pressControl } from '../../../test/userActions';
import { addEntry, countBackupEntries, enableBackup, runScheduledJobs } from './backupTestActions';

const MARCH_KEY = 'entries/2026-03';
const UNREADABLE_TITLE = 'Part of your log couldn’t be read';
const entries = buildEntries({ count: 3 });

async function launchWithDamage(damageStore) {
  const services = await renderApp({ entries });
  await enableBackup();
  await runScheduledJobs();
  damageStore(services.keyValueStore);
  await restartApp(services);
  return services;
}

function corruptMarch({ values }) {
  values.set(MARCH_KEY, '[{');
}

it('restores the snapshot after AsyncStorage has lost every key', async () => {
  const services = await launchWithDamage(({ values }) => values.clear());

  await pressButton('Restore 3 entries');

  expect(await readStoredEntries(services)).toEqual(entries);
  expect(screen.queryByText('Entries are missing from your log')).toBeNull();
});

it('still offers a lost month after a save to it and a restart', async () => {
  const services = await launchWithDamage(({ values }) => values.delete(MARCH_KEY));
  await addEntry();
  await runScheduledJobs();
  await restartApp(services);

  await pressButton('Restore 3 entries');

  expect(await readStoredEntries(services)).toHaveLength(4);
});

it('names the unreadable month, and says so when Retry fails', async () => {
  await launchWithDamage(corruptMarch);

  await pressButton('Retry');

  expect(screen.getByText(/^Affected month: March 2026\./)).toBeOnTheScreen();
  expect(screen.getByText('It still couldn’t be read')).toBeOnTheScreen();
});

it('gives the span of many unreadable months', async () => {
  const services = createSeededServices();
  [1, 2, 3, 4, 6].forEach((month) =>
    services.keyValueStore.values.set(`entries/2025-0${month}`, ''),
  );

  await renderApp({ services });

  expect(screen.getByText(/^5 months between January 2025 and June 2025/)).toBeOnTheScreen();
});

it('disappears when Retry succeeds', async () => {
  const services = await launchWithDamage((keyValueStore) => {
    keyValueStore.shouldFailRead = (key) => key === MARCH_KEY;
  });
  services.keyValueStore.shouldFailRead = () => false;

  await pressButton('Retry');

  expect(screen.queryByText(UNREADABLE_TITLE)).toBeNull();
  expect(screen.queryByRole('button', { name: 'Restore 3 entries' })).toBeNull();
});

it('pauses backups while a month is unreadable', async () => {
  const services = await launchWithDamage(corruptMarch);

  await addEntry();
  await runScheduledJobs();
  await pressControl('tab', 'Settings');

  expect(screen.getByRole('button', { name: /^Backup now, Backup paused/ })).toBeOnTheScreen();
  expect(countBackupEntries(services.backupDirectories.target)).toBe(3);
});

it('resumes backups for good after an unreadable month is restored', async () => {
  const services = await launchWithDamage(corruptMarch);
  await pressButton('Restore 3 entries');
  await restartApp(services);

  await addEntry();
  await runScheduledJobs();

  expect(screen.queryByText(UNREADABLE_TITLE)).toBeNull();
  expect(countBackupEntries(services.backupDirectories.target)).toBe(4);
  expect(services.keyValueStore.values.get(MARCH_KEY)).toBe('[{');
});

it('keeps the offer when the restore cannot be written', async () => {
  const services = await launchWithDamage(corruptMarch);
  services.keyValueStore.shouldFailWrite = (key) => key.startsWith(MARCH_KEY);

  await pressButton('Restore 3 entries');
  await restartApp(services);

  expect(screen.getByRole('button', { name: 'Restore 3 entries' })).toBeOnTheScreen();
});

it('stays dismissed after a confirmation and a restart', async () => {
  const services = await launchWithDamage(corruptMarch);

  await pressButton('Dismiss');
  await pressButton('Continue without them');
  await restartApp(services);

  expect(screen.queryByRole('button', { name: 'Dismiss' })).toBeNull();
});
