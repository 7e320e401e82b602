import { MINUTE_MS } from '../utils/timeUnits';

const LOCK_TIMEOUT_MS = MINUTE_MS;

export interface LockState {
  /** The instant of the launch or of the latest timeout, or null while the app is unlocked. */
  lockedAt: number | null;
  /** The start of the timeout, or null while the app is in the foreground. */
  backgroundedAt: number | null;
}

export function enterBackground(state: LockState, now: number): LockState {
  return { ...state, backgroundedAt: state.backgroundedAt ?? now };
}

/** Locks after LOCK_TIMEOUT_MS in the background, and when the clock was set back. */
export function enterForeground(state: LockState, now: number): LockState {
  const elapsedMs = now - (state.backgroundedAt ?? now);
  const hasTimedOut = elapsedMs >= LOCK_TIMEOUT_MS || elapsedMs < 0;
  return { lockedAt: hasTimedOut ? now : state.lockedAt, backgroundedAt: null };
}

/** Android's passcode screen sends the app to the background, so unlocking restarts the timeout. */
export function releaseLock(state: LockState, now: number): LockState {
  return { lockedAt: null, backgroundedAt: state.backgroundedAt === null ? null : now };
}
