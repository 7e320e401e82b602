import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { ActiveSession } from '../entries/activeSession';
import { MAX_DURATION_MS } from '../entries/validateEntryDraft';
import type { SessionState } from '../storage/sessionStore';
import { useStores } from '../storage/useStores';
import { SECOND_MS } from '../utils/timeUnits';

export type RunningSession = Pick<ActiveSession, 'id' | 'startAt'>;

export function selectRunningSession({ session }: SessionState): RunningSession | null {
  return session?.endAt === null ? { id: session.id, startAt: session.startAt } : null;
}

/** Returns the session whose endAt is null. Its identity is stable while it runs. */
export function useRunningSession(): RunningSession | null {
  return useStore(useStores().sessionStore, useShallow(selectRunningSession));
}

/** Returns the first whole second at which the session is longer than MAX_DURATION_MS. */
export function getOverdueAt({ startAt }: RunningSession): number {
  return startAt + MAX_DURATION_MS + SECOND_MS;
}
