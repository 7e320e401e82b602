import type { ActiveSession } from '../entries/activeSession';
import { MAX_DURATION_MS } from '../entries/validateEntryDraft';
import { MINUTE_MS } from '../utils/timeUnits';

const MAX_END_AGE_MS = MINUTE_MS;

/**
 * Returns whether the change from `previousSession` to `session` is a Done at the visit's location.
 * After an old endAt or a timer that exceeded MAX_DURATION_MS, the device may be anywhere.
 */
export function hasJustEnded(
  session: ActiveSession,
  previousSession: ActiveSession | null,
  now: number,
): boolean {
  const wasRunning = previousSession?.id === session.id && previousSession.endAt === null;
  return (
    wasRunning &&
    session.endAt !== null &&
    session.endAt - session.startAt <= MAX_DURATION_MS &&
    now - session.endAt <= MAX_END_AGE_MS
  );
}
