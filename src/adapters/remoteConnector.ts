import type { RemoteConnector } from '../services/RemoteConnector';

export function createRemoteConnector(): RemoteConnector {
  return {};
}
