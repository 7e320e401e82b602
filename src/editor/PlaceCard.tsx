import { useState, type ReactNode } from 'react';
import { sortPlaceGroupsByUsage } from '../entries/placeUsage';
import { useStores } from '../storage/useStores';
import { ChoiceCard } from './DetailFields';
import { LocationField } from './LocationField';

export function PlaceCard(): ReactNode {
  const { entryStore } = useStores();
  // The order is fixed at mount, so that no tile moves while the Editor is open.
  const [placeGroups] = useState(() => sortPlaceGroupsByUsage(entryStore.getState().entries));
  return (
    <ChoiceCard field="placeGroup" values={placeGroups}>
      <LocationField />
    </ChoiceCard>
  );
}
