import { DAY_MS } from '../../src/utils/timeUnits';
import { clickButton, clickControl } from '../pageActions';
import { defineScreenshot } from './defineScreenshot';

const CAMERA_ANIMATION_TIMEOUT_MS = 1000;

function selectPeriod(page, t, period) {
  return clickControl(page, 'radio', t(`map.periods.${period}`));
}

/** Clicks the largest marker whose dominant place group is home. */
async function clickHomeMarker(page, t) {
  await page.waitForTimeout(CAMERA_ANIMATION_TIMEOUT_MS);
  const name = t('entry.choices.placeGroup.home');
  await page.getByRole('button', { name }).first().click();
}

/** Reloads the page with the dev menu, to click one of its controls. */
async function clickDevControl(page, role, name) {
  await page.goto(`${new URL(page.url()).pathname}?sample=typicalYear`);
  await clickButton(page, 'Dev menu');
  await clickControl(page, role, name);
  await clickButton(page, 'Close dev menu');
  await page.addStyleTag({ content: '[aria-label="Dev menu"] { display: none }' });
}

function clickLocationSwitch(page, t) {
  return page.getByRole('switch', { name: t('location.status.off') }).click();
}

function scrollToText(page, text) {
  return page.getByText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

/** Registers a capture of the Editor's chip in `status`, with the dev menu's `fixOption`. */
function defineChipScreenshot(status, fixOption) {
  defineScreenshot(`location-chip-${status}`, {
    url: '/settings',
    async prepare(page, t) {
      await clickDevControl(page, 'radio', fixOption);
      await clickLocationSwitch(page, t);
      await clickControl(page, 'tab', t('common.tabs.home'));
      await clickButton(page, t('entry.add'));
      if (status !== 'empty') {
        await clickControl(page, 'checkbox', t('location.chip.empty'));
      }
      await scrollToText(page, t(`location.chip.${status}`));
    },
  });
}

defineScreenshot('map', { url: '/map' });
defineScreenshot('map-month', {
  url: '/map',
  prepare: (page, t) => selectPeriod(page, t, 'month'),
});
defineScreenshot('map-empty', { url: '/map', sample: 'empty' });
defineScreenshot('map-empty-period', {
  url: '/map',
  prepare: (page) => page.clock.fastForward(9 * DAY_MS),
});
defineScreenshot('map-offline', {
  url: '/map',
  prepare: (page) => clickDevControl(page, 'checkbox', 'Offline'),
});
defineScreenshot('map-heavy', {
  url: '/map',
  sample: 'heavy',
  async prepare(page, t) {
    await selectPeriod(page, t, 'all');
    for (let clickCount = 0; clickCount < 4; clickCount++) {
      await clickHomeMarker(page, t);
    }
  },
});
defineScreenshot('map-list', {
  url: '/map',
  async prepare(page, t) {
    await clickButton(page, t('map.zoomIn'));
    await clickHomeMarker(page, t);
  },
});
defineScreenshot('map-card', {
  url: '/map',
  prepare: (page) => page.getByRole('button', { name: /2026/ }).first().click(),
});
defineScreenshot('location-denied', {
  url: '/settings',
  async prepare(page, t) {
    await clickDevControl(page, 'checkbox', 'Deny location');
    await clickLocationSwitch(page, t);
    await scrollToText(page, t('location.deniedStatus.off'));
  },
});
defineChipScreenshot('empty', 'Lisbon');
defineChipScreenshot('pending', 'Fix in 8 s');
defineChipScreenshot('attached', 'Lisbon');
defineChipScreenshot('failed', 'No signal');
