import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SkippedRow } from '../import-export/parsedRows';
import { getSkipMessage } from './importMessages';
import { PagedSection } from './PagedSection';

export function SkippedRowList({ skippedRows }: { skippedRows: readonly SkippedRow[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <PagedSection
      label={t('importExport.preview.skippedRows')}
      items={skippedRows}
      describeItem={(row) => ({
        title: t('importExport.preview.row', { rowNumber: row.rowNumber }),
        description: getSkipMessage(row, t),
      })}
    />
  );
}
