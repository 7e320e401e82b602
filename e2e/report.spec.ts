import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { buildSampleLog } from '../dev/samples/sampleLogs';
import { getTrailingDaysRange } from '../src/entries/days';
import { createFormatters } from '../src/i18n/createFormatters';
import { createI18n } from '../src/i18n/createI18n';
import { LANGUAGES } from '../src/i18n/translations';
import { buildReportHtml } from '../src/report/buildReportHtml';
import { getPageSize } from '../src/report/pageSize';
import { clickButton, clickControl } from './pageActions';

const NOW = Date.parse('2026-10-21T15:20+01:00');
/** WebKit prints a CSS pixel as 0.8 points, where Chromium prints it as 0.75. */
const PRINT_SCALES = { android: 1, ios: 0.8 / 0.75 };
const PAGE_SIZES = { Letter: getPageSize('US'), A4: getPageSize('GB') };
/** A heavy year has about 70 table pages, which take long to print. */
const MAX_TABLE_PAGE_COUNT = 6;

async function buildSampleReport({ sample, dayCount, pageSize, locale }) {
  return buildReportHtml(buildSampleLog(sample, NOW), {
    t: createI18n(locale).t,
    formatters: createFormatters(locale, null),
    language: locale,
    page: pageSize,
    range: getTrailingDaysRange(NOW, dayCount),
    now: NOW,
    includesNotes: true,
  });
}

/** Prints to test-results/<test>/<name>-<platform>.pdf. Each section starts a new page. */
async function expectOnePagePerSection(page, html, name) {
  await page.setContent(html);
  await page
    .locator('section.entries')
    .evaluateAll(
      (sections, maxCount) => sections.slice(maxCount).forEach((section) => section.remove()),
      MAX_TABLE_PAGE_COUNT,
    );
  const sectionCount = await page.locator('section').count();
  for (const [platform, scale] of Object.entries(PRINT_SCALES)) {
    const path = test.info().outputPath(`${name}-${platform}.pdf`);
    const pdf = await page.pdf({ path, scale, preferCSSPageSize: true });
    const pageCount = pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
    expect(pageCount, path).toBe(sectionCount);
  }
}

async function openReportScreen(page) {
  await page.clock.install({ time: NOW });
  await page.goto('/insights?sample=typicalYear&devMenu=hidden');
  await clickButton(page, 'Report');
}

for (const locale of LANGUAGES) {
  for (const [sample, dayCount] of [
    ['typicalYear', 14],
    ['heavy', 365],
  ]) {
    test(`${locale}, ${dayCount} days of ${sample}: the summary and each table fit one page`, async ({
      page,
    }) => {
      for (const [paper, pageSize] of Object.entries(PAGE_SIZES)) {
        const html = await buildSampleReport({ locale, sample, dayCount, pageSize });

        await expectOnePagePerSection(page, html, paper);
      }
    });
  }
}

test('prints the PDF report from the fake share sheet', async ({ page, context }) => {
  await openReportScreen(page);

  await clickButton(page, 'Share report');

  const html = await page.getByTitle('PDF preview').getAttribute('srcdoc');
  await expectOnePagePerSection(await context.newPage(), html, 'report');
});

test('saves the Markdown report from the fake share sheet', async ({ page }) => {
  await openReportScreen(page);
  await clickControl(page, 'radio', 'Markdown');
  await clickButton(page, 'Share report');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, 'Save file'),
  ]);

  expect(download.suggestedFilename()).toBe('Privy report 2026-10-08 to 2026-10-21.md');
  expect(await readFile(await download.path(), 'utf8')).toMatch(/^# Bowel movement report\n/);
});
