import { readFileSync } from 'node:fs';
import path from 'node:path';
import { clickButton } from '../pageActions';
import { defineScreenshot, scrollContent } from './defineScreenshot';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../src/csv-import/__tests__/fixtures');

async function pickFile(page, t, name, text = undefined) {
  const buffer = text ? Buffer.from(text) : readFileSync(path.join(FIXTURE_DIRECTORY, name));
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, t('importExport.import.pickFile'));
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer });
  await page.getByText(t('importExport.intro.title')).waitFor({ state: 'hidden' });
}

function defineFileScreenshot(name, { fileName = 'diary.csv', text, prepare }) {
  defineScreenshot(`import-${name}`, {
    url: '/import',
    sample: 'empty',
    async prepare(page, t) {
      await pickFile(page, t, fileName, text);
      await page.getByRole('progressbar').waitFor({ state: 'hidden' });
      await prepare?.(page, t);
    },
  });
}

defineScreenshot('export', { url: '/export' });
defineScreenshot('export-empty', { url: '/export', sample: 'empty' });
defineScreenshot('import-start', { url: '/import', sample: 'empty' });
defineScreenshot('import-reading', {
  url: '/import',
  sample: 'empty',
  async prepare(page, t) {
    // The dev file picker reads with fetch, so this keeps the read pending.
    await page.evaluate('window.fetch = () => new Promise(() => {}); undefined');
    await pickFile(page, t, 'poopify.csv');
  },
});
defineFileScreenshot('preview', { fileName: 'poopify.csv' });
defineFileScreenshot('merged-dates', { fileName: 'en-ibs-diary.csv' });
defineFileScreenshot('details', {
  fileName: 'poopify.csv',
  prepare: (page) => scrollContent(page, 600),
});
defineFileScreenshot('columns', {
  fileName: 'es-diario.csv',
  async prepare(page, t) {
    await page.getByRole('button', { name: t('importExport.columns.shape') }).click();
    await scrollContent(page, 9000);
  },
});
defineFileScreenshot('result', {
  fileName: 'poopify.csv',
  prepare: (page, t) => clickButton(page, t('importExport.preview.confirm', { count: 9 })),
});
defineFileScreenshot('date-order', { text: 'Date,Time,Type\n03/04/2025,8:05,4' });
defineFileScreenshot('shape-column', {
  text: 'Date,Time,Grade,Breakfast,Mood\n2025-03-14,8:05,4,Porridge with berries,Calm',
});
defineFileScreenshot('nothing', { text: 'Date,Time,Type\n3/14,8:00,4\n3/15,9:00,5' });
defineFileScreenshot('refusal', { text: '{"schemaVersion": 2, "entries": [' });
