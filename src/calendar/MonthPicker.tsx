import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getMonthRange } from '../entries/days';
import { selectEntriesInRange } from '../entries/sortedEntries';
import { MIN_START_AT } from '../entries/validateEntryDraft';
import { useFormatters } from '../i18n/useFormatters';
import { useEntries } from '../storage/useEntries';
import { Text } from '../ui/Text';
import { createThemedStyles } from '../ui/theme';
import { RADII, SPACING } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { MONTHS_PER_YEAR } from '../utils/timeUnits';
import { StepperHeader } from './StepperHeader';

interface MonthPickerProps {
  selectedMonth: number;
  today: number;
  onSelectMonth: (monthStart: number) => void;
  onClose: () => void;
}

/** The twelve months of a year with their entry counts. */
export function MonthPicker({
  selectedMonth,
  today,
  onSelectMonth,
  onClose,
}: MonthPickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const entries = useEntries();
  const { formatMonth, formatMonthYear } = useFormatters();
  const [year, setYear] = useState(new Date(selectedMonth).getFullYear());
  const months = Array.from({ length: MONTHS_PER_YEAR }, (_, monthIndex) => {
    const range = getMonthRange(new Date(year, monthIndex).getTime());
    return { monthStart: range.start, count: selectEntriesInRange(entries, range).length };
  });

  return (
    <>
      <StepperHeader
        title={String(year)}
        subtitle={t('entry.count', {
          count: months.reduce((total, { count }) => total + count, 0),
        })}
        titleAction={{ label: t('common.close'), icon: ChevronUp, onPress: onClose }}
        previous={{
          label: t('calendar.previousYear'),
          isDisabled: year <= new Date(MIN_START_AT).getUTCFullYear(),
          onPress: () => setYear(year - 1),
        }}
        next={{
          label: t('calendar.nextYear'),
          isDisabled: year >= new Date(today).getFullYear(),
          onPress: () => setYear(year + 1),
        }}
      />
      <View style={styles.grid}>
        {months.map(({ monthStart, count }) => (
          <Touchable
            key={monthStart}
            role="button"
            aria-label={`${formatMonthYear(monthStart)}, ${t('entry.count', { count })}`}
            aria-selected={monthStart === selectedMonth}
            disabled={monthStart > today}
            onPress={() => onSelectMonth(monthStart)}
            style={[styles.month, monthStart === selectedMonth && styles.selectedMonth]}
          >
            <Text variant="cardTitle">{formatMonth(monthStart)}</Text>
            <Text variant="small" color="secondaryText" align="center">
              {t('entry.count', { count })}
            </Text>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingHorizontal: SPACING.sm },
  month: {
    width: '30%',
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: SPACING.md,
    borderRadius: RADII.block,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.track,
  },
  selectedMonth: { borderColor: colors.primary, backgroundColor: colors.accentSurface },
}));
