import { useStores } from '../storage/useStores';
import { useShowDialog, type ShowDialog } from '../ui/DialogProvider';

/** Like useShowDialog, but cancels the dialog when the running session ends or is cleared. */
export function useShowSessionDialog(): ShowDialog {
  const { sessionStore } = useStores();
  const showDialog = useShowDialog();

  return (options) => {
    const controller = new AbortController();
    const unsubscribe = sessionStore.subscribe(({ session }) => {
      if (session?.endAt !== null) {
        controller.abort();
      }
    });
    return showDialog(options, controller.signal).finally(unsubscribe);
  };
}
