import { randomUUID } from 'expo-crypto';
// A build flag can make the global fetch React Native's, which always follows redirects.
import { fetch } from 'expo/fetch';
import type { RemoteConnector } from '../services/RemoteConnector';
import { createWebDavConnector } from './webdav/webDavConnector';

export function createRemoteConnector(): RemoteConnector {
  return createWebDavConnector(fetch, randomUUID);
}
