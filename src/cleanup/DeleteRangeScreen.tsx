import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../clock/useClock';
import { getDayRange } from '../entries/days';
import { EntryList } from '../entry-list/EntryList';
import { useFormatters } from '../i18n/useFormatters';
import { useEntriesInRange } from '../storage/useEntries';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { SPACING } from '../ui/tokens';
import { DateRangeCard } from './DateRangeCard';
import { useBulkDeletion } from './useBulkDeletion';

export function DeleteRangeScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const { deleteEntries, isDeleting } = useBulkDeletion();
  const [range, setRange] = useState(getDayRange(useToday()));
  const entries = useEntriesInRange(range);
  const count = entries.length;

  function deleteRange(): void {
    const dates = { from: formatDate(range.start), to: formatDate(range.end - 1) };
    deleteEntries(entries, t('cleanup.range.confirmation', dates));
  }

  return (
    <Screen
      title={t('cleanup.range.title')}
      footer={
        <Button
          variant="danger"
          icon={Trash}
          label={t('cleanup.range.delete', { count })}
          isDisabled={count === 0}
          isBusy={isDeleting}
          onPress={deleteRange}
        />
      }
    >
      <EntryList
        entries={entries}
        hasDateHeadings
        ListHeaderComponent={
          <View>
            <DateRangeCard range={range} onChange={setRange} />
            <View accessible aria-live="polite" style={styles.count}>
              <Text variant="hero" numberOfLines={1} adjustsFontSizeToFit>
                {formatNumber(count)}
              </Text>
              <Text color="secondaryText" align="center">
                {t('cleanup.range.countUnit', { count })}
              </Text>
            </View>
          </View>
        }
        ListEmptyComponent={
          <Text variant="caption" color="secondaryText" align="center">
            {t('cleanup.range.emptyMessage')}
          </Text>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  count: { alignItems: 'center', paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
