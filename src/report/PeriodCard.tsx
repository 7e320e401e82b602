import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../services/useServices';
import { Card } from '../ui/Card';
import { Chip, ChipGroup } from '../ui/Chip';
import { Text } from '../ui/Text';
import { SPACING } from '../ui/tokens';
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
      <View role="radiogroup" aria-label={t('insights.period')}>
        <ChipGroup>
          {REPORT_PERIODS.map((period) => (
            <Chip
              key={period}
              role="radio"
              label={t(`report.periods.${period}`)}
              // A check mark would widen the chip and move the others between rows.
              leading={false}
              isSelected={period === selection.period}
              onPress={() => onChange(changePeriod(selection, period, today))}
            />
          ))}
        </ChipGroup>
      </View>
      {selection.period === 'custom' &&
        DAY_FIELDS.map((field) => (
          <View key={field} style={styles.dayRow}>
            <Text variant="bodyStrong">{t(`report.${field}`)}</Text>
            <DateTimeField
              mode="date"
              label={t(`report.${field}`)}
              value={selection[field]}
              onChange={(timestamp) => onChange({ ...selection, [field]: timestamp })}
            />
          </View>
        ))}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  dayRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
