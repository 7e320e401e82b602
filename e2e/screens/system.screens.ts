import { clickButton, clickControl } from '../pageActions';
import { defineScreenshot } from './defineScreenshot';

/** defineScreenshot hides the dev menu, which holds the controls of the fakes. */
async function reloadWithDevMenu(page, path) {
  await page.goto(`${path}?sample=typicalYear`);
  await page.addStyleTag({ content: '[aria-label="Dev menu"] { opacity: 0 !important }' });
}

async function setFakeOption(page, role, name) {
  await clickButton(page, 'Dev menu');
  await clickControl(page, role, name);
  await clickButton(page, 'Close dev menu');
}

function clickSwitch(page, title) {
  return page.getByRole('switch', { name: title }).click();
}

async function openLockScreen(page, t, promptResult) {
  await reloadWithDevMenu(page, '/settings');
  await clickSwitch(page, t('appLock.title'));
  await setFakeOption(page, 'radio', `Prompt: ${promptResult}`);
  await clickButton(page, 'Dev menu');
  await clickButton(page, 'Restart app');
  await page.getByRole('heading', { name: t('appLock.screen.title') }).waitFor();
}

defineScreenshot('app-lock', { prepare: (page, t) => openLockScreen(page, t, 'cancelled') });
defineScreenshot('app-lock-failed', { prepare: (page, t) => openLockScreen(page, t, 'failed') });

defineScreenshot('overdue-prompt', {
  async prepare(page, t) {
    await clickButton(page, t('home.start'));
    await page.getByRole('button', { name: t('common.done') }).waitFor();
    await page.clock.fastForward('04:12:00');
    await page.getByRole('dialog').waitFor();
  },
});

defineScreenshot('settings-reminder', {
  url: '/settings',
  async prepare(page, t) {
    await clickSwitch(page, t('appLock.title'));
    await clickSwitch(page, t('reminder.title'));
  },
});

defineScreenshot('settings-reminder-denied', {
  async prepare(page, t) {
    await reloadWithDevMenu(page, '/');
    await setFakeOption(page, 'checkbox', 'Deny notifications');
    await setFakeOption(page, 'checkbox', 'No passcode');
    await clickControl(page, 'tab', t('common.tabs.settings'));
    await clickSwitch(page, t('reminder.title'));
    await clickSwitch(page, t('appLock.title'));
  },
});

defineScreenshot('dev-menu-system', {
  async prepare(page, t) {
    await reloadWithDevMenu(page, '/');
    await clickButton(page, t('home.start'));
    await page.getByRole('button', { name: t('common.done') }).waitFor();
    await page.clock.fastForward('02:34');
    await clickButton(page, 'Dev menu');
    await page.getByText('Lock screen', { exact: true }).evaluate((label) => {
      label.parentElement.scrollIntoView();
    });
  },
});
