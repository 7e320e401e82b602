import { useTranslation } from 'react-i18next';
import type { EntryDraft } from '../entries/entry';
import { useStores } from '../storage/useStores';
import { usePresentUndoToast } from '../ui/usePresentUndoToast';

/** Returns a function that writes a valid draft, clears its session and offers Undo. */
export function useSaveDraft(): (draft: EntryDraft) => Promise<void> {
  const { t } = useTranslation();
  const { entryStore, sessionStore } = useStores();
  const presentUndoToast = usePresentUndoToast();

  return async (draft) => {
    const previousEntry = entryStore.findEntry(draft.id);
    await entryStore.saveEntry(draft);
    await sessionStore.clearSession(draft.id);
    presentUndoToast({ message: t('editor.saved') }, () =>
      previousEntry ? entryStore.saveEntry(previousEntry) : entryStore.deleteEntries([draft.id]),
    );
  };
}
