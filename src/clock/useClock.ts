import { useEffect, useState } from 'react';
import { getDayStart } from '../entries/days';
import { MINUTE_MS } from '../utils/timeUnits';
import { useOnForeground } from '../utils/useOnForeground';

/**
 * Returns `readValue()`. It is read again whenever a whole number of `intervalMs` has passed since
 * `originAt`, and on foreground, because timers stop in the background.
 */
function usePolledValue(readValue: () => number, intervalMs: number, originAt: number): number {
  const [value, setValue] = useState(readValue);
  useOnForeground(() => setValue(readValue()));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleRead(): void {
      const delayMs = intervalMs - (Math.max(0, Date.now() - originAt) % intervalMs);
      timer = setTimeout(() => {
        setValue(readValue());
        scheduleRead();
      }, delayMs);
    }
    scheduleRead();
    return () => clearTimeout(timer);
  }, [readValue, intervalMs, originAt]);

  return value;
}

function readNow(): number {
  return Date.now();
}

function readToday(): number {
  return getDayStart(Date.now());
}

/** Returns the current time, updated every `intervalMs` counted from `originAt`. */
export function useNow(intervalMs: number, originAt = 0): number {
  return usePolledValue(readNow, intervalMs, originAt);
}

/** Returns the first instant of the current local day. */
export function useToday(): number {
  return usePolledValue(readToday, MINUTE_MS, 0);
}
