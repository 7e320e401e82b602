import type { RecoveryStore } from '../../src/services/RecoveryStore';

export type FakeRecoveryStore = RecoveryStore;

export function createFakeRecoveryStore(): FakeRecoveryStore {
  return {};
}
