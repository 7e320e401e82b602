import { useCallback } from 'react';
import { useCaptureStore } from './useCaptureStore';

/**
 * Returns a function that adds the current location to the stored entry with `entryId`, in the
 * background. It does nothing while location is off.
 */
export function useCaptureLocation(): (entryId: string) => void {
  const captureStore = useCaptureStore();
  return useCallback((entryId) => captureStore.startCapture(entryId, 'entry'), [captureStore]);
}
