import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CsvOptions } from '../csv-import/csvImport';
import { selectChangedEntries } from '../import-export/mergeEntries';
import { useStores } from '../storage/useStores';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { ListSection } from '../ui/ListSection';
import { Notice } from '../ui/Notice';
import { SwitchRow } from '../ui/SwitchRow';
import { ColumnSection } from './ColumnSection';
import { FirstEntries } from './FirstEntries';
import { ImportLayout } from './ImportLayout';
import { PreviewSummary } from './PreviewSummary';
import { QuestionCard } from './QuestionCard';
import { SkippedRowList } from './SkippedRowList';
import { UnknownValueList } from './UnknownValueList';
import type { PreviewStep } from './useImportFlow';

interface ImportPreviewProps {
  preview: PreviewStep;
  onPickFile: () => void;
  onChangeOptions: (options: CsvOptions) => void;
  onConfirm: () => void;
}

export function ImportPreview({
  preview,
  onPickFile,
  onChangeOptions,
  onConfirm,
}: ImportPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { entryStore } = useStores();
  const { fileName, options, errorMessage } = preview;
  const { entries, skippedRows, analysis } = preview.parsedFile;
  const changedEntries = useMemo(
    () => selectChangedEntries(entries, entryStore.findEntryOrTombstone),
    [entries, entryStore],
  );
  const count = changedEntries.length;
  const pickLabel = t('importExport.import.pickOtherFile');
  const pickButton = <IconButton icon={FolderOpen} label={pickLabel} onPress={onPickFile} />;

  if (analysis?.openQuestion) {
    return (
      <ImportLayout key={analysis.openQuestion} headerActions={pickButton}>
        <QuestionCard
          question={analysis.openQuestion}
          analysis={analysis}
          options={options}
          onChangeOptions={onChangeOptions}
        />
      </ImportLayout>
    );
  }
  return (
    <ImportLayout
      headerActions={count > 0 && pickButton}
      footer={
        count > 0 ? (
          <Button label={t('importExport.preview.confirm', { count })} onPress={onConfirm} />
        ) : (
          <Button icon={FolderOpen} label={pickLabel} onPress={onPickFile} />
        )
      }
    >
      {errorMessage !== undefined && (
        <Notice icon={CircleAlert} title={t('importExport.import.failed')} message={errorMessage} />
      )}
      <PreviewSummary
        fileName={fileName}
        changedEntries={changedEntries}
        unchangedCount={entries.length - count}
        skippedCount={skippedRows.length}
      />
      {analysis?.canRepeatDates && (
        <ListSection>
          <SwitchRow
            icon={CalendarArrowDown}
            title={t('importExport.repeatDates.title')}
            status={t('importExport.repeatDates.status')}
            isOn={options.shouldRepeatDates ?? false}
            onChange={(shouldRepeatDates) => onChangeOptions({ ...options, shouldRepeatDates })}
          />
        </ListSection>
      )}
      {count > 0 && <FirstEntries entries={changedEntries} />}
      {analysis && <UnknownValueList analysis={analysis} />}
      <SkippedRowList skippedRows={skippedRows} />
      {analysis && (
        <ColumnSection analysis={analysis} options={options} onChangeOptions={onChangeOptions} />
      )}
    </ImportLayout>
  );
}
