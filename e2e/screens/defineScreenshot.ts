import path from 'node:path';
import { test } from '@playwright/test';
import { createI18n } from '../../src/i18n/createI18n';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const ANIMATION_TIMEOUT_MS = 700;
/** Windows of at least this height get the insets of a phone with a notch and a home bar. */
const NOTCHED_MIN_HEIGHT = 800;

const SIZES = (process.env.SIZES ?? '390x844,360x640').split(',');
const THEMES = (process.env.THEMES ?? 'light,dark').split(',');
const LOCALES = (process.env.LOCALES ?? 'en-US').split(',');

function areImagesLoaded() {
  return [...document.images].every((image) => {
    image.loading = 'eager';
    return image.complete;
  });
}

async function emulateSafeArea(page, height) {
  const client = await page.context().newCDPSession(page);
  const insets = height >= NOTCHED_MIN_HEIGHT ? { top: 47, bottom: 34 } : { top: 24, bottom: 0 };
  await client.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Scrolls the element that is under the window's centre by `distance` pixels. */
export async function scrollContent(page, distance) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.wheel(0, distance);
}

/**
 * Registers a capture of `url` for each locale, size and theme, written to
 * screenshots/<name>_<locale>_<size>_<theme>.png. `prepare(page, t)` operates the app first.
 */
export function defineScreenshot(
  name,
  { url = '/', sample = 'typicalYear', time = '2026-10-21T15:20+01:00', prepare = undefined } = {},
) {
  for (const locale of LOCALES) {
    for (const size of SIZES) {
      const [width, height] = size.split('x').map(Number);
      test.describe(() => {
        test.use({
          locale,
          colorScheme: THEMES[0],
          viewport: { width, height },
          deviceScaleFactor: Number(process.env.SCALE ?? 1),
        });
        test(`${name} ${locale} ${size}`, async ({ page }) => {
          await emulateSafeArea(page, height);
          await page.clock.install({ time });
          await page.goto(`${url}${url.includes('?') ? '&' : '?'}sample=${sample}&devMenu=hidden`);
          await page.getByRole('heading').first().waitFor();
          await prepare?.(page, createI18n(locale).t);
          for (const colorScheme of THEMES) {
            await page.emulateMedia({ colorScheme });
            await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
            await page.waitForFunction(areImagesLoaded);
            await page.screenshot({
              style: '.__expo_fast_refresh, [aria-label="Dev menu"] { display: none !important }',
              path: path.join(OUTPUT_DIRECTORY, `${name}_${locale}_${size}_${colorScheme}.png`),
            });
          }
        });
      });
    }
  }
}
