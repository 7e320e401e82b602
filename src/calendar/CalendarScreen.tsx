import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../clock/useClock';
import { getDayRange, shiftMonthStart } from '../entries/days';
import type { Entry } from '../entries/entry';
import { EntryList } from '../entry-list/EntryList';
import { useEntriesInRange } from '../storage/useEntries';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { useBottomClearance, useIsWideLayout } from '../ui/layout';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';
import { SPACING, TWO_PANE_WIDTH } from '../ui/tokens';
import { DayHeader } from './DayHeader';
import { MonthCard } from './MonthCard';

/** The height of the Day List that a press on a day scrolls into view. */
const REVEALED_LIST_HEIGHT = 96;

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const isWideLayout = useIsWideLayout();
  const bottomClearance = useBottomClearance();
  const dayList = useRef<FlashListRef<Entry>>(null);
  // Null selects today, also after midnight.
  const [pickedDay, setPickedDay] = useState<number | null>(null);
  const selectedDay = pickedDay ?? today;
  const dayEntries = useEntriesInRange(getDayRange(selectedDay));

  const handleSelectDay = useCallback(
    (dayStart: number) => {
      setPickedDay(dayStart);
      // The next frame has the new rows, without which the list may be too short to scroll.
      requestAnimationFrame(() => {
        const list = dayList.current;
        if (list !== null) {
          const visibleHeight = list.getWindowSize().height - bottomClearance;
          const offset = Math.max(
            0,
            list.getFirstItemOffset() + REVEALED_LIST_HEIGHT - visibleHeight,
          );
          list.scrollToOffset({ offset, animated: true });
        }
      });
    },
    [bottomClearance],
  );

  const monthCard = (
    <MonthCard
      today={today}
      selectedDay={selectedDay}
      onSelectDay={handleSelectDay}
      onSelectMonth={(monthStart) =>
        setPickedDay(monthStart === shiftMonthStart(today, 0) ? null : monthStart)
      }
    />
  );

  return (
    <Screen
      title={t('common.tabs.calendar')}
      maxWidth={TWO_PANE_WIDTH}
      headerActions={
        <>
          {selectedDay !== today && (
            <Chip label={t('common.today')} onPress={() => setPickedDay(null)} />
          )}
          <IconButton
            icon={Search}
            label={t('search.title')}
            onPress={() => router.navigate('/search')}
          />
        </>
      }
    >
      <View style={styles.panes}>
        {isWideLayout && (
          <View testID="month-pane" style={styles.monthPane}>
            <ScrollContent>{monthCard}</ScrollContent>
          </View>
        )}
        <View style={styles.listPane}>
          <EntryList
            ref={dayList}
            entries={dayEntries}
            ListHeaderComponent={
              <View style={styles.listHeader}>
                {!isWideLayout && monthCard}
                <DayHeader dayStart={selectedDay} entryCount={dayEntries.length} />
              </View>
            }
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  monthPane: { flex: 1, minWidth: 360, marginRight: -SPACING.screen },
  listPane: { flex: 1 },
  listHeader: { gap: SPACING.screen },
});
