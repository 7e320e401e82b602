import { useCallback, useEffect, useState } from 'react';
import { createTaskQueue } from './createTaskQueue';
import { logError } from './logError';
import { useOnForeground } from './useOnForeground';

/**
 * Runs `reconcile` at mount, when its identity changes and on foreground, one call at a time.
 * A rejection is logged with `resourceName`. The returned function requests another call.
 */
export function useReconciliation(
  resourceName: string,
  reconcile: () => Promise<void>,
): () => void {
  const [enqueueTask] = useState(createTaskQueue);
  const requestReconciliation = useCallback(() => {
    enqueueTask(reconcile).catch((error) => logError(`Reconciling ${resourceName} failed`, error));
  }, [enqueueTask, reconcile, resourceName]);

  useEffect(() => requestReconciliation(), [requestReconciliation]);
  useOnForeground(requestReconciliation);
  return requestReconciliation;
}
