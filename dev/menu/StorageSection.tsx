import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ReactNode } from 'react';
import type { KeyValueStore } from '../../src/services/KeyValueStore';
import { Card } from '../../src/ui/Card';
import { Chip, ChipGroup } from '../../src/ui/Chip';
import { Text } from '../../src/ui/Text';
import { createSeededKeyValueStore } from '../fakes/createSeededKeyValueStore';
import { buildSampleLog, SAMPLE_NAMES, type SampleName } from '../samples/sampleLogs';

const SAMPLE_LABELS: Record<SampleName, string> = {
  empty: 'Empty log',
  firstDays: 'First days',
  typicalYear: 'Typical year',
  heavy: '10,000 entries',
  crowdedDay: 'Crowded day',
};

/** Restarts the app on `keyValueStore`, or on the current store. */
export type RestartApp = (keyValueStore?: KeyValueStore) => void;

function createSampleStore(name: SampleName): KeyValueStore {
  return createSeededKeyValueStore(buildSampleLog(name, Date.now()));
}

export function StorageSection({ onRestart }: { onRestart: RestartApp }): ReactNode {
  return (
    <Card label="Log">
      <Text variant="caption" color="secondaryText">
        Samples are held in memory and leave the stored log untouched.
      </Text>
      <ChipGroup>
        {SAMPLE_NAMES.map((name) => (
          <Chip
            key={name}
            label={SAMPLE_LABELS[name]}
            onPress={() => onRestart(createSampleStore(name))}
          />
        ))}
        <Chip label="Stored log" onPress={() => onRestart(AsyncStorage)} />
        <Chip label="Restart app" onPress={() => onRestart()} />
      </ChipGroup>
    </Card>
  );
}
