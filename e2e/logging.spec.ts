import { expect, test } from '@playwright/test';
import { clickButton, clickControl } from './pageActions';

test('keeps a timed entry across a reload', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('No entries yet')).toBeVisible();

  await clickButton(page, 'Start');
  await clickButton(page, 'Done');
  await clickControl(page, 'radio', '4 · Smooth log');
  await clickButton(page, 'Save');
  await expect(page.getByLabel('1 entry today')).toBeVisible();
  await page.reload();

  await expect(page.getByLabel('1 entry today')).toBeVisible();
  await expect(page.getByRole('button', { name: /M, 4 · Smooth log/ })).toBeVisible();
});
