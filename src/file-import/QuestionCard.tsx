import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CsvQuestion } from '../csv-import/csvImport';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ColumnChips, type CsvOptionsProps } from './ColumnChips';
import { DateOrderChips } from './DateOrderChips';

/** Asks for the answer without which a CSV file cannot be read. */
export function QuestionCard({
  question,
  ...props
}: CsvOptionsProps & { question: CsvQuestion }): ReactNode {
  const { t } = useTranslation();
  const { text = '', rowNumber = 0 } = props.analysis.ambiguousDate ?? {};
  return (
    <>
      <EmptyState
        illustration={question === 'shapeColumn' ? 'search' : 'calendar'}
        title={t(`importExport.questions.${question}.title`)}
        message={t(`importExport.questions.${question}.message`, { text, rowNumber })}
      />
      <Card>
        {question === 'dateOrder' ? (
          <DateOrderChips {...props} />
        ) : (
          <ColumnChips kind={question === 'dateColumn' ? 'date' : 'shape'} {...props} />
        )}
      </Card>
    </>
  );
}
