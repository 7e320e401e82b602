import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { shiftMonthStart } from '../entries/days';
import { MIN_START_AT } from '../entries/validateEntryDraft';
import { useFirstWeekday } from '../i18n/useFirstWeekday';
import { useFormatters } from '../i18n/useFormatters';
import { useEntries } from '../storage/useEntries';
import { Card } from '../ui/Card';
import { buildMonthGrid } from './buildMonthGrid';
import { DayGrid } from './DayGrid';
import { MonthPicker } from './MonthPicker';
import { StepperHeader } from './StepperHeader';

/** Below this width, the card extends into the margins to keep each day 44 points wide. */
const FULL_MARGIN_MIN_WIDTH = 360;

interface MonthCardProps {
  today: number;
  selectedDay: number;
  onSelectDay: (dayStart: number) => void;
  onSelectMonth: (monthStart: number) => void;
}

/** The grid of the month that contains `selectedDay`, or the month picker in its place. */
export function MonthCard({
  today,
  selectedDay,
  onSelectDay,
  onSelectMonth,
}: MonthCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatMonthYear } = useFormatters();
  const entries = useEntries();
  const firstWeekday = useFirstWeekday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const cardStyle = [
    styles.card,
    useWindowDimensions().width < FULL_MARGIN_MIN_WIDTH && styles.narrowCard,
  ];
  const monthStart = shiftMonthStart(selectedDay, 0);
  const previousMonth = shiftMonthStart(selectedDay, -1);
  const nextMonth = shiftMonthStart(selectedDay, 1);
  const grid = useMemo(
    () => buildMonthGrid(entries, monthStart, firstWeekday),
    [entries, monthStart, firstWeekday],
  );

  function handlePickMonth(pickedMonth: number): void {
    setIsPickerOpen(false);
    onSelectMonth(pickedMonth);
  }

  if (isPickerOpen) {
    return (
      <Card style={cardStyle}>
        <MonthPicker
          selectedMonth={monthStart}
          today={today}
          onSelectMonth={handlePickMonth}
          onClose={() => setIsPickerOpen(false)}
        />
      </Card>
    );
  }

  const summary =
    grid.entryCount === 0
      ? t('calendar.emptyMonth')
      : t('calendar.monthSummary', {
          entries: t('entry.count', { count: grid.entryCount }),
          count: grid.loggedDayCount,
        });
  return (
    <Card style={cardStyle}>
      <StepperHeader
        title={formatMonthYear(monthStart)}
        subtitle={summary}
        titleAction={{
          label: t('calendar.chooseMonth'),
          icon: ChevronDown,
          onPress: () => setIsPickerOpen(true),
        }}
        previous={{
          label: t('calendar.previousMonth'),
          isDisabled: previousMonth < MIN_START_AT,
          onPress: () => onSelectMonth(previousMonth),
        }}
        next={{
          label: t('calendar.nextMonth'),
          isDisabled: nextMonth > today,
          onPress: () => onSelectMonth(nextMonth),
        }}
      />
      <DayGrid
        weeks={grid.weeks}
        today={today}
        selectedDay={selectedDay}
        onSelectDay={onSelectDay}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 6, paddingVertical: 14 },
  narrowCard: { marginHorizontal: -14, paddingHorizontal: 0 },
});
