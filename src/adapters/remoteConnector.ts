import { randomUUID } from 'expo-crypto';
// A build flag can make the global fetch React Native's, which always follows redirects.
import { fetch } from 'expo/fetch';
import type { RemoteConnector } from '../services/RemoteConnector';

function loadWebDavModule(): typeof import('./webdav/webDavConnector') {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- keeps zod and the XML parser from loading at launch
  return require('./webdav/webDavConnector');
}

export function createRemoteConnector(): RemoteConnector {
  return {
    createConnection: (credentials) =>
      loadWebDavModule().createWebDavConnector(fetch, randomUUID).createConnection(credentials),
  };
}
