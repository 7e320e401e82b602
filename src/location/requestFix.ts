import type { Coordinates } from '../entries/coordinates';
import type { LocationService } from '../services/LocationService';
import { logError } from '../utils/logError';
import { runWithTimeout } from '../utils/runWithTimeout';
import { SECOND_MS } from '../utils/timeUnits';

const FIX_TIMEOUT_MS = 5 * SECOND_MS;

/** Resolves to the current coordinates, or to null when the fix is denied, fails or times out. */
export async function requestFix(locationService: LocationService): Promise<Coordinates | null> {
  const deadline = Date.now() + FIX_TIMEOUT_MS;
  try {
    const coordinates = await runWithTimeout(
      () => locationService.getCurrentCoordinates(),
      FIX_TIMEOUT_MS,
    );
    // Timers stop in the background, so a fix can resolve after the deadline without a timeout.
    return Date.now() <= deadline ? coordinates : null;
  } catch (error) {
    logError('The location fix failed', error);
    return null;
  }
}
