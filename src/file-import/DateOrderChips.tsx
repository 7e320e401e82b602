import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../i18n/useFormatters';
import { Chip, ChipGroup } from '../ui/Chip';
import type { CsvOptionsProps } from './ColumnChips';

const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;

/** Offers both readings of the file's first ambiguous date. */
export function DateOrderChips({ analysis, options, onChangeOptions }: CsvOptionsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { ambiguousDate } = analysis;
  if (ambiguousDate === null) {
    return null;
  }
  return (
    <ChipGroup>
      {DATE_ORDERS.map((dateOrder) => (
        <Chip
          key={dateOrder}
          role="radio"
          label={t('entry.detail', {
            field: t(`importExport.columns.${dateOrder}`),
            value: formatDate(ambiguousDate[dateOrder]),
          })}
          isSelected={dateOrder === options.dateOrder}
          onPress={() => onChangeOptions({ ...options, dateOrder })}
        />
      ))}
    </ChipGroup>
  );
}
