import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CsvAnalysis } from '../csv-import/csvImport';
import { getExcerpt } from './importMessages';
import { PagedSection } from './PagedSection';

/** Lists the columns and cells of a CSV file that were not understood. */
export function UnknownValueList({ analysis }: { analysis: CsvAnalysis }): ReactNode {
  const { t } = useTranslation();
  return (
    <PagedSection
      label={t('importExport.unknown.title')}
      footnote={t('importExport.unknown.footnote')}
      items={[...analysis.unknownColumns, ...analysis.unknownValues]}
      describeItem={(item) =>
        'value' in item
          ? {
              title: getExcerpt(item.value),
              description: t('importExport.unknown.value', { column: getExcerpt(item.name) }),
            }
          : {
              title: getExcerpt(item.name),
              description: t('importExport.unknown.column', {
                sample: getExcerpt(item.samples[0] ?? ''),
              }),
            }
      }
    />
  );
}
