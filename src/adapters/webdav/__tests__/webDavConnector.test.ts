import { inspect } from 'node:util';
import { fetch as expoFetch } from 'expo/fetch';
import { NIL as NIL_UUID } from 'uuid';
import { TEST_LOGIN } from '../../../../dev/fakes/testLogin';
import { buildEntry, TEST_NOW } from '../../../../test/buildEntry';
import {
  connectToServer,
  createInMemoryWebDavServer,
  createResponse,
} from '../../../../test/sync/inMemoryWebDavServer';
import { createTombstone } from '../../../entries/revisions';
import { createRemoteConnector } from '../../remoteConnector';
import { parseListing } from '../parseListing';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

/** Returns a connection to a server that answers `method` with the result of `respond`. */
function connectWithResponse(method, respond, server = createInMemoryWebDavServer()) {
  return connectToServer(async (url, init) =>
    init.method === method ? respond() : server.fetch(url, init),
  );
}

it('sends UTF-8 credentials through expo/fetch, without redirects, cookies or caching', async () => {
  const { fetch, requests } = createInMemoryWebDavServer();
  const { signal } = new AbortController();
  expoFetch.mockImplementation(fetch);
  const credentials = { ...TEST_LOGIN, password: 'Größe' };

  await createRemoteConnector().createConnection(credentials).testConnection(signal);

  expect(requests.map(({ method }) => method).join()).toBe('PROPFIND,PUT,MKCOL,PUT,MOVE,DELETE');
  for (const request of requests) {
    expect(request).toMatchObject({
      signal,
      redirect: 'manual',
      credentials: 'omit',
      headers: {
        Authorization: `Basic ${Buffer.from('robin:Größe').toString('base64')}`,
        'Cache-Control': 'no-cache, no-store',
      },
    });
  }
});

it.each([
  ['PROPFIND', 200, 'notWebDav'],
  ['PROPFIND', 301, 'redirected'],
  ['PROPFIND', 401, 'wrongPassword'],
  ['PROPFIND', 404, 'notFound'],
  ['PROPFIND', 405, 'notWebDav'],
  ['PROPFIND', 503, 'serverError'],
  ['PUT', 403, 'forbidden'],
  ['PUT', 507, 'storageFull'],
  ['MOVE', 404, 'serverError'],
])('reports %s with status %i as %s', async (method, status, code) => {
  const connection = connectWithResponse(method, () => createResponse(status, '<html></html>'));

  await expect(connection.testConnection()).rejects.toMatchObject({ code });
});

it('reports a network failure as unreachable, without the credentials', async () => {
  const connection = connectWithResponse('PROPFIND', () => Promise.reject(new Error('No route')));

  const error = await connection.testConnection().catch((reason) => reason);

  expect(error.code).toBe('unreachable');
  expect(inspect(error, { depth: null })).not.toMatch(new RegExp(`Basic |${TEST_LOGIN.password}`));
});

it('keeps the previous backup when a write fails', async () => {
  const server = createInMemoryWebDavServer();
  await connectToServer(server.fetch).backupTarget.write('backup.json', Uint8Array.of(1));
  const { backupTarget } = connectWithResponse('MOVE', () => createResponse(500), server);

  await expect(backupTarget.write('backup.json', Uint8Array.of(2))).rejects.toThrow('status 500');

  expect(await backupTarget.read('backup.json')).toEqual(Uint8Array.of(1));
});

it('does not read a failing backup file as absent', async () => {
  const { backupTarget } = connectWithResponse('GET', () => createResponse(500));

  await expect(backupTarget.read('backup.json')).rejects.toMatchObject({ code: 'serverError' });
});

it('deletes only the replaced sync file, and bypasses the Nextcloud trash bin', async () => {
  const { fetch, filesByUrl, requests } = createInMemoryWebDavServer();
  const entry = buildEntry();
  await connectToServer(fetch).syncStore.push([entry]);
  const [replacedUrl] = filesByUrl.keys();
  filesByUrl.set(`${TEST_LOGIN.address}Privy/sync/notes.json`, Uint8Array.of(1));

  await connectToServer(fetch).syncStore.push([entry]);

  expect(requests.filter(({ method }) => method === 'DELETE')).toMatchObject([
    { url: replacedUrl, headers: { 'X-NC-Skip-Trashbin': 'true' } },
  ]);
});

it('ends a pull although the files that it merges are locked', async () => {
  const server = createInMemoryWebDavServer();
  const connectWithLocks = () =>
    connectWithResponse('DELETE', () => createResponse(423), server).syncStore;
  const tombstone = createTombstone(buildEntry({ id: NIL_UUID }), TEST_NOW);
  // The shard's files fill a whole page.
  for (let fileIndex = 0; fileIndex < 9; fileIndex++) {
    await connectWithLocks().push([tombstone]);
  }
  const syncStore = connectWithLocks();

  let page = { cursor: null };
  for (let pageIndex = 0; pageIndex < 3; pageIndex++) {
    page = await syncStore.pull(page.cursor);
  }

  expect(page.hasMore).toBe(false);
});

it('parses a listing with mixed prefixes, a weak ETag and missing properties', () => {
  const xml = `<?xml version="1.0"?><D:multistatus xmlns:D="DAV:" xmlns:lp1="DAV:">
    <D:response><D:href>/dav/sync/</D:href><D:propstat><D:prop/></D:propstat></D:response>
    <D:response><D:href>/dav/sync/a.json</D:href>
      <D:propstat><D:prop><D:getcontentlength/></D:prop></D:propstat>
      <D:propstat><D:prop><lp1:getetag>W/&quot;1f&quot;</lp1:getetag></D:prop></D:propstat>
    </D:response></D:multistatus>`;

  expect(parseListing(xml)).toEqual([{ name: 'a.json', byteLength: 0, etag: '"1f"' }]);
});
