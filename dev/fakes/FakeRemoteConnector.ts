import type { RemoteConnector } from '../../src/services/RemoteConnector';

export type FakeRemoteConnector = RemoteConnector;

export function createFakeRemoteConnector(): FakeRemoteConnector {
  return {};
}
