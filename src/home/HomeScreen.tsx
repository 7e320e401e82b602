import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StorageNotice } from '../backup/StorageNotice';
import { useToday } from '../clock/useClock';
import { getDayRange } from '../entries/days';
import { EntryList } from '../entry-list/EntryList';
import { useEntries, useEntriesInRange } from '../storage/useEntries';
import { Screen } from '../ui/Screen';
import { useThemeColors } from '../ui/theme';
import { SPACING } from '../ui/tokens';
import { StartControls } from './StartControls';
import { TodayCount } from './TodayCount';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const todayEntries = useEntriesInRange(getDayRange(useToday()));
  const lastEntryAt = useEntries().at(-1)?.startAt;
  return (
    <Screen title={t('common.appName')}>
      <EntryList
        entries={todayEntries}
        ListHeaderComponent={
          <View style={styles.header}>
            <TodayCount
              count={todayEntries.length}
              lastEntryAt={lastEntryAt}
              textColor={colors.text}
            />
            <StartControls />
            <StorageNotice />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.screen, paddingBottom: SPACING.screen },
});
