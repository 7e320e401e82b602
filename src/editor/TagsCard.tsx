import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { addTag, hasTag, listRecentTags, removeTag } from '../entries/tags';
import { useStores } from '../storage/useStores';
import { Card } from '../ui/Card';
import { Chip, ChipGroup } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { TextField } from '../ui/TextField';
import { useDraftStore, useDraftValue, useUpdateDraft } from './draftStore';
import { useFieldError } from './useFieldError';

const RECENT_TAG_COUNT = 10;

function TagChips(): ReactNode {
  const { entryStore } = useStores();
  const tags = useDraftValue('tags');
  const updateDraft = useUpdateDraft();
  const [recentTags] = useState(() =>
    listRecentTags(entryStore.getState().entries, RECENT_TAG_COUNT),
  );
  const visibleTags = [...recentTags, ...tags.filter((tag) => !hasTag(recentTags, tag))];
  if (visibleTags.length === 0) {
    return null;
  }
  return (
    <ChipGroup>
      {visibleTags.map((tag) => {
        const isSelected = hasTag(tags, tag);
        return (
          <Chip
            key={tag}
            role="checkbox"
            label={tag}
            isSelected={isSelected}
            onPress={() =>
              updateDraft({ tags: isSelected ? removeTag(tags, tag) : addTag(tags, tag) })
            }
          />
        );
      })}
    </ChipGroup>
  );
}

function TagInput(): ReactNode {
  const { t } = useTranslation();
  const draftStore = useDraftStore();
  const pendingTag = useStore(draftStore, (state) => state.pendingTag);
  const tags = useDraftValue('tags');
  const errorMessage = useFieldError('tags');
  const updateDraft = useUpdateDraft();
  const canAddTag = pendingTag.trim() !== '' && errorMessage === undefined;

  function addPendingTag(): void {
    if (canAddTag) {
      updateDraft({ tags: addTag(tags, pendingTag) });
      draftStore.setState({ pendingTag: '' });
    }
  }

  return (
    <TextField
      isLabelHidden
      label={t('editor.newTag')}
      placeholder={t('editor.tagPlaceholder')}
      value={pendingTag}
      errorMessage={errorMessage}
      autoCapitalize="none"
      returnKeyType="done"
      onChangeText={(text) => draftStore.setState({ pendingTag: text })}
      onSubmitEditing={addPendingTag}
      trailing={
        <IconButton
          icon={Plus}
          label={t('editor.addTag')}
          isDisabled={!canAddTag}
          onPress={addPendingTag}
        />
      }
    />
  );
}

export function TagsCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card label={t('entry.fields.tags')}>
      <TagChips />
      <TagInput />
    </Card>
  );
}
