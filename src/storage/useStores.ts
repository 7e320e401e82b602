import { createContext } from 'react';
import { useStore } from 'zustand';
import type { ActiveSession } from '../entries/activeSession';
import { useRequiredContext } from '../utils/useRequiredContext';
import type { Stores } from './openStores';
import type { Settings } from './settingsStore';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  return useRequiredContext(StoresContext, 'StoresContext');
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useStores().settingsStore, (settings) => settings[key]);
}

export function useActiveSession(): ActiveSession | null {
  return useStore(useStores().sessionStore, (state) => state.session);
}
