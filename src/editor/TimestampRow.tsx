import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../services/useServices';
import { ChipGroup } from '../ui/Chip';
import { FieldError } from '../ui/FieldError';
import { FieldRow } from '../ui/FieldRow';
import { useFieldError } from './useFieldError';

interface TimestampRowProps {
  boundary: 'start' | 'end';
  timestamp: number;
  onPickDate: (pickedAt: number) => void;
  onPickTime: (pickedAt: number) => void;
}

export function TimestampRow({
  boundary,
  timestamp,
  onPickDate,
  onPickTime,
}: TimestampRowProps): ReactNode {
  const { t } = useTranslation();
  const { DateTimeField } = useServices();
  const errorMessage = useFieldError(`${boundary}At`);
  return (
    <View style={styles.container}>
      <FieldRow label={t(`entry.fields.${boundary}At`)}>
        <ChipGroup>
          <DateTimeField
            mode="date"
            label={t(`editor.${boundary}Date`)}
            value={timestamp}
            onChange={onPickDate}
          />
          <DateTimeField
            mode="time"
            label={t(`editor.${boundary}Time`)}
            value={timestamp}
            onChange={onPickTime}
          />
        </ChipGroup>
      </FieldRow>
      <FieldError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
});
