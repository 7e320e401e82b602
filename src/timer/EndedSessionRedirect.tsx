import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useActiveSession, useStores } from '../storage/useStores';
import { logError } from '../utils/logError';

/** Opens the Editor when a session ends, and at launch when an ended session was never saved. */
export function EndedSessionRedirect(): null {
  const { entryStore, sessionStore } = useStores();
  const pathname = usePathname();
  const session = useActiveSession();
  const endedSessionId = session !== null && session.endAt !== null ? session.id : null;

  const openEditor = useEffectEvent((id: string) => {
    const editorPath = `/entry/${id}`;
    if (entryStore.findEntry(id) !== undefined) {
      // The app stopped between writing the entry and clearing the session.
      sessionStore
        .clearSession(id)
        .catch((error) => logError('Clearing a saved session failed', error));
    } else if (pathname === '/timer') {
      router.replace(editorPath);
    } else if (pathname !== editorPath) {
      router.push(editorPath);
    }
  });

  useEffect(() => {
    if (endedSessionId !== null) {
      openEditor(endedSessionId);
    }
  }, [endedSessionId]);

  return null;
}
