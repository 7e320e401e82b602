export type RemoteConnector = object;
