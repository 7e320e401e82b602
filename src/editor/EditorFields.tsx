import { memo, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { DraftErrors } from '../entries/validateEntryDraft';
import { ConflictCard } from '../sync/ConflictCard';
import { Card } from '../ui/Card';
import { ChipGroup } from '../ui/Chip';
import { DeferredContent } from '../ui/DeferredContent';
import { FormContent } from '../ui/ScrollContent';
import { BooleanTile, ChoiceCard, ShapeCard } from './DetailFields';
import { NoteCard } from './NoteCard';
import { PlaceCard } from './PlaceCard';
import { TagsCard } from './TagsCard';
import { TimesCard } from './TimesCard';

type ValidatedCard = 'times' | 'note' | 'tags';

export interface EditorFieldsHandle {
  scrollToError(errors: DraftErrors): void;
}

function findFirstInvalidCard(errors: DraftErrors): ValidatedCard {
  if (errors.startAt ?? errors.endAt) {
    return 'times';
  }
  return errors.note ? 'note' : 'tags';
}

export const EditorFields = memo(function EditorFields({
  entryId,
  onDeleted,
  ref,
}: {
  entryId: string;
  onDeleted: () => void;
  ref: Ref<EditorFieldsHandle>;
}): ReactNode {
  const { t } = useTranslation();
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const cardOffsets = useRef({ times: 0, note: 0, tags: 0 });

  useImperativeHandle(ref, () => ({
    scrollToError: (errors) =>
      scrollView.current?.scrollTo({ y: cardOffsets.current[findFirstInvalidCard(errors)] }),
  }));

  function recordOffset(card: ValidatedCard, event: LayoutChangeEvent): void {
    cardOffsets.current[card] = event.nativeEvent.layout.y;
  }

  return (
    <FormContent ref={scrollView}>
      <ConflictCard entryId={entryId} onDeleted={onDeleted} />
      <ShapeCard />
      <View onLayout={(event) => recordOffset('times', event)}>
        <TimesCard />
      </View>
      <ChoiceCard field="color" />
      <DeferredContent>
        <ChoiceCard field="amount" />
        <ChoiceCard field="feeling" />
        <ChoiceCard field="odor" />
        <ChoiceCard field="bloating" />
        <Card label={t('editor.noticed')}>
          <ChipGroup>
            <BooleanTile field="blood" />
            <BooleanTile field="stickyToilet" />
          </ChipGroup>
        </Card>
        <PlaceCard />
        <View onLayout={(event) => recordOffset('note', event)}>
          <NoteCard />
        </View>
        <ChoiceCard field="urgency" />
        <ChoiceCard field="pain" />
        <Card label={t('editor.alsoNoticed')}>
          <BooleanTile field="mucus" />
        </Card>
        <View onLayout={(event) => recordOffset('tags', event)}>
          <TagsCard />
        </View>
      </DeferredContent>
    </FormContent>
  );
});
