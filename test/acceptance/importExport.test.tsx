import { screen } from '@testing-library/react-native';
import { createPickedFile } from '../../dev/fakes/FakeFilePicker';
import { generateLog } from '../../dev/samples/sampleLogs';
import { TEST_NOW } from '../buildEntry';
import { readStoredEntries, renderApp } from '../renderApp';
import { enterText, pressButton, pressControl } from '../userActions';

it.each(['JSON', 'CSV'])(
  'acceptance 10: 20 entries return unchanged after a %s export, delete everything and an import',
  async (format) => {
    const entries = generateLog({ entryCount: 20, dailyCounts: [0, 1, 2], seed: 10 }, TEST_NOW);
    const services = await renderApp({ url: '/settings', entries });

    await pressButton(/^Export entries/);
    await pressButton(new RegExp(`^${format}`));
    const { baseName, type, text } = services.fileSharer.store.getState().sharedFile;
    await pressButton('Back');
    await pressButton(/^Delete everything/);
    await enterText(/DELETE/, 'DELETE');
    await pressButton('Delete everything');
    expect(await readStoredEntries(services)).toEqual([]);

    services.filePicker.setPickedFile(createPickedFile(`${baseName}.${type}`, text));
    await pressControl('tab', 'Settings');
    await pressButton(/^Import entries/);
    await pressButton('Choose a file');
    await pressButton('Import 20 entries');

    expect(screen.getByRole('heading', { name: '20 imported, 0 skipped' })).toBeOnTheScreen();
    expect(await readStoredEntries(services)).toEqual(entries);
  },
);
