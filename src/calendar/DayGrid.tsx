import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../i18n/useFormatters';
import { Text } from '../ui/Text';
import { SPACING } from '../ui/tokens';
import type { MonthGrid } from './buildMonthGrid';
import { DayCell, MAX_CELL_FONT_SCALE } from './DayCell';

interface DayGridProps {
  weeks: MonthGrid['weeks'];
  today: number;
  selectedDay: number;
  onSelectDay: (dayStart: number) => void;
}

export function DayGrid({ weeks, today, selectedDay, onSelectDay }: DayGridProps): ReactNode {
  const { formatWeekday } = useFormatters();
  const [, completeWeek = []] = weeks;
  return (
    <View>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {completeWeek.map((day, columnIndex) => (
          <Text
            key={columnIndex}
            variant="micro"
            color="secondaryText"
            align="center"
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
            style={styles.column}
          >
            {day && formatWeekday(day.dayStart)}
          </Text>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((day, columnIndex) => (
            <View key={columnIndex} style={styles.column}>
              {day && (
                <DayCell
                  day={day}
                  today={today}
                  isSelected={day.dayStart === selectedDay}
                  onSelect={onSelectDay}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  weekdays: { marginBottom: SPACING.xs },
  column: { flex: 1 },
});
