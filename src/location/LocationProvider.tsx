import type { ReactNode } from 'react';

export function LocationProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}
