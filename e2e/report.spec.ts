import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { clickButton, clickControl } from './pageActions';

/** WebKit prints a CSS pixel as 0.8 points, where Chromium prints it as 0.75. */
const PRINT_SCALES = { android: 1, ios: 0.8 / 0.75 };

async function openReportScreen(page, sample) {
  await page.clock.install({ time: '2026-10-21T15:20+01:00' });
  await page.goto(`/insights?sample=${sample}&devMenu=hidden`);
  await clickButton(page, 'Report');
}

/** Shares a PDF report and returns a new page that holds its HTML. */
async function openSharedDocument(page) {
  await clickButton(page, 'Share report');
  const html = await page.getByTitle('PDF preview').getAttribute('srcdoc');
  const documentPage = await page.context().newPage();
  await documentPage.setContent(html);
  return documentPage;
}

/** Prints to test-results/<test>/<name>-<platform>.pdf and returns the page count per platform. */
async function printDocument(documentPage, name) {
  const pageCounts = {};
  for (const [platform, scale] of Object.entries(PRINT_SCALES)) {
    const path = test.info().outputPath(`${name}-${platform}.pdf`);
    const pdf = await documentPage.pdf({ path, scale, preferCSSPageSize: true });
    pageCounts[platform] = pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
  }
  return pageCounts;
}

for (const [locale, paper] of [
  ['en-US', 'Letter'],
  ['en-GB', 'A4'],
]) {
  test.describe(paper, () => {
    test.use({ locale });

    for (const [sample, period] of [
      ['typicalYear', '14 days'],
      ['heavy', '1 year'],
    ]) {
      test(`prints the summary of ${period} of ${sample} on one page, and each table on one page`, async ({
        page,
      }) => {
        await openReportScreen(page, sample);
        await clickControl(page, 'radio', period);
        await clickControl(page, 'switch', 'Include notes');
        const documentPage = await openSharedDocument(page);
        const tablePages = documentPage.locator('section.entries');
        const expectedCount = 1 + (await tablePages.count());

        const reportPageCounts = await printDocument(documentPage, 'report');
        await tablePages.evaluateAll((sections) => sections.forEach((section) => section.remove()));
        const summaryPageCounts = await printDocument(documentPage, 'summary');

        expect(summaryPageCounts).toEqual({ android: 1, ios: 1 });
        expect(reportPageCounts).toEqual({ android: expectedCount, ios: expectedCount });
      });
    }
  });
}

test('saves the Markdown report from the fake share sheet', async ({ page }) => {
  await openReportScreen(page, 'typicalYear');
  await clickControl(page, 'radio', 'Markdown');
  await clickButton(page, 'Share report');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, 'Save file'),
  ]);

  expect(download.suggestedFilename()).toBe('Privy report 2026-10-08 to 2026-10-21.md');
  expect(await readFile(await download.path(), 'utf8')).toMatch(/^# Bowel movement report\n/);
});
