import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { validateEntryDraft, type DraftErrors } from '../entries/validateEntryDraft';
import { buildDraft, useDraftStore, type DraftState } from './draftStore';

export function validateDraftState(state: DraftState): DraftErrors {
  return validateEntryDraft(buildDraft(state), Date.now());
}

/** Returns the message for the current validation error of `field`. */
export function useFieldError(field: keyof DraftErrors): string | undefined {
  const { t } = useTranslation();
  const errorCode = useStore(useDraftStore(), (state) => validateDraftState(state)[field]);
  return errorCode && t(`editor.errors.${errorCode}`);
}
