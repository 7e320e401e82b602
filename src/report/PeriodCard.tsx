import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services/useServices';
import { Card } from '../ui/Card';
import { FieldRow } from '../ui/FieldRow';
import { RadioChips } from '../ui/RadioChips';
import { changePeriod, REPORT_PERIODS, type PeriodSelection } from './reportRange';

const DAY_FIELDS = ['firstDay', 'lastDay'] as const;

interface PeriodCardProps {
  selection: PeriodSelection;
  today: number;
  onChange: (selection: PeriodSelection) => void;
  /** The selection's summary or error. */
  children: ReactNode;
}

export function PeriodCard({ selection, today, onChange, children }: PeriodCardProps): ReactNode {
  const { t } = useTranslation();
  const { DateTimeField } = useServices();
  return (
    <Card label={t('insights.period')}>
      <RadioChips
        label={t('insights.period')}
        options={REPORT_PERIODS.map((value) => ({ value, label: t(`report.periods.${value}`) }))}
        selectedValue={selection.period}
        onSelect={(period) => onChange(changePeriod(selection, period, today))}
      />
      {selection.period === 'custom' &&
        DAY_FIELDS.map((field) => (
          <FieldRow key={field} label={t(`report.${field}`)}>
            <DateTimeField
              mode="date"
              label={t(`report.${field}`)}
              value={selection[field]}
              onChange={(timestamp) => onChange({ ...selection, [field]: timestamp })}
            />
          </FieldRow>
        ))}
      {children}
    </Card>
  );
}
