import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openNewEntryEditor } from '../entry-list/editorRoutes';
import { isFlagged } from '../entries/flagReasons';
import { TagComparisonCard } from '../tag-comparison/TagComparisonCard';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { CardColumn, CardColumns, DeferredCardColumn } from './CardColumns';
import { ColorCard } from './ColorCard';
import { DailyCountsCard } from './DailyCountsCard';
import { DistributionCard } from './DistributionCard';
import { FlagsCard } from './FlagsCard';
import { HeatmapCard } from './HeatmapCard';
import { MIN_ENTRY_COUNT, type Period } from './period';
import { ShapeCard } from './ShapeCard';
import { SymptomsCard } from './SymptomsCard';
import type { TabName } from './TabList';
import { TimeOfDayCard } from './TimeOfDayCard';
import { TotalsCard } from './TotalsCard';

interface TabContentProps {
  tabName: TabName;
  period: Period;
}

function AddEntryPrompt(texts: { title: string; message: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState illustration="insights" {...texts}>
      <Button icon={Plus} label={t('entry.add')} onPress={openNewEntryEditor} />
    </EmptyState>
  );
}

function FactsButton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      variant="secondary"
      icon={BookOpen}
      label={t('insights.openFacts')}
      onPress={() => router.navigate('/facts')}
    />
  );
}

function TabCards({ tabName, period }: TabContentProps): ReactNode {
  switch (tabName) {
    case 'overview':
      return (
        <CardColumns>
          <CardColumn>
            <TotalsCard period={period} />
            <DailyCountsCard period={period} />
          </CardColumn>
          <DeferredCardColumn>
            <HeatmapCard sortedLog={period.sortedLog} />
          </DeferredCardColumn>
        </CardColumns>
      );
    case 'habits':
      return (
        <CardColumns>
          <CardColumn>
            <TimeOfDayCard period={period} />
            <DistributionCard measure="duration" period={period} />
          </CardColumn>
          <DeferredCardColumn>
            <DistributionCard measure="interval" period={period} />
            <TagComparisonCard />
          </DeferredCardColumn>
        </CardColumns>
      );
    case 'status':
      return (
        <CardColumns>
          <CardColumn>
            <FlagsCard period={period} />
            <ShapeCard period={period} />
          </CardColumn>
          <DeferredCardColumn>
            <ColorCard period={period} />
            <SymptomsCard period={period} />
            <FactsButton />
          </DeferredCardColumn>
        </CardColumns>
      );
  }
}

/**
 * A tab's cards or its empty state. Below MIN_ENTRY_COUNT, flagged entries of any date are listed.
 * It is memoized because the screen renders again whenever it gains or loses focus.
 */
export const TabContent = memo(function TabContent({
  tabName,
  period,
}: TabContentProps): ReactNode {
  const { t } = useTranslation();
  const missingCount = MIN_ENTRY_COUNT - period.sortedLog.length;
  if (missingCount > 0) {
    return (
      <>
        {tabName === 'status' && period.sortedLog.some(isFlagged) && (
          <FlagsCard period={{ ...period, entries: period.sortedLog }} />
        )}
        <AddEntryPrompt
          title={t('insights.notEnoughData.title')}
          message={t('insights.notEnoughData.message', { count: missingCount })}
        />
      </>
    );
  }
  if (period.entries.length === 0) {
    return (
      <>
        <AddEntryPrompt
          title={t('insights.emptyPeriod.title')}
          message={t('insights.emptyPeriod.message')}
        />
        {tabName === 'overview' && <HeatmapCard sortedLog={period.sortedLog} />}
        {tabName === 'habits' && <TagComparisonCard />}
      </>
    );
  }
  return <TabCards tabName={tabName} period={period} />;
});
