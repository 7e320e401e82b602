import { expect, test } from '@playwright/test';
import { clickButton } from './pageActions';

const SPREADSHEET_TEXT = 'Datum;Uhrzeit;Bristol;Notiz\r\n14.03.2025;08:10;4;Müsli\r\n';

const BUFFERS_BY_ENCODING = {
  'UTF-8': Buffer.from(SPREADSHEET_TEXT),
  'UTF-16': Buffer.from(`\ufeff${SPREADSHEET_TEXT}`, 'utf16le'),
  'Windows-1252': Buffer.from(SPREADSHEET_TEXT, 'latin1'),
};

for (const [encoding, buffer] of Object.entries(BUFFERS_BY_ENCODING)) {
  test(`previews a ${encoding} spreadsheet in the bundled app`, async ({ page }) => {
    await page.goto('/import?sample=empty');
    const fileChooser = page.waitForEvent('filechooser');

    await clickButton(page, 'Choose a file');
    await (await fileChooser).setFiles({ name: 'diary.csv', mimeType: 'text/csv', buffer });

    await expect(page.getByText('Müsli').first()).toBeVisible();
  });
}
