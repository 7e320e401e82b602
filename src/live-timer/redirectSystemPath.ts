import { isLiveTimerLink } from '../services/liveTimerLinks';

/**
 * Keeps the live timer's links from the router, so that they never replace the current screen.
 * The LiveTimer service delivers them as actions.
 */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!isLiveTimerLink(path)) {
    return path;
  }
  return initial ? '/' : null;
}
