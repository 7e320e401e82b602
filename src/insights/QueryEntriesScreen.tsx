import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EntryList } from '../entry-list/EntryList';
import { formatDateRange } from '../statistics/figureLabels';
import { useTextContext } from '../statistics/useTextContext';
import { useEntriesInRange } from '../storage/useEntries';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { SPACING } from '../ui/tokens';
import { formatQueryTitle, selectQueryEntries, type EntryQuery } from './entryQuery';

/** Lists every entry behind a bar, cell or row, newest first. */
export function QueryEntriesScreen({ query }: { query: EntryQuery }): ReactNode {
  const context = useTextContext();
  const { t } = context;
  const { grouping, groupIndex } = query;
  const rangeEntries = useEntriesInRange(query);
  const entries = useMemo(
    () => [...selectQueryEntries(rangeEntries, { grouping, groupIndex })].reverse(),
    [rangeEntries, grouping, groupIndex],
  );
  return (
    <Screen title={formatQueryTitle(query, context)}>
      <EntryList
        entries={entries}
        hasDateHeadings
        ListHeaderComponent={
          <Text variant="caption" color="secondaryText" style={styles.summary}>
            {t('insights.periodEntries', {
              period: formatDateRange(query, context),
              count: entries.length,
            })}
          </Text>
        }
        ListEmptyComponent={
          <EmptyState
            illustration="insights"
            title={t('insights.emptyList.title')}
            message={t('insights.emptyList.message')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { paddingBottom: SPACING.sm },
});
