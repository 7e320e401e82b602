import { useDeferredValue, type ReactNode } from 'react';

/** Renders `children` in a second, interruptible pass, so that the content above them shows sooner. */
export function DeferredContent({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}
