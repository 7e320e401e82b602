import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Card } from '../../src/ui/Card';
import { Chip, ChipGroup } from '../../src/ui/Chip';
import { SECOND_MS } from '../../src/utils/timeUnits';
import type { FakeServices } from '../fakes/createFakeServices';
import { FAKE_POSITIONS } from '../fakes/FakeLocationService';

const FIX_RESULTS = Object.entries({ ...FAKE_POSITIONS, 'No signal': null });
const FIX_DELAYS_MS = [0, 3 * SECOND_MS, 8 * SECOND_MS];

export function LocationSection({ fakes }: { fakes: FakeServices }): ReactNode {
  const { optionsStore } = fakes.locationService;
  const options = useStore(optionsStore);
  return (
    <Card label="Location">
      <ChipGroup>
        {FIX_RESULTS.map(([label, coordinates]) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={options.coordinates === coordinates}
            onPress={() => optionsStore.setState({ coordinates })}
          />
        ))}
      </ChipGroup>
      <ChipGroup>
        {FIX_DELAYS_MS.map((delayMs) => (
          <Chip
            key={delayMs}
            role="radio"
            label={`Fix in ${delayMs / SECOND_MS} s`}
            isSelected={options.delayMs === delayMs}
            onPress={() => optionsStore.setState({ delayMs })}
          />
        ))}
        <Chip
          role="checkbox"
          label="Deny location"
          isSelected={options.isPermissionDenied}
          onPress={() => optionsStore.setState({ isPermissionDenied: !options.isPermissionDenied })}
        />
      </ChipGroup>
    </Card>
  );
}
