import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../clock/useClock';
import { useEntries } from '../storage/useEntries';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { useIsWideLayout } from '../ui/layout';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SPACING, TWO_PANE_WIDTH } from '../ui/tokens';
import { MIN_ENTRY_COUNT, PERIOD_NAMES, selectPeriod, type PeriodName } from './period';
import { TabContent } from './TabContent';
import { TabList, type TabName } from './TabList';

export function InsightsScreen(): ReactNode {
  const { t } = useTranslation();
  const isWideLayout = useIsWideLayout();
  const sortedLog = useEntries();
  const today = useToday();
  const [tabName, setTabName] = useState<TabName>('overview');
  const [periodName, setPeriodName] = useState<PeriodName>('month');
  const period = useMemo(
    () => selectPeriod(sortedLog, periodName, today),
    [sortedLog, periodName, today],
  );

  const periodControl = sortedLog.length >= MIN_ENTRY_COUNT && (
    <SegmentedControl
      label={t('insights.period')}
      options={PERIOD_NAMES.map((value) => ({ value, label: t(`insights.ranges.${value}`) }))}
      selectedValue={periodName}
      onSelect={setPeriodName}
    />
  );
  const reportAction = (
    <Chip
      label={t('report.open')}
      leading={<Icon icon={FileText} color="accentText" size={17} />}
      onPress={() => router.navigate('/report')}
    />
  );

  return (
    <Screen
      title={t('common.tabs.insights')}
      maxWidth={TWO_PANE_WIDTH}
      headerActions={reportAction}
    >
      <View style={styles.controls}>
        <View style={styles.control}>
          <TabList selectedName={tabName} onSelect={setTabName} />
        </View>
        {isWideLayout && <View style={styles.control}>{periodControl}</View>}
      </View>
      {/* The key resets the scroll position when the tab changes. */}
      <ScrollContent key={tabName}>
        <View style={styles.content}>
          {!isWideLayout && periodControl}
          <TabContent tabName={tabName} period={period} />
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.md,
    paddingHorizontal: SPACING.screen,
  },
  control: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.md - SPACING.xs },
});
