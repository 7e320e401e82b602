import { useNavigation } from 'expo-router';
import { StackActions, usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShowDialog } from '../ui/DialogProvider';
import { useAsyncAction } from '../ui/useAsyncAction';
import { hasUnsavedChanges, useDraftStore } from './draftStore';

interface LeaveGuardProps {
  hasUnsavedSession: boolean;
  /** Closes the Editor without a question. */
  isFinished: boolean;
  onSave: () => Promise<void>;
  onDiscard: () => Promise<void>;
}

/** Asks before any navigation removes an Editor that holds unsaved input. */
export function LeaveGuard({
  hasUnsavedSession,
  isFinished,
  onSave,
  onDiscard,
}: LeaveGuardProps): null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showDialog = useShowDialog();
  const hasChanges = useStore(useDraftStore(), hasUnsavedChanges);

  const confirmLeaving = useAsyncAction(async () => {
    const actionId = await showDialog({
      title: t('editor.leave.title'),
      message: t(hasUnsavedSession ? 'editor.leave.sessionMessage' : 'editor.leave.changesMessage'),
      actions: [
        { id: 'save', label: t('common.save') },
        { id: 'discard', label: t('common.discard'), variant: 'danger' },
      ],
      cancelLabel: t('editor.leave.keepEditing'),
    });
    if (actionId === 'save') {
      await onSave();
    } else if (actionId === 'discard') {
      await onDiscard();
    }
  });

  usePreventRemove(!isFinished && (hasUnsavedSession || hasChanges), confirmLeaving);

  useEffect(() => {
    if (isFinished) {
      // Without `target`, the action pops the top screen, which a shortcut may have pushed meanwhile.
      navigation.dispatch({ ...StackActions.pop(), target: navigation.getState()?.key });
    }
  }, [isFinished, navigation]);

  return null;
}
