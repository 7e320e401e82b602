import { useTranslation } from 'react-i18next';
import { useStores } from '../storage/useStores';
import { useAsyncAction } from '../ui/useAsyncAction';
import { useShowSessionDialog } from './useShowSessionDialog';

/** Returns a function that asks for confirmation and then clears the session. */
export function useConfirmedDiscard(): (sessionId: string) => Promise<void> {
  const { t } = useTranslation();
  const { sessionStore } = useStores();
  const showDialog = useShowSessionDialog();

  return useAsyncAction(async (sessionId: string) => {
    const actionId = await showDialog({
      title: t('timer.discard.title'),
      message: t('timer.discard.message'),
      actions: [{ id: 'discard', label: t('common.discard'), variant: 'danger' }],
      cancelLabel: t('timer.discard.keep'),
    });
    if (actionId === 'discard') {
      await sessionStore.clearSession(sessionId);
    }
  });
}
