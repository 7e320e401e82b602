import { TEST_LOGIN } from '../../dev/fakes/testLogin';
import { clickButton, clickControl } from '../pageActions';
import { defineScreenshot, scrollContent } from './defineScreenshot';

const DEV_MENU_URL = '/settings?devMenu=visible';

async function clickDevControl(page, role, name) {
  await clickButton(page, 'Dev menu');
  await clickControl(page, role, name);
  await clickButton(page, 'Close dev menu');
}

function scrollToBackup(page, t) {
  return page
    .getByRole('heading', { name: t('backup.title'), exact: true })
    .evaluate((heading) => heading.scrollIntoView());
}

async function clickBackupRow(page, t, role, name) {
  await scrollToBackup(page, t);
  await page.getByRole(role, { name: `${name},` }).click();
}

function clickBackupSwitch(page, t) {
  return clickBackupRow(page, t, 'switch', t('backup.switch.title'));
}

async function enableBackup(page, t) {
  await clickBackupSwitch(page, t);
  await clickButton(page, t('backup.destination.chooseDirectory'));
}

async function startRestore(page, t) {
  await clickBackupRow(page, t, 'button', t('backup.restore.title'));
  await clickButton(page, t('backup.destination.chooseDirectory'));
}

function defineSettingsScreenshot(name, [role, controlName], operateApp) {
  defineScreenshot(name, {
    url: DEV_MENU_URL,
    async prepare(page, t) {
      await clickDevControl(page, role, controlName);
      await operateApp(page, t);
    },
  });
}

defineScreenshot('backup-destination', { url: '/settings', prepare: clickBackupSwitch });
defineScreenshot('backup-on', { url: '/settings', prepare: enableBackup });
defineScreenshot('backup-server', {
  url: '/settings',
  sample: 'heavy',
  async prepare(page, t) {
    await clickBackupSwitch(page, t);
    await clickButton(page, t('backup.destination.setUpServer'));
    for (const [field, value] of Object.entries(TEST_LOGIN)) {
      await page.getByLabel(t(`sync.server.${field}`), { exact: true }).fill(value);
    }
    await clickButton(page, t('sync.server.connect'));
    await page.getByText(t('backup.outcomes.completed')).waitFor();
    await scrollToBackup(page, t);
  },
});
defineScreenshot('backup-not-found', { url: '/settings', prepare: startRestore });
defineSettingsScreenshot('backup-failed', ['checkbox', 'Folder fails'], enableBackup);
defineSettingsScreenshot('backup-conflict', ['button', "Old phone's backup"], enableBackup);
defineSettingsScreenshot('backup-truncated', ['button', 'Truncated backup'], enableBackup);
defineSettingsScreenshot('backup-restore', ['button', "Old phone's backup"], startRestore);
defineSettingsScreenshot('backup-due', ['checkbox', 'Access persists'], async (page, t) => {
  await enableBackup(page, t);
  await clickDevControl(page, 'checkbox', 'Folder access');
  await clickControl(page, 'tab', t('common.tabs.home'));
  await clickButton(page, t('entry.add'));
  await clickButton(page, t('common.save'));
  await page.clock.fastForward('00:30');
  await clickControl(page, 'tab', t('common.tabs.settings'));
  await page.getByText(t('backup.footnote')).scrollIntoViewIfNeeded();
});

async function restartWithLostMonth(page) {
  await clickButton(page, 'Dev menu');
  await clickButton(page, 'Lost month');
  await clickButton(page, 'Restart app');
}

defineScreenshot('backup-lost-month', { url: '/?devMenu=visible', prepare: restartWithLostMonth });
defineScreenshot('backup-dismiss', {
  url: '/?devMenu=visible',
  async prepare(page, t) {
    await restartWithLostMonth(page);
    await clickButton(page, t('backup.damage.dismiss'));
  },
});
defineScreenshot('backup-unreadable-month', {
  url: '/?devMenu=visible',
  // Without a sample, the app uses AsyncStorage, which is localStorage in a browser.
  sample: '',
  async prepare(page) {
    await page.evaluate(() => localStorage.setItem('entries/2019-05', '[{'));
    await restartWithLostMonth(page);
    await scrollContent(page, 200);
  },
});
