import { SYNC_SHARDS } from '../../services/SyncStore';
import type { RemoteFile } from './parseListing';

/** A page holds one shard, and further ones within these limits, so that it fits the timeout. */
const MAX_PAGE_BYTES = 400_000;
const MAX_PAGE_FILE_COUNT = 8;

export type FilesByShard = Map<number | null, RemoteFile[]>;

/** For each shard index, the signature that it had when it was last pulled. */
export type ShardCursor = Record<number, string>;

/** Files are immutable, so a name identifies the content. The ETag and size reveal corruption. */
export function getShardSignature(files: readonly RemoteFile[] = []): string {
  return files
    .map(({ name, etag, byteLength }) => `${name} ${etag} ${byteLength}`)
    .sort()
    .join();
}

export function listChangedShards(filesByShard: FilesByShard, cursor: ShardCursor): number[] {
  return SYNC_SHARDS.filter(
    (shard) => cursor[shard] !== getShardSignature(filesByShard.get(shard)),
  );
}

/** Returns the longest prefix of `shards` that fits one page. */
export function selectPageShards(filesByShard: FilesByShard, shards: readonly number[]): number[] {
  let fileCount = 0;
  let byteCount = 0;
  return shards.filter((shard, index) => {
    for (const file of filesByShard.get(shard) ?? []) {
      fileCount += 1;
      byteCount += file.byteLength;
    }
    return index === 0 || (fileCount <= MAX_PAGE_FILE_COUNT && byteCount <= MAX_PAGE_BYTES);
  });
}
