import type { SecureStore } from '../../src/services/SecureStore';

export type FakeSecureStore = SecureStore;

export function createFakeSecureStore(): FakeSecureStore {
  return {};
}
