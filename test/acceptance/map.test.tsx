import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '../../src/utils/timeUnits';
import { buildEntries } from '../buildEntry';
import { readStoredEntries, renderApp } from '../renderApp';
import { advanceClock, pressButton, pressControl } from '../userActions';

it('acceptance 7: with location off, an entry has no coordinates and the Map is empty', async () => {
  const services = await renderApp();

  await pressButton('Start');
  await advanceClock(2000);
  await pressButton('Done');
  await pressButton('Save');
  await pressControl('tab', 'Map');

  expect(await readStoredEntries(services)).toMatchObject([{ lat: null, lng: null }]);
  expect(services.locationService.calledMethods).toEqual([]);
  expect(screen.getByRole('heading', { name: 'No places recorded' })).toBeOnTheScreen();
});

it('acceptance 8: 30 stickers merge on zooming out and split on zooming in', async () => {
  // A grid of 5 by 6 sites, about 200 m apart.
  const entries = buildEntries({ count: 30, intervalMs: HOUR_MS, shape: 4 }).map(
    (entry, index) => ({
      ...entry,
      lat: 38.72 + Math.floor(index / 5) * 0.0022,
      lng: -9.14 + (index % 5) * 0.0028,
    }),
  );
  const countStickers = () => screen.queryAllByLabelText(/^4 · Smooth log, Mar/).length;
  const zoomFourLevels = async (buttonName) => {
    for (let pressCount = 0; pressCount < 4; pressCount++) {
      await pressButton(buttonName);
    }
  };
  await renderApp({ url: '/map', entries });
  expect(countStickers()).toBe(30);

  await zoomFourLevels('Zoom out');
  expect(countStickers()).toBe(0);
  expect(screen.getByRole('button', { name: /^30 entries in this area/ })).toHaveTextContent('30');

  await zoomFourLevels('Zoom in');
  expect(countStickers()).toBe(30);
});
