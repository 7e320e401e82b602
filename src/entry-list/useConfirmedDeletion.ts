import { useTranslation } from 'react-i18next';
import type { Entry } from '../entries/entry';
import { useFormatters } from '../i18n/useFormatters';
import { useStores } from '../storage/useStores';
import { useShowDialog } from '../ui/DialogProvider';
import { usePresentUndoToast } from '../ui/usePresentUndoToast';
import { getShapeLabel } from './entryLabels';

/** Returns a function that confirms, deletes and offers Undo. It resolves to false on cancel. */
export function useConfirmedDeletion(): (entry: Entry) => Promise<boolean> {
  const { t } = useTranslation();
  const { entryStore } = useStores();
  const { formatDateTime } = useFormatters();
  const showDialog = useShowDialog();
  const presentUndoToast = usePresentUndoToast();

  return async (entry) => {
    const actionId = await showDialog({
      title: t('entry.deletion.title'),
      message: `${getShapeLabel(entry.shape, t)}\n${formatDateTime(entry.startAt)}`,
      actions: [{ id: 'delete', label: t('common.delete'), variant: 'danger' }],
    });
    if (actionId === null) {
      return false;
    }
    const deletedEntries = await entryStore.deleteEntries([entry.id]);
    presentUndoToast({ message: t('entry.deletion.done') }, () =>
      entryStore.restoreEntries(deletedEntries),
    );
    return true;
  };
}
