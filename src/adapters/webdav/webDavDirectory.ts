import { RemoteError } from '../../services/RemoteConnector';
import { parseListing, PROPFIND_BODY, type RemoteFile } from './parseListing';
import { HTTP_STATUS, type WebDavClient } from './webDavClient';

export const TEMPORARY_SUFFIX = '.tmp';

const MISSING_PARENT_STATUSES = [HTTP_STATUS.notFound, HTTP_STATUS.conflict];

export interface WebDavDirectory {
  /** Resolves to null when the directory does not exist. */
  listFiles(signal?: AbortSignal): Promise<RemoteFile[] | null>;
  /** Resolves to null when the file does not exist. */
  readFile(name: string, signal?: AbortSignal): Promise<Uint8Array | null>;
  /** Uploads under a temporary name and renames, so that `name` is never half-written. */
  writeFile(name: string, body: Uint8Array, signal?: AbortSignal): Promise<void>;
  deleteFile(name: string, signal?: AbortSignal): Promise<void>;
}

/** `segments` is the path below the account's address. The first write creates it. */
export function createWebDavDirectory(
  { getUrl, sendRequest }: WebDavClient,
  segments: readonly string[],
): WebDavDirectory {
  const getPath = (name: string): string => [...segments, name].join('/');

  async function createDirectories(signal?: AbortSignal): Promise<void> {
    for (let depth = 1; depth <= segments.length; depth++) {
      // 405: the directory exists. 423: another device is creating it.
      const allowedStatuses = [HTTP_STATUS.methodNotAllowed, HTTP_STATUS.locked];
      await sendRequest('MKCOL', `${segments.slice(0, depth).join('/')}/`, {
        signal,
        allowedStatuses,
      });
    }
  }

  /** Resolves to false when the directory does not exist. */
  async function putFile(path: string, body: Uint8Array, signal?: AbortSignal): Promise<boolean> {
    const { status } = await sendRequest('PUT', path, {
      body: body as Uint8Array<ArrayBuffer>,
      signal,
      headers: { 'Content-Type': 'application/octet-stream' },
      allowedStatuses: MISSING_PARENT_STATUSES,
    });
    return !MISSING_PARENT_STATUSES.includes(status);
  }

  return {
    async listFiles(signal) {
      const { status, bytes } = await sendRequest('PROPFIND', getPath(''), {
        signal,
        body: PROPFIND_BODY,
        headers: { Depth: '1', 'Content-Type': 'application/xml; charset=utf-8' },
        allowedStatuses: [HTTP_STATUS.notFound],
      });
      return status === HTTP_STATUS.notFound ? null : parseListing(new TextDecoder().decode(bytes));
    },

    async readFile(name, signal) {
      const allowedStatuses = [HTTP_STATUS.notFound];
      const { status, bytes } = await sendRequest('GET', getPath(name), {
        signal,
        allowedStatuses,
      });
      return status === HTTP_STATUS.notFound ? null : bytes;
    },

    async writeFile(name, body, signal) {
      const temporaryPath = getPath(name + TEMPORARY_SUFFIX);
      if (!(await putFile(temporaryPath, body, signal))) {
        await createDirectories(signal);
        if (!(await putFile(temporaryPath, body, signal))) {
          throw new RemoteError('forbidden', `The server did not create "${temporaryPath}"`);
        }
      }
      const headers = { Destination: getUrl(getPath(name)), Overwrite: 'T' };
      await sendRequest('MOVE', temporaryPath, { signal, headers });
    },

    async deleteFile(name, signal) {
      // Both statuses occur when another device deletes the same file.
      const allowedStatuses = [HTTP_STATUS.notFound, HTTP_STATUS.locked];
      // Nextcloud would otherwise keep the details of deleted entries in its trash bin.
      const headers = { 'X-NC-Skip-Trashbin': 'true' };
      await sendRequest('DELETE', getPath(name), { signal, headers, allowedStatuses });
    },
  };
}
