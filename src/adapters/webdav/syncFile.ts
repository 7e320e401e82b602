import { crc32 } from '@exodus/bytes/crc.js';
import { z } from 'zod';
import { parseEntryRecord, buildEntryRecord } from '../../entries/entryRecord';
import { RemoteError } from '../../services/RemoteConnector';
import { getSyncShard, type RemoteEntry } from '../../services/SyncStore';
import { logError } from '../../utils/logError';

const FORMAT_VERSION = 1;
/** Matches <shard>_<UUID>_<CRC-32>.json, and its temporary name. */
const FILE_NAME_PATTERN = /^(\d\d)_[0-9a-f-]{36}_([0-9a-f]{8})\.json(?:\.tmp)?$/;

const versionSchema = z.object({ formatVersion: z.int() });
const contentSchema = z.object({
  rows: z.array(z.object({ entry: z.unknown(), replacedUpdatedAt: z.number().nullable() })),
});

export interface SyncFile {
  name: string;
  bytes: Uint8Array;
}

function computeChecksum(bytes: Uint8Array): string {
  return crc32(bytes).toString(16).padStart(8, '0');
}

/** Returns null for a name that this app did not create. */
export function getFileShard(name: string): number | null {
  const match = FILE_NAME_PATTERN.exec(name);
  return match && Number(match[1]);
}

export function buildFileName(shard: number, uuid: string, bytes: Uint8Array): string {
  return `${String(shard).padStart(2, '0')}_${uuid}_${computeChecksum(bytes)}.json`;
}

export function buildSyncFile(
  shard: number,
  uuid: string,
  remoteEntries: readonly RemoteEntry[],
): SyncFile {
  const rows = remoteEntries.map((row) => ({ ...row, entry: buildEntryRecord(row.entry) }));
  const bytes = new TextEncoder().encode(JSON.stringify({ formatVersion: FORMAT_VERSION, rows }));
  return { name: buildFileName(shard, uuid, bytes), bytes };
}

function parseRows({ name, bytes }: SyncFile): RemoteEntry[] {
  if (FILE_NAME_PATTERN.exec(name)?.[2] !== computeChecksum(bytes)) {
    throw new Error('The content does not match the checksum in the file name');
  }
  const content: unknown = JSON.parse(new TextDecoder().decode(bytes));
  const { formatVersion } = versionSchema.parse(content);
  if (formatVersion > FORMAT_VERSION) {
    throw new RemoteError('newerFormat', `"${name}" has formatVersion ${formatVersion}`);
  }
  const shard = getFileShard(name);
  return contentSchema.parse(content).rows.flatMap(({ entry, replacedUpdatedAt }) => {
    // One invalid row must not take its shard with it. On its own device it stays pending.
    const result = parseEntryRecord(entry);
    return result.success && getSyncShard(result.entry.id) === shard
      ? { entry: { ...result.entry, syncState: 'synced' }, replacedUpdatedAt }
      : [];
  });
}

/** Returns the valid rows, or null for a corrupt file. Throws a RemoteError for a newer format. */
export function parseSyncFile(file: SyncFile): RemoteEntry[] | null {
  try {
    return parseRows(file);
  } catch (error) {
    if (error instanceof RemoteError) {
      throw error;
    }
    logError(`Sync file "${file.name}" is corrupt and is ignored`, error);
    return null;
  }
}
