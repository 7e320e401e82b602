import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { SHAPES, type Entry } from '../../src/entries/entry';
import { createRevision, createTombstone } from '../../src/entries/revisions';
import { compareEntries } from '../../src/entries/sortedEntries';
import { Card } from '../../src/ui/Card';
import { Chip, ChipGroup } from '../../src/ui/Chip';
import { Text } from '../../src/ui/Text';
import { SECOND_MS } from '../../src/utils/timeUnits';
import type { FakeServices } from '../fakes/createFakeServices';
import type { FakeHealthStore } from '../fakes/FakeHealthStore';
import type { FakeSyncStore } from '../fakes/FakeSyncStore';
import { TEST_LOGIN } from '../fakes/testLogin';

const DELAYS_SEC = [0, 2, 12];
const HEALTH_ACCESS_VALUES = ['undetermined', 'granted', 'denied', 'unavailable'] as const;

function editEntry(entry: Entry, now: number): Entry {
  const shape = SHAPES[(entry.shape ?? 0) % SHAPES.length] ?? null;
  const draft = { ...entry, shape, note: 'Edited on the tablet' };
  return createRevision(draft, entry, { now, isSyncOn: true });
}

function SecondDeviceChips({ syncStore }: { syncStore: FakeSyncStore }): ReactNode {
  const actionsByLabel: Record<string, (entry: Entry) => void> = {
    'Remote edit': (entry) => syncStore.writeRows([editEntry(entry, Date.now())]),
    'Conflicting edit': (entry) => syncStore.writeOverlappingRow(editEntry(entry, entry.updatedAt)),
    'Conflicting delete': (entry) =>
      syncStore.writeOverlappingRow(createTombstone(entry, entry.updatedAt)),
  };

  function changeLatestEntry(changeEntry: (entry: Entry) => void): void {
    const entries = syncStore.listRows().filter((row) => row.deletedAt === null);
    entries.sort(compareEntries).slice(-1).forEach(changeEntry);
  }

  return (
    <ChipGroup>
      {Object.entries(actionsByLabel).map(([label, changeEntry]) => (
        <Chip key={label} label={label} onPress={() => changeLatestEntry(changeEntry)} />
      ))}
    </ChipGroup>
  );
}

function ServerCard({ syncStore }: { syncStore: FakeSyncStore }): ReactNode {
  const { store } = syncStore;
  const { delayMs, isFailing, isRefusing } = useStore(store);
  return (
    <Card label="Sync server">
      <Text variant="caption" color="secondaryText" selectable>
        {Object.entries(TEST_LOGIN)
          .map((pair) => pair.join(': '))
          .join('\n')}
      </Text>
      <ChipGroup>
        {DELAYS_SEC.map((delaySec) => (
          <Chip
            key={delaySec}
            role="radio"
            label={`Delay ${delaySec} s`}
            isSelected={delayMs === delaySec * SECOND_MS}
            onPress={() => store.setState({ delayMs: delaySec * SECOND_MS })}
          />
        ))}
        <Chip
          role="checkbox"
          label="Unreachable"
          isSelected={isFailing}
          onPress={() => store.setState({ isFailing: !isFailing })}
        />
        <Chip
          role="checkbox"
          label="Refusing"
          isSelected={isRefusing}
          onPress={() => store.setState({ isRefusing: !isRefusing })}
        />
      </ChipGroup>
      <Text variant="caption" color="secondaryText">
        A second device changes the latest synced entry. The next sync pulls the change.
      </Text>
      <SecondDeviceChips syncStore={syncStore} />
    </Card>
  );
}

function HealthCard({ healthStore: { store } }: { healthStore: FakeHealthStore }): ReactNode {
  const { access, samples } = useStore(store);
  return (
    <Card label={`Health access (${samples.length} samples)`}>
      <ChipGroup>
        {HEALTH_ACCESS_VALUES.map((value) => (
          <Chip
            key={value}
            role="radio"
            label={value}
            accessibilityLabel={`Health ${value}`}
            isSelected={access === value}
            onPress={() => store.setState({ access: value })}
          />
        ))}
      </ChipGroup>
    </Card>
  );
}

export function SyncSection({ fakes }: { fakes: FakeServices }): ReactNode {
  return (
    <>
      <ServerCard syncStore={fakes.remoteConnector.syncStore} />
      <HealthCard healthStore={fakes.healthStore} />
    </>
  );
}
