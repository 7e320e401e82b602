import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getDayRange, getDayStart, type TimeRange } from '../entries/days';
import { useServices } from '../services/useServices';
import { Card } from '../ui/Card';
import { Chip, ChipGroup } from '../ui/Chip';
import { Text } from '../ui/Text';
import { SPACING } from '../ui/tokens';
import { RANGE_PRESETS, type RangePreset } from './rangePresets';

interface DateRangeCardProps {
  range: TimeRange;
  /** Null once a date has been picked. */
  selectedPreset: RangePreset | null;
  onChange: (range: TimeRange) => void;
  onSelectPreset: (preset: RangePreset) => void;
}

/** Selects whole local days. A boundary that passes the other one moves it along. */
export function DateRangeCard({
  range,
  selectedPreset,
  onChange,
  onSelectPreset,
}: DateRangeCardProps): ReactNode {
  const { t } = useTranslation();
  const { DateTimeField } = useServices();

  function setFirstDay(timestamp: number): void {
    const { start, end } = getDayRange(timestamp);
    onChange({ start, end: Math.max(end, range.end) });
  }

  function setLastDay(timestamp: number): void {
    const { start, end } = getDayRange(timestamp);
    onChange({ start: Math.min(start, range.start), end });
  }

  const fields = [
    { label: t('cleanup.range.from'), value: range.start, onChange: setFirstDay },
    { label: t('cleanup.range.to'), value: getDayStart(range.end - 1), onChange: setLastDay },
  ];
  return (
    <Card>
      <View role="radiogroup" aria-label={t('insights.period')}>
        <ChipGroup>
          {RANGE_PRESETS.map((preset) => (
            <Chip
              key={preset}
              role="radio"
              label={t(`cleanup.range.presets.${preset}`)}
              isSelected={preset === selectedPreset}
              onPress={() => onSelectPreset(preset)}
            />
          ))}
        </ChipGroup>
      </View>
      {fields.map((field) => (
        <View key={field.label} style={styles.row}>
          <Text variant="bodyStrong">{field.label}</Text>
          <DateTimeField mode="date" {...field} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
