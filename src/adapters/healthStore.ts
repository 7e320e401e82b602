import type { HealthStore } from '../services/HealthStore';

export function createHealthStore(): HealthStore {
  return {};
}
