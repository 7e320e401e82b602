import { expect, test } from '@playwright/test';
import { TEST_LOGIN } from '../dev/fakes/testLogin';
import { clickButton, clickControl } from './pageActions';

async function turnSyncOn(page) {
  await clickControl(page, 'tab', 'Settings');
  await page.getByRole('switch', { name: 'Sync your devices' }).click();
  await page.getByLabel('WebDAV address').fill(TEST_LOGIN.address);
  await page.getByLabel('User name').fill(TEST_LOGIN.userName);
  await page.getByLabel('Password', { exact: true }).fill(TEST_LOGIN.password);
  await clickButton(page, 'Connect and sync');
  await expect(page.getByText('Synced today')).toBeVisible();
}

async function openLog(page, name) {
  await clickButton(page, 'Dev menu');
  await clickButton(page, name);
}

test('keeps the fake server’s login and backup across a reload', async ({ page }) => {
  await page.goto('/');
  await clickButton(page, 'Log 4 · Smooth log now');
  await turnSyncOn(page);
  await page.getByRole('switch', { name: 'Cloud-drive backup' }).click();
  await clickButton(page, 'Use my server');
  await expect(page.getByText('Last backup')).toBeVisible();

  await page.reload();
  await clickButton(page, /^Restore/);

  await expect(page.getByText('It holds 1 entry')).toBeVisible();
});

test('keeps a synced sample out of the stored log', async ({ page }) => {
  await page.goto('/?sample=firstDays');
  await turnSyncOn(page);

  await openLog(page, 'Stored log');
  await turnSyncOn(page);
  await clickControl(page, 'tab', 'Home');

  await expect(page.getByText('No entries yet')).toBeVisible();
});
