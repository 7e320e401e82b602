import type { LocationService } from '../../src/services/LocationService';

export type FakeLocationService = LocationService;

export function createFakeLocationService(): FakeLocationService {
  return {};
}
