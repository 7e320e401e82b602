import type { BackupTarget } from './BackupTarget';
import type { SyncStore } from './SyncStore';

export interface ServerAccount {
  /** The URL of a WebDAV directory, with a trailing slash and without credentials. */
  address: string;
  userName: string;
}

export interface ServerCredentials extends ServerAccount {
  password: string;
}

export type RemoteErrorCode =
  | 'unreachable'
  | 'wrongPassword'
  | 'forbidden'
  | 'notFound'
  | 'notWebDav'
  | 'redirected'
  | 'storageFull'
  | 'serverError'
  | 'newerFormat'
  | 'passwordMissing';

/** A failure whose cause the user can be told. `message` holds no credentials or entry data. */
export class RemoteError extends Error {
  readonly code: RemoteErrorCode;

  constructor(code: RemoteErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'RemoteError';
    this.code = code;
  }
}

export interface RemoteConnection {
  /** Rejects with a RemoteError unless the account can list, write and delete files. */
  testConnection(signal?: AbortSignal): Promise<void>;
  syncStore: SyncStore;
  backupTarget: BackupTarget;
}

export interface RemoteConnector {
  /** Makes no request. */
  createConnection(credentials: ServerCredentials): RemoteConnection;
}
