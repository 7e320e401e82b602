import { FlashList } from '@shopify/flash-list';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useEntries } from '../storage/useEntries';
import { Button } from '../ui/Button';
import { useContentPadding } from '../ui/layout';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { SPACING } from '../ui/tokens';
import { DuplicateGroupCard } from './DuplicateGroupCard';
import { findDuplicateGroups } from './findDuplicateGroups';
import { HeroCount } from './HeroCount';
import { NothingToDeleteScreen } from './NothingToDeleteScreen';
import { useBulkDeletion } from './useBulkDeletion';

export function DuplicatesScreen(): ReactNode {
  const { t } = useTranslation();
  const entries = useEntries();
  const contentPadding = useContentPadding();
  const { deleteEntries, isDeleting } = useBulkDeletion();
  const groups = useMemo(() => findDuplicateGroups(entries).reverse(), [entries]);
  const [deselectedIds, setDeselectedIds] = useState<readonly string[]>([]);
  const selectedEntries = groups
    .filter(({ original }) => !deselectedIds.includes(original.id))
    .flatMap(({ duplicates }) => duplicates);
  const count = selectedEntries.length;
  const foundCount = groups.reduce((sum, { duplicates }) => sum + duplicates.length, 0);

  function toggleGroup(originalId: string): void {
    setDeselectedIds((ids) =>
      ids.includes(originalId) ? ids.filter((id) => id !== originalId) : [...ids, originalId],
    );
  }

  if (groups.length === 0) {
    return (
      <NothingToDeleteScreen
        screenTitle={t('cleanup.duplicates.title')}
        illustration="search"
        title={t('cleanup.duplicates.emptyTitle')}
        message={t('cleanup.duplicates.emptyMessage')}
      />
    );
  }
  return (
    <Screen
      title={t('cleanup.duplicates.title')}
      footer={
        <Button
          variant="danger"
          icon={Trash}
          label={count > 0 ? t('cleanup.duplicates.delete', { count }) : t('common.delete')}
          isDisabled={count === 0}
          isBusy={isDeleting}
          onPress={() => deleteEntries(selectedEntries, t('cleanup.duplicates.confirmation'))}
        />
      }
    >
      <FlashList
        data={groups}
        keyExtractor={({ original }) => original.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentPadding}
        ListHeaderComponent={
          <>
            <HeroCount
              count={foundCount}
              caption={t('cleanup.duplicates.countUnit', { count: foundCount })}
            />
            <Text color="secondaryText" style={styles.introduction}>
              {t('cleanup.duplicates.introduction')}
            </Text>
          </>
        }
        renderItem={({ item }) => (
          <DuplicateGroupCard
            group={item}
            isSelected={!deselectedIds.includes(item.original.id)}
            onPress={() => toggleGroup(item.original.id)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.md },
});
