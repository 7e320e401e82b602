import { createContext } from 'react';
import { useStore } from 'zustand';
import type { ServerAccount } from '../services/RemoteConnector';
import { useRequiredContext } from '../utils/useRequiredContext';
import type { SyncEngine } from './syncEngine';

export const SyncEngineContext = createContext<SyncEngine | null>(null);

export function useSyncEngine(): SyncEngine {
  return useRequiredContext(SyncEngineContext, 'SyncEngineContext');
}

export function useServerAccount(): ServerAccount | null {
  return useStore(useSyncEngine().accountStore, (state) => state.account);
}
