import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Entry } from '../../src/entries/entry';
import { RemoteError } from '../../src/services/RemoteConnector';
import {
  getSyncShard,
  mergePushedEntries,
  SYNC_SHARDS,
  type RemoteEntry,
  type SyncStore,
} from '../../src/services/SyncStore';
import { groupItems } from '../../src/utils/groupItems';

export interface FakeSyncSwitches {
  delayMs: number;
  /** Each call rejects as if the server were unreachable. */
  isFailing: boolean;
  /** Each call rejects as if the server denied access. */
  isRefusing: boolean;
}

export interface FakeSyncContent {
  remoteEntries: RemoteEntry[];
  shardVersions: number[];
  writeCount: number;
}

export interface FakeSyncStore extends SyncStore {
  content: FakeSyncContent;
  store: StoreApi<FakeSyncSwitches>;
  /** Returns the entries and tombstones, regardless of the switches. */
  listRows(): Entry[];
  /** Pushes as a second device, regardless of the switches. */
  writeRows(entries: readonly Entry[]): void;
  /** Pushes as a second device that had not seen the stored version of `entry`. */
  writeOverlappingRow(entry: Entry): void;
}

export function createFakeSyncStore(): FakeSyncStore {
  const store = createStore<FakeSyncSwitches>(() => ({
    delayMs: 0,
    isFailing: false,
    isRefusing: false,
  }));
  const content: FakeSyncContent = {
    remoteEntries: [],
    shardVersions: SYNC_SHARDS.map(() => 0),
    writeCount: 0,
  };

  async function applySwitches(): Promise<void> {
    const { delayMs, isFailing, isRefusing } = store.getState();
    if (delayMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
    if (isFailing || isRefusing) {
      throw new RemoteError(isFailing ? 'unreachable' : 'forbidden', 'Injected sync failure');
    }
  }

  function writeRows(entries: readonly Entry[]): void {
    content.remoteEntries = mergePushedEntries(content.remoteEntries, entries);
    content.writeCount += 1;
    entries.forEach(({ id }) => (content.shardVersions[getSyncShard(id)] = content.writeCount));
  }

  return {
    content,
    store,
    writeRows,
    listRows: () => content.remoteEntries.map(({ entry }) => entry),

    writeOverlappingRow(entry) {
      content.remoteEntries = content.remoteEntries.filter((row) => row.entry.id !== entry.id);
      writeRows([entry]);
    },

    async pull(since) {
      await applySwitches();
      const pulledVersions: number[] = JSON.parse(since ?? '[]');
      const entriesByShard = groupItems(content.remoteEntries, ({ entry }) =>
        getSyncShard(entry.id),
      );
      const changedShards = SYNC_SHARDS.filter(
        (shard) => content.shardVersions[shard] !== pulledVersions[shard],
      );
      return {
        entriesByShard: new Map(
          changedShards.map((shard) => [shard, entriesByShard.get(shard) ?? []]),
        ),
        cursor: JSON.stringify(content.shardVersions),
        hasMore: false,
      };
    },

    async push(entries) {
      await applySwitches();
      writeRows(entries);
    },
  };
}
