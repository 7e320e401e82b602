import { clickButton } from '../pageActions';
import { defineScreenshot, scrollContent } from './defineScreenshot';

async function runTimer(page, t, duration) {
  await clickButton(page, t('home.start'));
  await page.getByRole('button', { name: t('common.done') }).waitFor();
  await page.clock.fastForward(duration);
}

async function openTimedEditor(page, t) {
  await runTimer(page, t, '01:30');
  await clickButton(page, t('common.done'));
  await page.getByRole('radio').nth(3).click();
}

defineScreenshot('timer', { prepare: (page, t) => runTimer(page, t, '02:34') });
defineScreenshot('timer-long', {
  time: '2026-10-21T22:00+01:00',
  prepare: (page, t) => runTimer(page, t, '03:58:48'),
});
defineScreenshot('editor', { prepare: openTimedEditor });

for (const [name, distance] of [
  ['details', 700],
  ['place', 1500],
  ['tags', 9000],
]) {
  defineScreenshot(`editor-${name}`, {
    url: '/entry/new',
    prepare: (page) => scrollContent(page, distance),
  });
}

defineScreenshot('editor-leave', {
  async prepare(page, t) {
    await openTimedEditor(page, t);
    await clickButton(page, t('common.back'));
  },
});
defineScreenshot('not-found', { url: '/unknown' });
