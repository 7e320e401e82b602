import { useTranslation } from 'react-i18next';
import { useStores } from '../storage/useStores';
import { useShowDialog } from '../ui/DialogProvider';
import { useAsyncAction } from '../ui/useAsyncAction';

/** Returns a function that asks for confirmation and then clears the session. */
export function useConfirmedDiscard(): (sessionId: string) => Promise<void> {
  const { t } = useTranslation();
  const { sessionStore } = useStores();
  const showDialog = useShowDialog();

  return useAsyncAction(async (sessionId: string) => {
    const initialEndAt = sessionStore.getState().session?.endAt;
    const actionId = await showDialog({
      title: t('timer.discard.title'),
      message: t('timer.discard.message'),
      actions: [{ id: 'discard', label: t('common.discard'), variant: 'danger' }],
      cancelLabel: t('timer.discard.keep'),
    });
    // A Done from the lock screen can end the session while the dialog is open.
    if (actionId === 'discard' && sessionStore.getState().session?.endAt === initialEndAt) {
      await sessionStore.clearSession(sessionId);
    }
  });
}
