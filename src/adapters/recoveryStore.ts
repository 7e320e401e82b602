import type { RecoveryStore } from '../services/RecoveryStore';

export function createRecoveryStore(): RecoveryStore {
  return {};
}
