import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../i18n/useFormatters';
import type { CsvOptionsProps } from './ColumnOptions';
import { OptionList } from './OptionList';

const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;

/** Offers both readings of the file's first ambiguous date. */
export function DateOrderOptions({
  analysis,
  options,
  onChangeOptions,
}: CsvOptionsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { ambiguousDate, openQuestion } = analysis;
  if (ambiguousDate === null) {
    return null;
  }
  return (
    <OptionList
      isOpenQuestion={openQuestion !== null}
      options={DATE_ORDERS.map((dateOrder) => ({
        title: formatDate(ambiguousDate[dateOrder]),
        description: t(`importExport.columns.${dateOrder}`),
        isSelected: dateOrder === options.dateOrder,
        onSelect: () => onChangeOptions({ ...options, dateOrder }),
      }))}
    />
  );
}
