import { createContext } from 'react';
import { useRequiredContext } from '../utils/useRequiredContext';
import type { CaptureStore } from './captureStore';

export const CaptureStoreContext = createContext<CaptureStore | null>(null);

export function useCaptureStore(): CaptureStore {
  return useRequiredContext(CaptureStoreContext, 'CaptureStoreContext');
}
