import { useState } from 'react';
import { useAsyncAction } from './useAsyncAction';

/** useAsyncAction for a control with a spinner. The second element is true while `action` runs. */
export function useBusyAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<void>,
  failureMessage?: string,
): [runAction: (...actionArguments: Arguments) => Promise<void>, isBusy: boolean] {
  const [isBusy, setIsBusy] = useState(false);
  const runAction = useAsyncAction(async (...actionArguments: Arguments) => {
    setIsBusy(true);
    try {
      await action(...actionArguments);
    } finally {
      setIsBusy(false);
    }
  }, failureMessage);
  return [runAction, isBusy];
}
