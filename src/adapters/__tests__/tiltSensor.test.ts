import { getOrientationAsync, Orientation } from 'expo-screen-orientation';
import { DeviceMotion } from 'expo-sensors';
import { createTiltSensor } from '../tiltSensor';

jest.mock('expo-sensors', () => ({
  DeviceMotion: {
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  },
}));

jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  getOrientationAsync: jest.fn(),
  addOrientationChangeListener: () => ({ remove: jest.fn() }),
}));

const GRAVITY = 9.80665;

async function readTilts(measurement, screenOrientation = Orientation.PORTRAIT_UP) {
  const listener = jest.fn();
  getOrientationAsync.mockResolvedValue(screenOrientation);
  createTiltSensor().addListener(listener);
  await getOrientationAsync();
  DeviceMotion.addListener.mock.lastCall[0](measurement);
  return listener.mock.calls.map(([tilt]) => tilt);
}

it.each([
  ['upright', { x: 0, y: -GRAVITY }, { x: 0, y: 1 }],
  ['right edge down', { x: GRAVITY, y: 0 }, { x: 1, y: 0 }],
])('converts the gravity of a portrait screen, %s', async (_title, gravity, { x, y }) => {
  const tilts = await readTilts({ accelerationIncludingGravity: gravity, orientation: 0 });

  expect(tilts).toEqual([{ x: expect.closeTo(x), y: expect.closeTo(y) }]);
});

it('points down on a landscape screen whose left device edge is down', async () => {
  const measurement = { accelerationIncludingGravity: { x: -GRAVITY, y: 0 }, orientation: 90 };

  const tilts = await readTilts(measurement, Orientation.LANDSCAPE_RIGHT);

  expect(tilts).toEqual([{ x: expect.closeTo(0), y: expect.closeTo(1) }]);
});

it('ignores a measurement without accelerationIncludingGravity', async () => {
  expect(await readTilts({ orientation: 0 })).toEqual([]);
});

it('removes its DeviceMotion subscription on unsubscribe', () => {
  getOrientationAsync.mockResolvedValue(Orientation.PORTRAIT_UP);
  const unsubscribe = createTiltSensor().addListener(jest.fn());

  unsubscribe();

  expect(DeviceMotion.addListener.mock.results.at(-1).value.remove).toHaveBeenCalled();
});
