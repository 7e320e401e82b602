import { useTranslation } from 'react-i18next';
import { logError } from '../utils/logError';
import type { ToastOptions } from './Toast';
import { usePresentToast } from './ToastProvider';

type PresentUndoToast = (options: ToastOptions, undoChange: () => Promise<unknown>) => void;

/** Returns a function that shows a toast with Undo. After a failure, Undo is offered again. */
export function usePresentUndoToast(): PresentUndoToast {
  const { t } = useTranslation();
  const presentToast = usePresentToast();

  return function presentUndoToast({ message, actions = [] }, undoChange) {
    function onPress(): void {
      undoChange().catch((error) => {
        logError('Undoing a change failed', error);
        presentUndoToast({ message: t('common.actionFailed') }, undoChange);
      });
    }
    presentToast({ message, actions: [{ label: t('common.undo'), onPress }, ...actions] });
  };
}
