import type { ActiveSession } from '../entries/activeSession';
import type { KeyValueStore } from '../services/KeyValueStore';
import type { EnqueueTask } from '../utils/createTaskQueue';
import { createPersistedStore, type LoadableStore } from './persistedStore';

export const SESSION_KEY = 'activeSession';

export interface SessionState {
  session: ActiveSession | null;
}

/** Each method that takes an `id` does nothing unless it is the id of the current session. */
export interface SessionStore extends LoadableStore<SessionState> {
  /** Starts a session unless one exists. */
  startSession(id: string, startAt: number): Promise<void>;
  /** Sets endAt unless it is already set. */
  endSession(id: string, endAt: number): Promise<void>;
  setLiveActivityId(id: string, liveActivityId: string | null): Promise<void>;
  clearSession(id: string): Promise<void>;
}

export function createSessionStore(
  keyValueStore: KeyValueStore,
  enqueueTask: EnqueueTask,
): SessionStore {
  const { updateState, ...store } = createPersistedStore<SessionState>(
    keyValueStore,
    enqueueTask,
    SESSION_KEY,
    { session: null },
  );

  function updateSession(
    id: string,
    computeSession: (session: ActiveSession) => ActiveSession | null,
  ): Promise<void> {
    return updateState((state) =>
      state.session?.id === id ? { session: computeSession(state.session) } : state,
    );
  }

  return {
    ...store,
    startSession: (id, startAt) =>
      updateState((state) =>
        state.session === null
          ? { session: { id, startAt, endAt: null, liveActivityId: null } }
          : state,
      ),
    endSession: (id, endAt) =>
      updateSession(id, (session) => ({ ...session, endAt: session.endAt ?? endAt })),
    setLiveActivityId: (id, liveActivityId) =>
      updateSession(id, (session) => ({ ...session, liveActivityId })),
    clearSession: (id) => updateSession(id, () => null),
  };
}
