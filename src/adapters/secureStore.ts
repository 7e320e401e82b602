import type { SecureStore } from '../services/SecureStore';

export function createSecureStore(): SecureStore {
  return {};
}
