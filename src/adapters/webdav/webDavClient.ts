import { toBase64 } from '@exodus/bytes/base64.js';
import {
  RemoteError,
  type RemoteErrorCode,
  type ServerCredentials,
} from '../../services/RemoteConnector';

export interface FetchInit {
  method: string;
  headers: Record<string, string>;
  body?: BodyInit;
  signal?: AbortSignal;
  redirect: 'manual';
  credentials: 'omit';
}

/** The part of fetch that the client uses. It must honour `redirect` and `credentials`. */
export type Fetch = (
  url: string,
  init: FetchInit,
) => Promise<Pick<Response, 'status' | 'arrayBuffer'>>;

interface RequestOptions extends Partial<Pick<FetchInit, 'headers' | 'body' | 'signal'>> {
  /** The statuses outside 2xx that the caller handles. */
  allowedStatuses?: readonly number[];
}

export interface WebDavClient {
  getUrl(path: string): string;
  /** Rejects with a RemoteError on a network failure or an unexpected status. */
  sendRequest(
    method: string,
    path: string,
    options: RequestOptions,
  ): Promise<{ status: number; bytes: Uint8Array }>;
}

export const HTTP_STATUS = {
  notFound: 404,
  methodNotAllowed: 405,
  conflict: 409,
  locked: 423,
};

const ERROR_CODES_BY_STATUS: Record<number, RemoteErrorCode> = {
  401: 'wrongPassword',
  403: 'forbidden',
  404: 'notFound',
  409: 'notFound',
  413: 'storageFull',
  507: 'storageFull',
};

/** The responses of a plain web server to PROPFIND. */
const UNKNOWN_METHOD_STATUSES = [400, 405, 501];

function getErrorCode(method: string, status: number): RemoteErrorCode {
  if (status >= 300 && status < 400) {
    return 'redirected';
  }
  if (method === 'PROPFIND' && UNKNOWN_METHOD_STATUSES.includes(status)) {
    return 'notWebDav';
  }
  if (method === 'MOVE' && status === HTTP_STATUS.notFound) {
    // Another device has deleted the temporary file. The address is correct.
    return 'serverError';
  }
  return ERROR_CODES_BY_STATUS[status] ?? 'serverError';
}

export function createWebDavClient(
  fetch: Fetch,
  { address, userName, password }: ServerCredentials,
): WebDavClient {
  const commonHeaders = {
    Authorization: `Basic ${toBase64(new TextEncoder().encode(`${userName}:${password}`))}`,
    // Both platforms have an HTTP disk cache, which must neither answer nor keep a copy of the log.
    'Cache-Control': 'no-cache, no-store',
  };

  function getUrl(path: string): string {
    return address + path.split('/').map(encodeURIComponent).join('/');
  }

  return {
    getUrl,
    async sendRequest(method, path, { headers, allowedStatuses = [], ...init }) {
      function throwUnreachable(cause: unknown): never {
        throw new RemoteError('unreachable', `${method} "${path}" got no complete response`, {
          cause,
        });
      }
      const response = await fetch(getUrl(path), {
        ...init,
        method,
        headers: { ...commonHeaders, ...headers },
        // A followed redirect would send the password and the body to its target.
        redirect: 'manual',
        credentials: 'omit',
      }).catch(throwUnreachable);
      const bytes = new Uint8Array(await response.arrayBuffer().catch(throwUnreachable));
      const { status } = response;
      if ((status < 200 || status >= 300) && !allowedStatuses.includes(status)) {
        throw new RemoteError(
          getErrorCode(method, status),
          `${method} "${path}" returned status ${status}`,
        );
      }
      return { status, bytes };
    },
  };
}
