import { clickButton, clickControl } from '../pageActions';
import { defineScreenshot } from './defineScreenshot';

defineScreenshot('report', { url: '/report' });
defineScreenshot('report-empty', { url: '/report', sample: 'empty' });
defineScreenshot('report-reversed', {
  url: '/report',
  async prepare(page, t) {
    await clickControl(page, 'radio', t('report.periods.custom'));
    await page.getByLabel(t('report.lastDay'), { exact: true }).fill('2026-10-01');
  },
});
defineScreenshot('report-shared', {
  url: '/report',
  prepare: (page, t) => clickButton(page, t('report.share')),
});
