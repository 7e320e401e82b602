import { RemoteError } from '../../services/RemoteConnector';
import {
  getSyncShard,
  mergePushedEntries,
  selectNewestVersions,
  type PullPage,
  type RemoteEntry,
  type SyncStore,
} from '../../services/SyncStore';
import { groupItems } from '../../utils/groupItems';
import {
  getShardSignature,
  listChangedShards,
  selectPageShards,
  type FilesByShard,
  type ShardCursor,
} from './shardCursor';
import { buildSyncFile, getFileShard, parseSyncFile } from './syncFile';
import { TEMPORARY_SUFFIX, type WebDavDirectory } from './webDavDirectory';

const MAX_PULL_ATTEMPTS = 3;

interface ShardContent {
  shard: number;
  remoteEntries: RemoteEntry[];
  /** The files that a new file with `remoteEntries` makes redundant. A corrupt one is never listed. */
  replaceableNames: string[];
  /** False when another device has replaced a listed file, or its download was damaged. */
  isComplete: boolean;
}

/**
 * A shard is the union of its files, and no file is ever overwritten. A push adds one file with a
 * unique name and then deletes only the files whose rows it contains. So devices need no identity,
 * lock or conditional write: overlapping pushes leave two files, which the next push merges.
 */
export function createWebDavSyncStore(
  directory: WebDavDirectory,
  createUuid: () => string,
): SyncStore {
  /** A push reuses the last pull's listing, so it replaces only versions that were pulled. */
  let lastListing: FilesByShard | undefined;
  /** A locked file stays listed. Ignoring it keeps a pull from merging its shard endlessly. */
  const replacedNames = new Set<string>();

  async function listShardFiles(signal?: AbortSignal): Promise<FilesByShard> {
    const files = (await directory.listFiles(signal)) ?? [];
    lastListing = groupItems(
      files.filter(({ name }) => !replacedNames.has(name)),
      ({ name }) => getFileShard(name),
    );
    return lastListing;
  }

  async function readShard(
    listing: FilesByShard,
    shard: number,
    signal?: AbortSignal,
  ): Promise<ShardContent> {
    const replaceableNames: string[] = [];
    let allRows: RemoteEntry[] = [];
    let isComplete = true;
    for (const { name, byteLength } of listing.get(shard) ?? []) {
      if (name.endsWith(TEMPORARY_SUFFIX)) {
        // Its push is unconfirmed, so its writer still holds the rows as pending.
        replaceableNames.push(name);
        continue;
      }
      const bytes = await directory.readFile(name, signal);
      const rows = bytes && parseSyncFile({ name, bytes });
      if (rows !== null) {
        allRows = allRows.concat(rows);
        replaceableNames.push(name);
      } else if (bytes === null || (byteLength > 0 && byteLength !== bytes.length)) {
        isComplete = false;
      }
    }
    const remoteEntries = [...selectNewestVersions(allRows).values()];
    return { shard, remoteEntries, replaceableNames, isComplete };
  }

  async function writeShard(
    listing: FilesByShard,
    { shard, remoteEntries, replaceableNames }: ShardContent,
    signal?: AbortSignal,
  ): Promise<void> {
    const { name, bytes } = buildSyncFile(shard, createUuid(), remoteEntries);
    await directory.writeFile(name, bytes, signal);
    await Promise.all(replaceableNames.map((oldName) => directory.deleteFile(oldName, signal)));
    replaceableNames.forEach((oldName) => replacedNames.add(oldName));
    listing.set(shard, [{ name, etag: '', byteLength: bytes.length }]);
  }

  /** Resolves to null when a shard of the page is incomplete. */
  async function readPage(since: string | null, signal?: AbortSignal): Promise<PullPage | null> {
    const cursor: ShardCursor = JSON.parse(since ?? '{}');
    const listing = await listShardFiles(signal);
    const changedShards = listChangedShards(listing, cursor);
    const contents = await Promise.all(
      selectPageShards(listing, changedShards).map((shard) => readShard(listing, shard, signal)),
    );
    if (!contents.every(({ isComplete }) => isComplete)) {
      return null;
    }
    contents.forEach(({ shard }) => (cursor[shard] = getShardSignature(listing.get(shard))));
    const compactedContents = contents.filter(mayHoldDeletedDetails);
    await Promise.all(compactedContents.map((content) => writeShard(listing, content, signal)));
    return {
      entriesByShard: new Map(contents.map(({ shard, remoteEntries }) => [shard, remoteEntries])),
      cursor: JSON.stringify(cursor),
      hasMore: contents.length < changedShards.length,
    };
  }

  return {
    async pull(since, signal) {
      for (let attempt = 0; attempt < MAX_PULL_ATTEMPTS; attempt++) {
        const page = await readPage(since, signal);
        if (page !== null) {
          return page;
        }
      }
      throw new RemoteError('serverError', 'The server lists a sync file that it does not return');
    },

    async push(entries, signal) {
      const listing = lastListing ?? (await listShardFiles(signal));
      for (const [shard, shardEntries] of groupItems(entries, ({ id }) => getSyncShard(id))) {
        const content = await readShard(listing, shard, signal);
        const remoteEntries = mergePushedEntries(content.remoteEntries, shardEntries);
        await writeShard(listing, { ...content, remoteEntries }, signal);
      }
    },
  };
}

/** After an overlapping or interrupted push, one file can hold an entry that another deletes. */
function mayHoldDeletedDetails({ remoteEntries, replaceableNames }: ShardContent): boolean {
  return replaceableNames.length > 1 && remoteEntries.some(({ entry }) => entry.deletedAt !== null);
}
