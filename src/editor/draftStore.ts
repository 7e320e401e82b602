import { createContext } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { EntryDraft } from '../entries/entry';
import { addTag } from '../entries/tags';
import { useRequiredContext } from '../utils/useRequiredContext';

export interface DraftState {
  /** The stored entry, which sync or a location fix can change meanwhile, or the new draft. */
  baseDraft: EntryDraft;
  /** The fields that the user has set. */
  changes: Partial<EntryDraft>;
  /** The text in the tag input. Saving adds it as a tag. */
  pendingTag: string;
}

export type DraftStore = StoreApi<DraftState>;

export const DraftStoreContext = createContext<DraftStore | null>(null);

export function createDraftStore(baseDraft: EntryDraft): DraftStore {
  return createStore<DraftState>(() => ({ baseDraft, changes: {}, pendingTag: '' }));
}

/** Returns the draft as it would be saved. */
export function buildDraft({ baseDraft, changes, pendingTag }: DraftState): EntryDraft {
  const draft = { ...baseDraft, ...changes };
  return { ...draft, tags: addTag(draft.tags, pendingTag) };
}

export function hasUnsavedChanges(state: DraftState): boolean {
  const { tags, ...fields } = buildDraft(state);
  const { tags: baseTags, ...baseFields } = state.baseDraft;
  return !shallow(fields, baseFields) || !shallow(tags, baseTags);
}

export function useDraftStore(): DraftStore {
  return useRequiredContext(DraftStoreContext, 'DraftStoreContext');
}

/** Subscribes to one field, so that a change renders only that field's component. */
export function useDraftValue<Field extends keyof EntryDraft>(field: Field): EntryDraft[Field] {
  return useStore(
    useDraftStore(),
    ({ baseDraft, changes }) => ({ ...baseDraft, ...changes })[field],
  );
}

export function useUpdateDraft(): (changes: Partial<EntryDraft>) => void {
  const draftStore = useDraftStore();
  return (changes) =>
    draftStore.setState((state) => ({ changes: { ...state.changes, ...changes } }));
}
