import { createContext, useContext } from 'react';

export const IsLockedContext = createContext(false);

/** Returns true while the app lock waits for authentication. Prompts must wait until it is false. */
export function useIsLocked(): boolean {
  return useContext(IsLockedContext);
}
