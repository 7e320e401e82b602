import { screen } from '@testing-library/react-native';
import { renderApp } from '../renderApp';
import { pressControl } from '../userActions';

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
