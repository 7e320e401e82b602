import { screen } from '@testing-library/react-native';
import { createPickedFile } from '../../../dev/fakes/FakeFilePicker';
import { TEST_LOGIN } from '../../../dev/fakes/testLogin';
import { buildEntries, parseLocalTime, TEST_NOW } from '../../../test/buildEntry';
import { getLocales } from '../../../test/deviceState';
import { readCsvFixture } from '../../../test/importFiles';
import { createSeededServices, readStoredEntries, renderApp } from '../../../test/renderApp';
import { advanceClock, pressButton, pressControl } from '../../../test/userActions';
import { buildJsonExport } from '../../import-export/jsonExport';
import { createAccountStore } from '../../sync/accountStore';

async function pickFile(content, seed = {}) {
  const services = await renderApp({ url: '/import', ...seed });
  services.filePicker.setPickedFile(createPickedFile('diary.csv', content));
  await pressButton('Choose a file');
  return services;
}

describe('import', () => {
  it('previews a file without writing', async () => {
    const services = await pickFile(readCsvFixture('poopify.csv'));

    expect(screen.getByText('Apr 11, 2025 – Apr 19, 2025')).toBeOnTheScreen();
    expect(screen.getByText('1 row skipped')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Apr 11, 2025.*4 · Smooth log/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Ochre, A value in “Color”')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Does it float?, A column with values like “Yes”'),
    ).toBeOnTheScreen();
    expect(await readStoredEntries(services)).toEqual([]);
  });

  it('reports the counts and each skipped row after the import', async () => {
    const services = await pickFile(readCsvFixture('poopify.csv'));

    await pressButton('Import 9 entries');

    expect(screen.getByRole('heading', { name: '9 imported, 1 skipped' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Row 4, It records no bowel movement')).toBeOnTheScreen();
    expect(await readStoredEntries(services)).toHaveLength(9);
  });

  it('offers no import when every entry is already in the log', async () => {
    const entries = buildEntries({ count: 2 });

    await pickFile(buildJsonExport(entries, TEST_NOW), { entries });

    expect(screen.getByText('2 already in your log')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
  });

  it('asks for the date column, the shape column and the date order in turn', async () => {
    const services = await pickFile('Noted,Went,Grade\n05/04/2025,03/04/2025 8:05,4');

    await pressButton(/^Went/);
    await pressButton(/^Grade/);
    await pressButton(/^Apr 3, 2025/);
    await pressButton('Import 1 entry');

    expect(await readStoredEntries(services)).toMatchObject([
      { startAt: parseLocalTime('2025-04-03T08:05'), shape: 4, note: '[legacy: Noted=05/04/2025]' },
    ]);
  });

  it('lets the user replace a recognised column', async () => {
    const services = await pickFile('Date,Type,Grade\n2025-03-14 8:05,2,6');

    await pressButton('Shape, From “Type”');
    await pressControl('radio', /^Grade/);
    await pressButton('Import 1 entry');

    expect(await readStoredEntries(services)).toMatchObject([
      { shape: 6, note: '[legacy: Type=2]' },
    ]);
  });

  it('includes rows under a merged date cell on request', async () => {
    await pickFile('Date,Time,Type\n2025-03-14,8:00,4\n,13:00,5');

    await pressControl('switch', /^Use the date above/);

    expect(screen.getByRole('button', { name: 'Import 2 entries' })).toBeOnTheScreen();
  });

  it('lists further skipped rows on request', async () => {
    await pickFile(`Date,Type\n2025-03-14,4\n${'soon,4\n'.repeat(6)}`);
    expect(screen.queryByText('Row 8')).toBeNull();

    await pressButton('Show more');

    expect(screen.getByLabelText('Row 8, “soon” isn’t a date')).toBeOnTheScreen();
  });

  it('names the cause of a refusal', async () => {
    await pickFile('{"schemaVersion": 3, "entries": []}');

    expect(screen.getByText(/comes from a newer version/)).toBeOnTheScreen();
  });

  it('refuses an oversized month before the preview', async () => {
    const entries = buildEntries({ count: 2, note: `[legacy: a=${'x'.repeat(1_000_000)}]` });

    await pickFile(buildJsonExport(entries, TEST_NOW));

    expect(screen.getByText(/2026-03 would hold more than Privy can store/)).toBeOnTheScreen();
  });

  it('stays on the first step when the picker is cancelled', async () => {
    await renderApp({ url: '/import' });

    await pressButton('Choose a file');

    expect(screen.getByRole('heading', { name: 'Bring your history along' })).toBeOnTheScreen();
  });

  it('shows progress during a slow read, and a message when it fails', async () => {
    const { filePicker } = await renderApp({ url: '/import' });
    const readBytes = () =>
      new Promise((_resolve, reject) => setTimeout(reject, 1000, new Error()));
    filePicker.setPickedFile({ name: 'diary.csv', sizeBytes: 1, readBytes });

    await pressButton('Choose a file');
    expect(screen.getByRole('progressbar', { name: 'Reading your file' })).toBeOnTheScreen();
    await advanceClock(1000);

    expect(screen.getByText(/couldn’t be opened/)).toBeOnTheScreen();
  });

  it('keeps the preview after a failed write, so that the import can be repeated', async () => {
    const services = await pickFile(readCsvFixture('poop-tracker.csv'));
    services.keyValueStore.shouldFailWrite = () => true;
    await pressButton('Import 10 entries');
    expect(screen.getByText('The import didn’t finish')).toBeOnTheScreen();
    services.keyValueStore.shouldFailWrite = () => false;

    await pressButton('Import 10 entries');

    expect(await readStoredEntries(services)).toHaveLength(10);
  });

  it('writes nothing while sync is on and the pull fails', async () => {
    const services = createSeededServices({ settings: { syncOn: true } });
    await createAccountStore(services).saveAccount(TEST_LOGIN);
    jest.spyOn(services.remoteConnector.syncStore, 'pull').mockRejectedValue(new Error('Offline'));
    await pickFile(readCsvFixture('poop-tracker.csv'), { services });

    await pressButton('Import 10 entries');

    expect(screen.getByText(/needs to sync first/)).toBeOnTheScreen();
    expect(await readStoredEntries(services)).toEqual([]);
  });
});

describe('export', () => {
  const entries = buildEntries({ count: 2 });

  it.each([
    ['.', '\ufeffstartAt,endAt,'],
    [',', '\ufeffstartAt;endAt;'],
  ])(
    'shares CSV for a region whose decimal separator is "%s"',
    async (decimalSeparator, header) => {
      getLocales()[0].decimalSeparator = decimalSeparator;
      const { fileSharer } = await renderApp({ url: '/export', entries });

      await pressButton(/^CSV spreadsheet/);

      expect(fileSharer.store.getState().sharedFile).toEqual({
        baseName: 'privy-2026-03-18',
        type: 'csv',
        text: expect.stringContaining(header),
      });
    },
  );

  it('reports a failure to write the file', async () => {
    const { fileSharer } = await renderApp({ url: '/export', entries });
    jest.spyOn(fileSharer, 'shareTextFile').mockRejectedValue(new Error('Disk full'));

    await pressButton(/^JSON file/);

    expect(screen.getByText(/The file couldn’t be made/)).toBeOnTheScreen();
  });

  it('warns that an unreadable month is not in the file', async () => {
    const services = createSeededServices({ entries });
    services.keyValueStore.values.set('entries/2025-01', '[{');

    await renderApp({ url: '/export', services });

    expect(screen.getByText(/won’t be in this file/)).toBeOnTheScreen();
  });

  it('offers no format for an empty log', async () => {
    await renderApp({ url: '/export' });

    expect(screen.getByRole('heading', { name: 'Nothing to export yet' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^JSON file/ })).toBeNull();
  });
});
