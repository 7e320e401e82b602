import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { router } from 'expo-router';
import { createSessionDraft } from '../entries/activeSession';
import type { Stores } from '../storage/openStores';
import { logError } from '../utils/logError';

export function playHapticFeedback(): void {
  impactAsync(ImpactFeedbackStyle.Medium).catch((error) =>
    logError('Haptic feedback failed', error),
  );
}

/** Starts a session, unless one runs, and opens the Timer. An ended session is saved first. */
export async function startTimer(
  { entryStore, sessionStore }: Stores,
  startAt: number,
): Promise<void> {
  playHapticFeedback();
  const { session } = sessionStore.getState();
  if (session !== null && session.endAt !== null) {
    if (entryStore.findEntry(session.id) === undefined) {
      await entryStore.saveEntry(createSessionDraft(session));
    }
    await sessionStore.clearSession(session.id);
  }
  await sessionStore.startSession(randomUUID(), startAt);
  router.navigate('/timer');
}

/** Ends the session. EndedSessionRedirect then opens the Editor. */
export async function finishTimer(
  { sessionStore }: Stores,
  sessionId: string,
  endAt: number,
): Promise<void> {
  playHapticFeedback();
  await sessionStore.endSession(sessionId, endAt);
}
