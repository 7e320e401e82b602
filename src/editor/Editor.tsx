import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useDeferredValue, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { EntryDraft } from '../entries/entry';
import { getFirstErrorCode } from '../entries/validateEntryDraft';
import { useConfirmedDeletion } from '../entry-list/useConfirmedDeletion';
import { useActiveSession, useStores } from '../storage/useStores';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/FieldError';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { useAsyncAction } from '../ui/useAsyncAction';
import { logError } from '../utils/logError';
import { buildDraft, createDraftStore, DraftStoreContext, hasUnsavedChanges } from './draftStore';
import { EditorFields, type EditorFieldsHandle } from './EditorFields';
import { LeaveGuard } from './LeaveGuard';
import { validateDraftState } from './useFieldError';
import { useSaveDraft } from './useSaveDraft';

type EditorStatus = 'editing' | 'saveFailed' | 'finished';

export function Editor({ initialDraft }: { initialDraft: EntryDraft }): ReactNode {
  const { id } = initialDraft;
  const { t } = useTranslation();
  const { entryStore, sessionStore } = useStores();
  const storedEntry = useStore(entryStore, () => entryStore.findEntry(id));
  const hasUnsavedSession = useActiveSession()?.id === id;
  const saveDraft = useSaveDraft();
  const deleteEntry = useConfirmedDeletion();
  const fields = useRef<EditorFieldsHandle>(null);
  const [draftStore] = useState(() => createDraftStore(initialDraft));
  const [isNewEntry, setIsNewEntry] = useState(storedEntry === undefined);
  const [status, setStatus] = useState<EditorStatus>('editing');
  const closeEditor = useCallback(() => setStatus('finished'), []);
  // Deferred, because the Editor's own deletion clears `storedEntry` one render before `status` changes.
  const isDeletedExternally = useDeferredValue(
    !isNewEntry && storedEntry === undefined && status !== 'finished',
  );

  useEffect(() => {
    if (storedEntry !== undefined) {
      draftStore.setState({ baseDraft: storedEntry });
    }
  }, [draftStore, storedEntry]);

  // startTimer saves an ended session before it starts the next one.
  useEffect(
    () =>
      sessionStore.subscribe(({ session }) => {
        if (isNewEntry && session?.endAt === null && entryStore.findEntry(id) !== undefined) {
          setIsNewEntry(false);
          if (!hasUnsavedChanges(draftStore.getState())) {
            closeEditor();
          }
        }
      }),
    [closeEditor, draftStore, entryStore, id, isNewEntry, sessionStore],
  );

  const handleSave = useAsyncAction(async () => {
    if (status === 'finished') {
      return;
    }
    const errors = validateDraftState(draftStore.getState());
    if (getFirstErrorCode(errors) !== undefined) {
      fields.current?.scrollToError(errors);
      return;
    }
    try {
      await saveDraft(buildDraft(draftStore.getState()));
      closeEditor();
    } catch (error) {
      logError('Saving an entry failed', error);
      setStatus('saveFailed');
    }
  });

  const handleDelete = useAsyncAction(async () => {
    if (storedEntry !== undefined && (await deleteEntry(storedEntry))) {
      closeEditor();
    }
  });

  async function handleDiscard(): Promise<void> {
    await sessionStore.clearSession(id);
    closeEditor();
  }

  return (
    <DraftStoreContext value={draftStore}>
      <LeaveGuard
        hasUnsavedSession={hasUnsavedSession}
        isFinished={status === 'finished'}
        onSave={handleSave}
        onDiscard={handleDiscard}
      />
      <Screen
        title={t(isNewEntry ? 'editor.newTitle' : 'editor.editTitle')}
        headerActions={
          !isNewEntry &&
          !isDeletedExternally && (
            <IconButton
              icon={Trash}
              color="danger"
              label={t('editor.deleteEntry')}
              onPress={handleDelete}
            />
          )
        }
        footer={
          <>
            {isDeletedExternally && <Notice message={t('editor.deletedExternally')} />}
            <FieldError message={status === 'saveFailed' ? t('editor.saveFailed') : undefined} />
            <Button label={t('common.save')} onPress={handleSave} />
          </>
        }
      >
        <EditorFields ref={fields} entryId={id} onDeleted={closeEditor} />
      </Screen>
    </DraftStoreContext>
  );
}
