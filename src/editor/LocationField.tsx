import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { hasCoordinates } from '../entries/coordinates';
import { LocationChip } from '../location/LocationChip';
import { useCaptureStore } from '../location/useCaptureStore';
import { useSetting } from '../storage/useStores';
import { useDraftValue, useUpdateDraft } from './draftStore';

export function LocationField(): ReactNode {
  const id = useDraftValue('id');
  const lat = useDraftValue('lat');
  const lng = useDraftValue('lng');
  const updateDraft = useUpdateDraft();
  const isLocationOn = useSetting('locationOn');
  const captureStore = useCaptureStore();
  const result = useStore(captureStore, (captures) => captures[id]?.result);

  const addCoordinates = useEffectEvent(updateDraft);
  useEffect(() => {
    if (typeof result === 'object') {
      addCoordinates(result);
    }
  }, [result]);

  useEffect(() => () => captureStore.cancelDraftCapture(id), [captureStore, id]);

  function removeLocation(): void {
    captureStore.cancelCapture(id);
    updateDraft({ lat: null, lng: null });
  }

  if (hasCoordinates({ lat, lng }) || typeof result === 'object') {
    return <LocationChip status="attached" onPress={removeLocation} />;
  }
  if (result === 'pending') {
    return <LocationChip status="pending" onPress={removeLocation} />;
  }
  if (!isLocationOn) {
    return null;
  }
  return (
    <LocationChip
      status={result ?? 'empty'}
      onPress={() => captureStore.startCapture(id, 'draft')}
    />
  );
}
