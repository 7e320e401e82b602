import { expect, test } from '@playwright/test';
import { clickButton, clickControl } from './pageActions';

const SETTLE_DURATION_MS = 500;

test.use({ hasTouch: true });

function getHomeMarker(page) {
  return page.getByRole('button', { name: /^Home.*: / }).first();
}

/** Returns the centre of `locator` once it has stopped moving. */
async function getCenter(locator) {
  // Playwright's own stability check spans two frames, which an animation on the fake clock can skip.
  await expect(async () => {
    const initialBox = await locator.boundingBox();
    await locator.page().clock.runFor(SETTLE_DURATION_MS);
    expect(await locator.boundingBox()).toEqual(initialBox);
  }).toPass();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function dragMouse(page, start, translation) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + translation.x, start.y + translation.y, { steps: 20 });
  await page.mouse.up();
}

/** Moves two touches horizontally through each of `distances` from each other. */
async function pinchMap(page, distances) {
  const client = await page.context().newCDPSession(page);
  for (const [index, distance] of distances.entries()) {
    await client.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [-0.5, 0.5].map((side, id) => ({ id, x: 195 + side * distance, y: 240 })),
    });
  }
  await client.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: '2026-10-21T15:20+01:00' });
  await page.goto('/map?sample=typicalYear&devMenu=hidden');
  await expect(getHomeMarker(page)).toHaveAccessibleName(/entries here/);
});

test('pans from a marker without opening it', async ({ page }) => {
  const start = await getCenter(getHomeMarker(page));

  await dragMouse(page, start, { x: -70, y: -110 });

  const end = await getCenter(getHomeMarker(page));
  expect(end.x).toBeLessThan(start.x - 50);
  expect(end.y).toBeLessThan(start.y - 80);
  await expect(page.getByRole('button', { name: 'Close' })).toBeHidden();
});

test('merges the stickers on a pinch and splits them on a tap', async ({ page }) => {
  await pinchMap(page, [360, 340, 320, 300, 260, 200, 140, 100, 60, 40, 30]);
  await expect(getHomeMarker(page)).toHaveAccessibleName(/entries in this area/);

  const { x, y } = await getCenter(getHomeMarker(page));
  await page.touchscreen.tap(x, y);

  await expect(getHomeMarker(page)).toHaveAccessibleName(/entries here/);
});

test('closes the entry card on a tap on the map', async ({ page }) => {
  await page.getByRole('button', { name: /^Work: / }).tap();
  await expect(page.getByRole('button', { name: 'Edit' })).toBeInViewport();

  await page.touchscreen.tap(370, 260);

  await expect(page.getByRole('button', { name: 'Edit' })).toBeHidden();
});

test('closes the list on a downward drag of its handle', async ({ page }) => {
  await getHomeMarker(page).click();
  const closeButton = page.getByRole('button', { name: 'Close' });
  await expect(closeButton).toBeInViewport();
  const { y } = await getCenter(closeButton);

  await dragMouse(page, { x: 195, y: y - 34 }, { x: 0, y: 380 });

  await expect(closeButton).toBeHidden();
});

test('scrolls the list of a year while it mounts few rows', async ({ page }) => {
  await clickControl(page, 'radio', '1 year');
  await clickButton(page, /^List \d+ entries/);
  const rows = page.getByRole('button', { name: /^\d+:\d\d/ });
  await expect(rows.nth(1)).toBeInViewport();
  const firstDate = await page
    .getByText(/Oct \d+, 2026/)
    .first()
    .textContent();
  const { x, y } = await getCenter(rows.first());
  await page.mouse.move(x, y);

  await page.mouse.wheel(0, 8000);

  await expect(page.getByText(firstDate)).toBeHidden();
  expect(await rows.count()).toBeLessThan(40);
});
