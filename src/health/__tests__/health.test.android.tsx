import { screen } from '@testing-library/react-native';
import { createSeededServices, renderApp } from '../../../test/renderApp';
import { createHealthStore } from '../../adapters/healthStore';

it('explains that health writing is unavailable, and offers no switch', async () => {
  const services = { ...createSeededServices(), healthStore: createHealthStore() };

  await renderApp({ url: '/settings', services });

  expect(screen.getByText('Health writing is unavailable')).toBeOnTheScreen();
  expect(screen.queryByRole('switch', { name: /Health/ })).toBeNull();
});
