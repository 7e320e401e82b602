import { clickButton, clickControl } from '../pageActions';
import { defineScreenshot } from './defineScreenshot';

async function addEntry(page, t, shapeIndex) {
  await clickButton(page, t('entry.add'));
  await page.getByRole('radio').nth(shapeIndex).click();
  await page.getByRole('radio').nth(7).click();
  await clickButton(page, t('common.save'));
}

async function selectRange(page, t) {
  await page.getByLabel(t('cleanup.range.from'), { exact: true }).fill('2026-09-01');
}

defineScreenshot('cleanup-duplicates-empty', { url: '/cleanup/duplicates' });
defineScreenshot('cleanup-duplicates', {
  async prepare(page, t) {
    for (const shapeIndex of [3, 3, 3, 1, 1]) {
      await addEntry(page, t, shapeIndex);
    }
    await page.clock.fastForward('00:30');
    await clickControl(page, 'tab', t('common.tabs.settings'));
    await page.getByRole('button', { name: t('cleanup.duplicates.title') }).click();
    await page.getByRole('checkbox').first().click();
  },
});
defineScreenshot('cleanup-range', { url: '/cleanup/range', prepare: selectRange });
defineScreenshot('cleanup-range-confirmation', {
  url: '/cleanup/range',
  sample: 'heavy',
  async prepare(page, t) {
    await clickControl(page, 'radio', t('cleanup.range.presets.all'));
    await clickButton(page, t('cleanup.range.delete', { count: 10_000 }));
  },
});
defineScreenshot('cleanup-range-no-match', {
  url: '/cleanup/range',
  prepare: (page, t) => page.getByLabel(t('cleanup.range.to'), { exact: true }).fill('2020-01-01'),
});
defineScreenshot('cleanup-range-empty', { url: '/cleanup/range', sample: 'empty' });
defineScreenshot('cleanup-everything', {
  url: '/cleanup/everything',
  prepare: (page) => page.getByRole('textbox').fill('DELETE'),
});
