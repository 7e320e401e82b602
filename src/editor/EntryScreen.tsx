import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createSessionDraft } from '../entries/activeSession';
import type { EntryDraft } from '../entries/entry';
import type { Stores } from '../storage/openStores';
import { useStores } from '../storage/useStores';
import { Button } from '../ui/Button';
import { MessageScreen } from '../ui/MessageScreen';
import { navigateBack } from '../ui/navigateBack';
import { Editor } from './Editor';

function findDraft({ entryStore, sessionStore }: Stores, id: string): EntryDraft | undefined {
  const { session } = sessionStore.getState();
  const isEndedSession = session?.id === id && session.endAt !== null;
  return entryStore.findEntry(id) ?? (isEndedSession ? createSessionDraft(session) : undefined);
}

/** The Editor for the stored entry or the ended session that has `id`. */
export function EntryScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const stores = useStores();
  const [initialDraft] = useState(() => findDraft(stores, id));

  if (initialDraft === undefined) {
    return (
      <MessageScreen
        illustration="search"
        title={t('editor.notFound.title')}
        message={t('editor.notFound.message')}
      >
        <Button label={t('common.back')} onPress={navigateBack} />
      </MessageScreen>
    );
  }
  return <Editor initialDraft={initialDraft} />;
}
