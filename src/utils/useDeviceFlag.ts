import { useCallback, useState } from 'react';
import { useReconciliation } from './useReconciliation';

/**
 * Returns a value that the user changes in the system settings, or null before the first read.
 * `readFlag` must have a stable identity. It is called again on foreground.
 */
export function useDeviceFlag(
  flagName: string,
  readFlag: () => Promise<boolean>,
): [flag: boolean | null, setFlag: (flag: boolean) => void] {
  const [flag, setFlag] = useState<boolean | null>(null);
  const refreshFlag = useCallback(async () => setFlag(await readFlag()), [readFlag]);
  useReconciliation(flagName, refreshFlag);
  return [flag, setFlag];
}
