import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CsvQuestion } from '../csv-import/csvImport';
import { EmptyState } from '../ui/EmptyState';
import { ListSection } from '../ui/ListSection';
import { ColumnOptions, type CsvOptionsProps } from './ColumnOptions';
import { DateOrderOptions } from './DateOrderOptions';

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
      <ListSection>
        {question === 'dateOrder' ? (
          <DateOrderOptions {...props} />
        ) : (
          <ColumnOptions kind={question === 'dateColumn' ? 'date' : 'shape'} {...props} />
        )}
      </ListSection>
    </>
  );
}
