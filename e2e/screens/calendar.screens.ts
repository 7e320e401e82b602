import { clickButton, clickControl } from '../pageActions';
import { defineScreenshot } from './defineScreenshot';

defineScreenshot('calendar', { url: '/calendar' });
defineScreenshot('calendar-empty', { url: '/calendar', sample: 'empty' });
defineScreenshot('calendar-day', {
  url: '/calendar',
  async prepare(page, t) {
    await clickButton(page, t('calendar.previousMonth'));
    await page
      .getByRole('button', { name: t('entry.golden.title') })
      .nth(1)
      .click();
  },
});
defineScreenshot('calendar-months', {
  url: '/calendar',
  prepare: (page, t) => page.getByRole('button', { name: t('calendar.chooseMonth') }).click(),
});
defineScreenshot('search', { url: '/search' });
defineScreenshot('search-blood', {
  url: '/search',
  prepare: (page, t) => clickControl(page, 'checkbox', t('entry.fields.blood')),
});
