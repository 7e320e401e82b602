import type { ServerCredentials } from '../../src/services/RemoteConnector';

/** The only account of the fake server. No request is sent to this address. */
export const TEST_LOGIN: ServerCredentials = {
  address: 'https://cloud.example/dav/',
  userName: 'robin',
  password: 'open-sesame',
};
