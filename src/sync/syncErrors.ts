import { RemoteError, type RemoteErrorCode } from '../services/RemoteConnector';
import { TimeoutError } from '../utils/runWithTimeout';

export type SyncErrorCode = RemoteErrorCode | 'timeout' | 'deviceStorage';

/** A remote call fails with a RemoteError or a TimeoutError. Any other error is the device's. */
export function getSyncErrorCode(error: unknown): SyncErrorCode {
  if (error instanceof RemoteError) {
    return error.code;
  }
  return error instanceof TimeoutError ? 'timeout' : 'deviceStorage';
}
