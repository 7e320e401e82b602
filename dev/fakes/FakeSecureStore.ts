import { InMemoryKeyValueStore } from './InMemoryKeyValueStore';

export type FakeSecureStore = InMemoryKeyValueStore;

export function createFakeSecureStore(): FakeSecureStore {
  return new InMemoryKeyValueStore();
}
