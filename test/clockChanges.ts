import { MINUTE_MS } from '../src/utils/timeUnits';

const STEP_MS = 30 * MINUTE_MS;

/** Returns the clock changes of 2026 in the test run's time zone. shiftMs is positive for forward. */
export function listClockChanges() {
  const changes = [];
  for (let changeAt = Date.UTC(2026, 0); changeAt < Date.UTC(2027, 0); changeAt += STEP_MS) {
    const shiftMinutes =
      new Date(changeAt - STEP_MS).getTimezoneOffset() - new Date(changeAt).getTimezoneOffset();
    if (shiftMinutes !== 0) {
      changes.push({ changeAt, shiftMs: shiftMinutes * MINUTE_MS });
    }
  }
  return changes;
}
