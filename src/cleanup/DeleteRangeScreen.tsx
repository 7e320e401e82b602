import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../clock/useClock';
import { getDayRange, type TimeRange } from '../entries/days';
import { EntryList } from '../entry-list/EntryList';
import { useFormatters } from '../i18n/useFormatters';
import { useEntries, useEntriesInRange } from '../storage/useEntries';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { SPACING } from '../ui/tokens';
import { DateRangeCard } from './DateRangeCard';
import { HeroCount } from './HeroCount';
import { NothingToDeleteScreen } from './NothingToDeleteScreen';
import { getPresetRange, type RangePreset } from './rangePresets';
import { useBulkDeletion } from './useBulkDeletion';

export function DeleteRangeScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { deleteEntries, isDeleting } = useBulkDeletion();
  const today = useToday();
  const allEntries = useEntries();
  const [selectedPreset, setSelectedPreset] = useState<RangePreset | null>('today');
  const [range, setRange] = useState(() => getDayRange(today));
  const entries = useEntriesInRange(range);
  const count = entries.length;

  function selectPreset(preset: RangePreset): void {
    setSelectedPreset(preset);
    setRange(getPresetRange(preset, allEntries, today));
  }

  function selectRange(customRange: TimeRange): void {
    setSelectedPreset(null);
    setRange(customRange);
  }

  function deleteRange(): void {
    const [from, to] = [formatDate(range.start), formatDate(range.end - 1)];
    deleteEntries(
      entries,
      from === to
        ? t('cleanup.range.dayConfirmation', { date: from })
        : t('cleanup.range.confirmation', { from, to }),
    );
  }

  if (allEntries.length === 0) {
    return (
      <NothingToDeleteScreen
        screenTitle={t('cleanup.range.title')}
        illustration="calendar"
        title={t('cleanup.range.emptyLogTitle')}
        message={t('cleanup.range.emptyLogMessage')}
      />
    );
  }
  return (
    <Screen
      title={t('cleanup.range.title')}
      footer={
        <Button
          variant="danger"
          icon={Trash}
          label={count > 0 ? t('cleanup.range.delete', { count }) : t('common.delete')}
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
          <View style={styles.header}>
            <DateRangeCard
              range={range}
              selectedPreset={selectedPreset}
              onChange={selectRange}
              onSelectPreset={selectPreset}
            />
            <HeroCount count={count} caption={t('cleanup.range.countUnit', { count })} />
          </View>
        }
        ListEmptyComponent={
          <Text color="secondaryText" style={styles.hint}>
            {t('cleanup.range.emptyMessage')}
          </Text>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm },
  hint: { paddingHorizontal: SPACING.xs },
});
