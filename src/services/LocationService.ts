import type { Coordinates } from '../entries/coordinates';

export interface LocationService {
  /** Reads the foreground permission without a prompt. */
  hasPermission(): Promise<boolean>;
  /** Prompts unless the system has a final answer, and resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** Takes one fix. It never prompts, has no timeout, and rejects without permission or signal. */
  getCurrentCoordinates(): Promise<Coordinates>;
}
