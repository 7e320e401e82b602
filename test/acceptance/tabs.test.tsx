import { screen } from '@testing-library/react-native';
import { buildEntries, buildEntry, TEST_NOW } from '../buildEntry';
import { renderApp } from '../renderApp';
import { longPressButton, pressButton, pressControl } from '../userActions';

it('acceptance 1: a fresh install has an empty Home, Calendar and Insights', async () => {
  await renderApp();
  expect(screen.getByText('No entries yet')).toBeOnTheScreen();

  await pressControl('tab', 'Calendar');
  expect(screen.getAllByLabelText(/March \d+, 0 entries(, Today)?$/)).toHaveLength(31);

  await pressControl('tab', 'Insights');
  for (const tabName of ['Overview', 'Habits', 'Status']) {
    await pressControl('tab', tabName);
    expect(screen.getByText('Not enough data yet')).toBeOnTheScreen();
  }
});

it('acceptance 5: a deleted entry disappears from the Calendar, Map and Insights', async () => {
  const entries = [
    ...buildEntries({ count: 3, shape: 4, lat: 38.72, lng: -9.14 }),
    buildEntry({ startAt: TEST_NOW, shape: 6, blood: true, lat: 41.15, lng: -8.61 }),
  ];
  async function listTabsShowingEntry() {
    const tabNames = [];
    for (const tabName of ['Calendar', 'Map', 'Insights']) {
      await pressControl('tab', tabName);
      if (tabName === 'Insights') {
        await pressControl('tab', 'Status');
      }
      if (screen.queryAllByRole('button', { name: /(?=.*6 · Mush).*9:00/ }).length > 0) {
        tabNames.push(tabName);
      }
    }
    return tabNames;
  }
  await renderApp({ entries });
  expect(await listTabsShowingEntry()).toEqual(['Calendar', 'Map', 'Insights']);

  await pressControl('tab', 'Home');
  await longPressButton(/^9:00.*6 · Mush/);
  await pressButton('Delete');
  await pressButton('Delete');

  expect(await listTabsShowingEntry()).toEqual([]);
});
