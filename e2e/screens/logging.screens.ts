import { clickButton } from '../pageActions';
import { defineScreenshot } from './defineScreenshot';

async function runTimer(page, t, duration) {
  await clickButton(page, t('home.start'));
  await page.getByRole('button', { name: t('common.done') }).waitFor();
  await page.clock.fastForward(duration);
}

async function openTimedEditor(page, t) {
  await runTimer(page, t, '01:30');
  await clickButton(page, t('common.done'));
  // click() scrolls while it waits for the card's entrance animation.
  await page.getByRole('radio').nth(3).dispatchEvent('click');
}

defineScreenshot('timer', { prepare: (page, t) => runTimer(page, t, '02:34') });
defineScreenshot('timer-long', {
  time: '2026-10-21T22:00+01:00',
  prepare: (page, t) => runTimer(page, t, '03:58:48'),
});
defineScreenshot('editor', { prepare: openTimedEditor });

for (const field of ['color', 'feeling', 'bloating', 'placeGroup', 'urgency', 'tags']) {
  defineScreenshot(`editor-${field}`, {
    url: '/entry/new',
    prepare: (page, t) =>
      page
        .getByRole('heading', { name: t(`entry.fields.${field}`), exact: true })
        .evaluate((heading) => heading.parentElement.scrollIntoView()),
  });
}

defineScreenshot('editor-leave', {
  async prepare(page, t) {
    await openTimedEditor(page, t);
    await clickButton(page, t('common.back'));
  },
});
defineScreenshot('not-found', { url: '/unknown' });
