import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getDayRange, getDayStart, type TimeRange } from '../entries/days';
import { useServices } from '../services/useServices';
import { Card } from '../ui/Card';
import { FieldRow } from '../ui/FieldRow';
import { RadioChips } from '../ui/RadioChips';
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
      <RadioChips
        label={t('insights.period')}
        options={RANGE_PRESETS.map((value) => ({
          value,
          label: t(`cleanup.range.presets.${value}`),
        }))}
        selectedValue={selectedPreset}
        onSelect={onSelectPreset}
      />
      {fields.map((field) => (
        <FieldRow key={field.label} label={field.label}>
          <DateTimeField mode="date" {...field} />
        </FieldRow>
      ))}
    </Card>
  );
}
