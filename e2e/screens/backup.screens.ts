import { clickButton, clickControl } from '../pageActions';
import { defineScreenshot } from './defineScreenshot';

const SETTINGS_URL = '/settings?devMenu=visible';

async function clickDevControl(page, role, name) {
  await clickButton(page, 'Dev menu');
  await clickControl(page, role, name);
  await clickButton(page, 'Close dev menu');
}

async function clickBackupSwitch(page, t) {
  const backupSwitch = page.getByRole('switch', { name: t('backup.switch.title') });
  await page
    .getByRole('heading', { name: t('backup.title'), exact: true })
    .evaluate((heading) => heading.scrollIntoView());
  await backupSwitch.click();
}

async function enableBackup(page, t) {
  await clickBackupSwitch(page, t);
  await clickButton(page, t('backup.destination.chooseDirectory'));
}

defineScreenshot('backup-destination', { url: '/settings', prepare: clickBackupSwitch });
defineScreenshot('backup-on', { url: '/settings', prepare: enableBackup });
defineScreenshot('backup-failed', {
  url: SETTINGS_URL,
  async prepare(page, t) {
    await clickDevControl(page, 'checkbox', 'Folder fails');
    await enableBackup(page, t);
  },
});
defineScreenshot('backup-conflict', {
  url: SETTINGS_URL,
  async prepare(page, t) {
    await clickDevControl(page, 'button', "Old phone's backup");
    await enableBackup(page, t);
  },
});
defineScreenshot('backup-lost-month', {
  url: '/?devMenu=visible',
  async prepare(page) {
    await clickButton(page, 'Dev menu');
    await clickButton(page, 'Lost month');
    await clickButton(page, 'Restart app');
  },
});
