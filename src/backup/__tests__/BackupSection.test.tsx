import { screen } from '@testing-library/react-native';
import { buildEntries, buildEntry } from '../../../test/buildEntry';
import { readStoredEntries, renderApp } from '../../../test/renderApp';
import { advanceClock, pressButton } from '../../../test/userActions';
import { MINUTE_MS } from '../../utils/timeUnits';
import { countBackupEntries, enableBackup, storeBackup, storeFileText } from './backupTestActions';

async function openSettings(entries = buildEntries({ count: 3 })) {
  const services = await renderApp({ url: '/settings', entries });
  return { services, target: services.backupDirectories.target };
}

describe('backup', () => {
  it('writes the first backup when it is turned on, and shows its time', async () => {
    const { target } = await openSettings();

    await enableBackup();

    expect([...target.filesByName.keys()]).toEqual(['backup.json', 'backup.md']);
    expect(screen.getByRole('switch', { name: /^Cloud-drive backup/ })).toBeChecked();
    expect(screen.getByText(/^Last backup Mar 18, 2026, 9:00/)).toBeOnTheScreen();
  });

  it('stays off when the picker is cancelled', async () => {
    const { services } = await openSettings();
    services.backupDirectories.store.setState({ cancelsPicker: true });

    await enableBackup();

    expect(screen.getByRole('switch', { name: /^Cloud-drive backup/ })).not.toBeChecked();
  });

  it('reports "Backup failed" and keeps the last time', async () => {
    const { target } = await openSettings();
    await enableBackup();
    await advanceClock(MINUTE_MS);
    target.store.setState({ isFailing: true });

    await pressButton(/^Backup now/);

    expect(screen.getByText('Backup failed')).toBeOnTheScreen();
    expect(screen.getByText(/^Backup failed\..*\sLast backup .* 9:00/)).toBeOnTheScreen();
  });

  it.each([
    ['Restore 5 entries', 6, 6],
    ['Replace the backup', 1, 1],
    ['Cancel', 1, 5],
  ])(
    "on a new phone, %s leaves %i entries in the log and %i in the old phone's backup",
    async (answer, expectedLogCount, expectedBackupCount) => {
      const { services, target } = await openSettings([buildEntry()]);
      storeBackup(target, buildEntries({ count: 5 }));
      await enableBackup();
      expect(screen.getByRole('heading', { name: 'Restore or replace?' })).toBeOnTheScreen();

      await pressButton(answer);
      await advanceClock(MINUTE_MS);

      expect(await readStoredEntries(services)).toHaveLength(expectedLogCount);
      expect(countBackupEntries(target)).toBe(expectedBackupCount);
    },
  );

  it('asks before replacing an unreadable backup', async () => {
    const { target } = await openSettings();
    storeFileText(target, 'backup.json', '{ "entries": [');
    await enableBackup();
    expect(screen.getByText('Replace the unreadable backup?')).toBeOnTheScreen();

    await pressButton('Replace the backup');

    expect(countBackupEntries(target)).toBe(3);
  });
});

describe('restore', () => {
  async function startRestore() {
    await pressButton(/^Restore,/);
    await pressButton('Choose a folder');
  }

  it('adds missing entries, keeps newer edits and deletes nothing', async () => {
    const [missingEntry, editedEntry, newEntry] = buildEntries({ count: 3 });
    const edit = { ...editedEntry, note: 'edited', updatedAt: editedEntry.updatedAt + 1 };
    const { services, target } = await openSettings([edit, newEntry]);
    storeBackup(target, [missingEntry, editedEntry]);

    await startRestore();
    await pressButton('Restore');

    expect(screen.getByText('1 entry restored')).toBeOnTheScreen();
    expect(await readStoredEntries(services)).toEqual([missingEntry, edit, newEntry]);
  });

  it('offers the previous generation when backup.json is truncated', async () => {
    const { services, target } = await openSettings([]);
    storeFileText(target, 'backup.json', '{ "entries": [');
    storeBackup(target, buildEntries({ count: 2 }), 'backup.previous.json');
    await startRestore();
    expect(screen.getByText(/Restore the one before it\?$/)).toBeOnTheScreen();

    await pressButton('Restore');

    expect(await readStoredEntries(services)).toHaveLength(2);
  });

  it('reports skipped rows', async () => {
    const { target } = await openSettings([]);
    const entries = [{ startAt: '2026-03-01T08:00:00Z' }, { startAt: 'soon' }];
    storeFileText(target, 'backup.json', JSON.stringify({ entries }));

    await startRestore();
    await pressButton('Restore');

    expect(screen.getByText('1 restored, 1 skipped')).toBeOnTheScreen();
  });

  it('offers another location when there is no backup', async () => {
    const { target } = await openSettings();
    await startRestore();
    expect(screen.getByText('No backup found')).toBeOnTheScreen();
    storeBackup(target, [buildEntry()]);

    await pressButton('Try another location');
    await pressButton('Choose a folder');

    expect(screen.getByText(/^It holds 1 entry, from Mar 18, 2026/)).toBeOnTheScreen();
  });

  it('reports an unreachable target', async () => {
    const { target } = await openSettings();
    target.store.setState({ isFailing: true });

    await startRestore();

    expect(screen.getByText(/couldn’t open the backup/)).toBeOnTheScreen();
  });
});
