import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import { useSyncAccess } from '../sync/useSyncAccess';
import type { IdentifiedTarget } from './runBackup';

/** Returns a getter, so that a flow which began before the server was set up sees the new account. */
export function useGetServerBackup(): () => IdentifiedTarget | null {
  const { serverBackup } = useSyncAccess();
  const latestServerBackup = useRef(serverBackup);
  useEffect(() => {
    latestServerBackup.current = serverBackup;
  }, [serverBackup]);
  return () => latestServerBackup.current;
}

/** Returns a function that opens the server form and resolves when this screen has the focus again. */
export function useOpenServerSetup(): () => Promise<void> {
  const resolveSetup = useRef<() => void>(undefined);
  useFocusEffect(useCallback(() => resolveSetup.current?.(), []));
  return () =>
    new Promise((resolve) => {
      resolveSetup.current = resolve;
      router.navigate('/server');
    });
}
