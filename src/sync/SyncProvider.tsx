import { useEffect, useState, type ReactNode } from 'react';
import { useServices } from '../services/useServices';
import { useStores } from '../storage/useStores';
import { useOnForeground } from '../utils/useOnForeground';
import { createSyncEngine } from './syncEngine';
import { SyncEngineContext } from './useSyncEngine';

export function SyncProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const stores = useStores();
  const [engine] = useState(() => createSyncEngine(services, stores));

  useEffect(() => engine.startEngine(), [engine]);
  useOnForeground(engine.requestSync);

  return <SyncEngineContext value={engine}>{children}</SyncEngineContext>;
}
