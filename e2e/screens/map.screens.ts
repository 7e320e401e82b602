import { clickButton, clickControl } from '../pageActions';
import { defineScreenshot } from './defineScreenshot';

function selectPeriod(page, t, period) {
  return clickControl(page, 'radio', t(`map.periods.${period}`));
}

/** Reloads the page with the dev menu, to toggle one of its switches. */
async function toggleDevSwitch(page, name) {
  await page.goto(`${new URL(page.url()).pathname}?sample=typicalYear`);
  await clickButton(page, 'Dev menu');
  await clickControl(page, 'checkbox', name);
  await clickButton(page, 'Close dev menu');
  await page.addStyleTag({ content: '[aria-label="Dev menu"] { display: none }' });
}

defineScreenshot('map', { url: '/map', prepare: (page, t) => selectPeriod(page, t, 'month') });
defineScreenshot('map-empty', { url: '/map', sample: 'empty' });
defineScreenshot('map-empty-period', {
  url: '/map',
  prepare: (page) => page.clock.fastForward(9 * 24 * 60 * 60 * 1000),
});
defineScreenshot('map-offline', {
  url: '/map',
  prepare: (page) => toggleDevSwitch(page, 'Offline'),
});
defineScreenshot('map-heavy', {
  url: '/map',
  sample: 'heavy',
  async prepare(page, t) {
    await selectPeriod(page, t, 'all');
    const name = t('map.marker.entriesNearby', { count: 2 }).replace('2', '.+');
    await page
      .getByRole('button', { name: new RegExp(name) })
      .first()
      .click();
  },
});
defineScreenshot('map-list', {
  url: '/map',
  async prepare(page, t) {
    const name = t('map.entriesHere', { count: 2 }).replace('2', '.+');
    await page
      .getByRole('button', { name: new RegExp(name) })
      .first()
      .click();
  },
});
defineScreenshot('map-card', {
  url: '/map',
  async prepare(page, t) {
    await selectPeriod(page, t, 'month');
    await page.getByRole('button', { name: /2026/ }).first().click();
  },
});
defineScreenshot('location-denied', {
  url: '/settings',
  async prepare(page, t) {
    await toggleDevSwitch(page, 'Deny location');
    await page.getByRole('switch', { name: t('location.status.off') }).click();
    await page.getByRole('button', { name: t('common.openSystemSettings') }).hover();
  },
});
defineScreenshot('location-chip', {
  url: '/settings',
  async prepare(page, t) {
    await page.getByRole('switch', { name: t('location.status.off') }).click();
    await clickControl(page, 'tab', t('common.tabs.home'));
    await clickButton(page, t('home.start'));
    await clickButton(page, t('common.done'));
    await page.getByText(t('location.hint.attached')).scrollIntoViewIfNeeded();
  },
});
