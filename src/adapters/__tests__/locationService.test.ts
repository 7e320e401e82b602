import * as Location from 'expo-location';
import { createLocationService } from '../locationService';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const locationService = createLocationService();

beforeEach(() => jest.clearAllMocks());

it.each([true, false])('reads granted: %s without a prompt', async (granted) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted });

  expect(await locationService.hasPermission()).toBe(granted);
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it.each([true, false])('returns granted: %s from the foreground prompt', async (granted) => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });

  expect(await locationService.requestPermission()).toBe(granted);
});

it('takes one balanced fix without a dialog and returns only lat and lng', async () => {
  const coords = { latitude: 38.7, longitude: -9.1, altitude: 40 };
  Location.getCurrentPositionAsync.mockResolvedValue({ coords });

  expect(await locationService.getCurrentCoordinates()).toEqual({ lat: 38.7, lng: -9.1 });
  expect(Location.getCurrentPositionAsync.mock.calls).toEqual([
    [{ accuracy: Location.Accuracy.Balanced, mayShowUserSettingsDialog: false }],
  ]);
});

it('rejects without a prompt when the fix fails', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Not authorized'));

  await expect(locationService.getCurrentCoordinates()).rejects.toThrow('Not authorized');
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});
