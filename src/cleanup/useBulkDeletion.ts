import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Entry } from '../entries/entry';
import { useSetting, useStores } from '../storage/useStores';
import { useShowDialog } from '../ui/DialogProvider';
import { useAsyncAction } from '../ui/useAsyncAction';
import { usePresentUndoToast } from '../ui/usePresentUndoToast';

interface BulkDeletion {
  /** Asks for confirmation with `description`, deletes `entries` and offers Undo. */
  deleteEntries: (entries: readonly Entry[], description: string) => Promise<void>;
  isDeleting: boolean;
}

export function useBulkDeletion(): BulkDeletion {
  const { t } = useTranslation();
  const { entryStore } = useStores();
  const isSyncOn = useSetting('syncOn');
  const showDialog = useShowDialog();
  const presentUndoToast = usePresentUndoToast();
  const [isDeleting, setIsDeleting] = useState(false);

  const deleteEntries = useAsyncAction(async (entries: readonly Entry[], description: string) => {
    const actionId = await showDialog({
      title: t('cleanup.deletion.title', { count: entries.length }),
      message: isSyncOn ? `${description}\n${t('cleanup.deletion.syncWarning')}` : description,
      actions: [{ id: 'delete', label: t('common.delete'), variant: 'danger' }],
    });
    if (actionId === null) {
      return;
    }
    setIsDeleting(true);
    try {
      const deletedEntries = await entryStore.deleteEntries(entries.map(({ id }) => id));
      const message = t('cleanup.deletion.done', { count: deletedEntries.length });
      presentUndoToast({ message }, () => entryStore.restoreEntries(deletedEntries));
    } finally {
      setIsDeleting(false);
    }
  });

  return { deleteEntries, isDeleting };
}
