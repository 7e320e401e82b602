import { randomUUID } from 'node:crypto';
import { TEST_LOGIN } from '../../dev/fakes/testLogin';
import { createWebDavConnector } from '../../src/adapters/webdav/webDavConnector';

export function createResponse(status, body = '') {
  const bytes = typeof body === 'string' ? new TextEncoder().encode(body) : body;
  return { status, arrayBuffer: async () => bytes.slice().buffer };
}

export function connectToServer(fetch, credentials = TEST_LOGIN) {
  return createWebDavConnector(fetch, randomUUID).createConnection(credentials);
}

function getParentUrl(url) {
  return url.replace(/[^/]+\/?$/, '');
}

/** Returns a `fetch` that answers as a WebDAV server at TEST_LOGIN.address, with its state. */
export function createInMemoryWebDavServer() {
  const directoryUrls = new Set([TEST_LOGIN.address]);
  const filesByUrl = new Map();
  const requests = [];

  function buildListing(url) {
    const responses = [...filesByUrl]
      .filter(([fileUrl]) => getParentUrl(fileUrl) === url)
      .map(
        ([fileUrl, { length }]) =>
          `<response><href>${fileUrl}</href><propstat><prop>` +
          `<getcontentlength>${length}</getcontentlength></prop></propstat></response>`,
      );
    return `<multistatus><response><href>${url}</href></response>${responses.join('')}</multistatus>`;
  }

  function handleRequest(url, { method, body, headers }) {
    if (method === 'PROPFIND') {
      return directoryUrls.has(url) ? createResponse(207, buildListing(url)) : createResponse(404);
    }
    if (method === 'MKCOL' || method === 'PUT') {
      if (directoryUrls.has(url) || !directoryUrls.has(getParentUrl(url))) {
        return createResponse(directoryUrls.has(url) ? 405 : 409);
      }
      if (method === 'PUT') {
        filesByUrl.set(url, body.slice());
      } else {
        directoryUrls.add(url);
      }
      return createResponse(201);
    }
    const bytes = filesByUrl.get(url);
    if (bytes === undefined || method === 'GET') {
      return createResponse(bytes === undefined ? 404 : 200, bytes);
    }
    if (method === 'MOVE') {
      filesByUrl.set(headers.Destination, bytes);
    }
    filesByUrl.delete(url);
    return createResponse(204);
  }

  return {
    filesByUrl,
    requests,
    readAllText: () =>
      [...filesByUrl.values()].map((bytes) => new TextDecoder().decode(bytes)).join(),
    async fetch(url, init) {
      requests.push({ url, ...init });
      return handleRequest(url, init);
    },
  };
}
