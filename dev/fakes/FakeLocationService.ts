import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Coordinates } from '../../src/entries/coordinates';
import type { LocationService } from '../../src/services/LocationService';

export const FAKE_POSITIONS = {
  Lisbon: { lat: 38.7223, lng: -9.1393 },
  Porto: { lat: 41.1496, lng: -8.611 },
  'Fiji, 179.99° E': { lat: -16.8, lng: 179.99 },
  'Fiji, 179.99° W': { lat: -16.8, lng: -179.99 },
} satisfies Record<string, Coordinates>;

export interface FakeLocationOptions {
  isPermissionDenied: boolean;
  /** The result of a fix. Null makes it fail. */
  coordinates: Coordinates | null;
  delayMs: number;
}

export interface FakeLocationService extends LocationService {
  optionsStore: StoreApi<FakeLocationOptions>;
  /** The name of each method that was called, in order. */
  calledMethods: (keyof LocationService)[];
}

export function createFakeLocationService(): FakeLocationService {
  const calledMethods: FakeLocationService['calledMethods'] = [];
  const optionsStore = createStore<FakeLocationOptions>(() => ({
    isPermissionDenied: false,
    coordinates: FAKE_POSITIONS.Lisbon,
    delayMs: 0,
  }));

  return {
    optionsStore,
    calledMethods,

    async hasPermission() {
      calledMethods.push('hasPermission');
      return !optionsStore.getState().isPermissionDenied;
    },

    async requestPermission() {
      calledMethods.push('requestPermission');
      return !optionsStore.getState().isPermissionDenied;
    },

    async getCurrentCoordinates() {
      calledMethods.push('getCurrentCoordinates');
      const { isPermissionDenied, coordinates, delayMs } = optionsStore.getState();
      if (isPermissionDenied) {
        throw new Error('The location permission is denied');
      }
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      if (coordinates === null) {
        throw new Error('Injected location failure');
      }
      return coordinates;
    },
  };
}
