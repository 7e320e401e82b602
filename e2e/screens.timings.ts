import { test } from '@playwright/test';

const SAMPLES = { '540 entries': 'typicalYear', '10,000 entries': 'heavy' };
const RUN_COUNT = 5;
const SETTLE_TIMEOUT_MS = 500;

/** Each step presses a control, or types `text` into it, in the state that the previous one left. */
const STEPS = [
  { title: 'One-tap log', role: 'button', name: 'Log 4 · Smooth log now' },
  { title: 'Start', role: 'button', name: 'Start' },
  { title: 'Done (opens the Editor)', role: 'button', name: 'Done' },
  { title: 'Pick a shape', role: 'radio', name: '3 · Cracked log' },
  { title: 'Type in the note', role: 'textbox', name: 'Note', text: 'a' },
  { title: 'Save', role: 'button', name: 'Save' },
  { title: 'Open the Calendar', role: 'tab', name: 'Calendar' },
  { title: 'Previous month', role: 'button', name: 'Previous month' },
  { title: 'Open Search', role: 'button', name: 'Search' },
  { title: 'Type in Search', role: 'searchbox', name: 'Search notes and tags', text: 'c' },
  { title: 'Back', role: 'button', name: 'Back' },
  { title: 'Open the Map', role: 'tab', name: 'Map' },
  { title: 'Map: All', role: 'radio', name: 'All' },
  { title: 'Map: zoom in', role: 'button', name: 'Zoom in' },
  { title: 'Open Insights', role: 'tab', name: 'Insights' },
  { title: 'Insights: 1 year', role: 'radio', name: '1 year' },
  { title: 'Insights: Habits', role: 'tab', name: 'Habits' },
  { title: 'Insights: Status', role: 'tab', name: 'Status' },
  { title: 'Open the report', role: 'button', name: 'Report' },
  { title: 'Share the report', role: 'button', name: 'Share report' },
];

async function readThreadTimeMs(client) {
  const { metrics } = await client.send('Performance.getMetrics');
  return 1000 * metrics.find(({ name }) => name === 'ThreadTime').value;
}

async function measureSteps(page, sample) {
  await page.goto(`/?sample=${sample}&devMenu=hidden`);
  const client = await page.context().newCDPSession(page);
  await client.send('Performance.enable');
  await page.getByRole('heading').first().waitFor();
  await page.waitForTimeout(SETTLE_TIMEOUT_MS);
  const durations = [];
  for (const { role, name, text } of STEPS) {
    const element = await page.getByRole(role, { name, exact: true }).elementHandle();
    if (text) {
      await element.focus();
      await page.waitForTimeout(SETTLE_TIMEOUT_MS);
    }
    const startMs = await readThreadTimeMs(client);
    await (text ? page.keyboard.insertText(text) : element.dispatchEvent('click'));
    await page.waitForTimeout(SETTLE_TIMEOUT_MS);
    durations.push(Math.round((await readThreadTimeMs(client)) - startMs));
  }
  return durations;
}

test('prints the fewest main-thread milliseconds of each step', async ({ page }) => {
  test.slow();
  // Idle animations would otherwise add their frames to every step.
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const table = Object.fromEntries(STEPS.map(({ title }) => [title, {}]));
  for (let runIndex = 0; runIndex < RUN_COUNT; runIndex++) {
    for (const [column, sample] of Object.entries(SAMPLES)) {
      const durations = await measureSteps(page, sample);
      STEPS.forEach(({ title }, index) => {
        table[title][column] = Math.min(table[title][column] ?? Infinity, durations[index]);
      });
    }
  }
  console.table(table);
});
