import type { ReactNode } from 'react';
import { Card } from '../../src/ui/Card';
import { Chip, ChipGroup } from '../../src/ui/Chip';
import { Text } from '../../src/ui/Text';
import { createSampleEnvironment, STORED_ENVIRONMENT, type DevEnvironment } from '../environments';
import { SAMPLE_NAMES, type SampleName } from '../samples/sampleLogs';

const SAMPLE_LABELS: Record<SampleName, string> = {
  empty: 'Empty log',
  firstDays: 'First days',
  typicalYear: 'Typical year',
  heavy: '10,000 entries',
  crowdedDay: 'Crowded day',
};

/** Restarts the app in `environment`, or in the current one. */
export type RestartApp = (environment?: DevEnvironment) => void;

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
            onPress={() => onRestart(createSampleEnvironment(name))}
          />
        ))}
        <Chip label="Stored log" onPress={() => onRestart(STORED_ENVIRONMENT)} />
        <Chip label="Restart app" onPress={() => onRestart()} />
      </ChipGroup>
    </Card>
  );
}
