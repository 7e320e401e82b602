import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './chromium';

const ROOT_DIRECTORY = path.dirname(__dirname);
const PORT = Number(process.env.E2E_PORT ?? 8190);

export default defineConfig({
  outputDir: path.join(ROOT_DIRECTORY, 'test-results'),
  // The first page load waits for Metro to build the bundle.
  timeout: 240_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Europe/Lisbon',
    actionTimeout: 30_000,
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.screens.ts' },
    { name: 'timings', testMatch: '*.timings.ts' },
  ],
  webServer: {
    command: `npm run dev -- --no-dev --port ${PORT}`,
    cwd: ROOT_DIRECTORY,
    env: { BROWSER: 'none', CI: 'true', EXPO_OFFLINE: '1' },
    port: PORT,
    reuseExistingServer: !process.env.CI,
    timeout: 240_000,
  },
});
