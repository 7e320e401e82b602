import type { HealthStore } from '../../src/services/HealthStore';

export type FakeHealthStore = HealthStore;

export function createFakeHealthStore(): FakeHealthStore {
  return {};
}
