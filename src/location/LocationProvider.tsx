import { useEffect, useState, type ReactNode } from 'react';
import { useServices } from '../services/useServices';
import { useStores } from '../storage/useStores';
import { createCaptureStore } from './captureStore';
import { hasJustEnded } from './hasJustEnded';
import { CaptureStoreContext } from './useCaptureStore';

/** Holds the fixes in flight, which outlive the Editor, and starts one when a session ends. */
export function LocationProvider({ children }: { children: ReactNode }): ReactNode {
  const stores = useStores();
  const { locationService } = useServices();
  const [captureStore] = useState(() => createCaptureStore(stores, locationService));

  useEffect(
    () => stores.entryStore.addChangeListener(captureStore.handleEntryChange),
    [stores, captureStore],
  );

  useEffect(
    () =>
      stores.sessionStore.subscribe(({ session }, { session: previousSession }) => {
        if (session !== null && hasJustEnded(session, previousSession, Date.now())) {
          captureStore.startCapture(session.id, 'draft');
        }
      }),
    [stores, captureStore],
  );

  return <CaptureStoreContext value={captureStore}>{children}</CaptureStoreContext>;
}
