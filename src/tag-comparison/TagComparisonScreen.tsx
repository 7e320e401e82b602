import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../ui/EmptyState';
import { useContentPadding } from '../ui/layout';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';
import { Text } from '../ui/Text';
import { SPACING } from '../ui/tokens';
import { MIN_DISPLAY_DAY_COUNT } from './compareTags';
import { TagCard } from './TagCard';
import { useTagComparisons } from './useTagComparisons';

export function TagComparisonScreen(): ReactNode {
  const { t } = useTranslation();
  const comparisons = useTagComparisons();
  const contentPadding = useContentPadding();

  if (comparisons.length === 0) {
    return (
      <Screen title={t('tagComparison.title')}>
        <ScrollContent>
          <EmptyState
            illustration="insights"
            title={t('tagComparison.empty.title')}
            message={t('tagComparison.empty.message', { dayCount: MIN_DISPLAY_DAY_COUNT })}
          />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen title={t('tagComparison.title')}>
      <FlashList
        data={comparisons}
        keyExtractor={({ tag }) => tag}
        renderItem={({ item }) => <TagCard comparison={item} />}
        contentContainerStyle={contentPadding}
        ListHeaderComponent={
          <View style={styles.header}>
            <Text color="secondaryText">{t('tagComparison.introduction')}</Text>
            <Notice message={t('tagComparison.caveat')} />
          </View>
        }
        ListFooterComponent={
          <Text variant="caption" color="secondaryText">
            {t('tagComparison.method')}
          </Text>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
});
