import { memo, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EntryList } from '../entry-list/EntryList';
import { useFormatters } from '../i18n/useFormatters';
import { useEntries } from '../storage/useEntries';
import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';
import { SPACING } from '../ui/tokens';
import { useAnnouncement } from '../ui/useAnnouncement';
import { buildSearchIndex, EMPTY_QUERY, isEmptyQuery, searchEntries } from './searchEntries';
import { SearchFilters, type Filters } from './SearchFilters';

/** The filter chips and the entries that match them and `text`. */
export const SearchResults = memo(function SearchResults({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const entries = useEntries();
  const [filters, setFilters] = useState<Filters>(EMPTY_QUERY);
  const query = useMemo(() => ({ ...filters, text }), [filters, text]);
  const index = useMemo(() => buildSearchIndex(entries), [entries]);
  const results = useMemo(
    () => (isEmptyQuery(query) ? [] : searchEntries(index, query)),
    [index, query],
  );
  const [latestResult] = results;
  const emptyKey = isEmptyQuery(query) ? 'prompt' : 'noMatch';
  const countText = t('entry.count', { count: results.length });
  useAnnouncement(isEmptyQuery(query) ? undefined : countText);

  return (
    <EntryList
      hasDateHeadings
      entries={results}
      ListHeaderComponent={
        <View>
          <SearchFilters filters={filters} onChange={setFilters} />
          {latestResult && (
            <View accessible style={styles.summary}>
              <Text variant="figure">{countText}</Text>
              <Text color="secondaryText">
                {t('search.latest', { date: formatDate(latestResult.startAt) })}
              </Text>
            </View>
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          illustration="search"
          title={t(`search.${emptyKey}.title`)}
          message={t(`search.${emptyKey}.message`)}
        />
      }
    />
  );
});

const styles = StyleSheet.create({
  summary: { paddingTop: SPACING.card, paddingBottom: SPACING.sm },
});
