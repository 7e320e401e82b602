import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { navigateBack } from '../ui/navigateBack';
import { ImportIntro } from './ImportIntro';
import { ImportLayout } from './ImportLayout';
import { ImportPreview } from './ImportPreview';
import { ImportProgress } from './ImportProgress';
import { ImportResult } from './ImportResult';
import { useImportFlow } from './useImportFlow';

export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const { step, pickFile, changeOptions, confirmImport } = useImportFlow();

  switch (step.name) {
    case 'start':
      return (
        <ImportLayout
          footer={
            <Button
              icon={FolderOpen}
              label={t('importExport.import.pickFile')}
              onPress={pickFile}
            />
          }
        >
          <ImportIntro />
        </ImportLayout>
      );
    case 'refusal':
      return (
        <ImportLayout
          footer={
            <Button
              icon={FolderOpen}
              label={t('importExport.import.pickOtherFile')}
              onPress={pickFile}
            />
          }
        >
          <EmptyState
            illustration="error"
            title={t('importExport.import.refused')}
            message={step.message}
          />
        </ImportLayout>
      );
    case 'reading':
    case 'importing':
      return (
        <ImportLayout>
          <ImportProgress phase={step.name} progress={step.progress} />
        </ImportLayout>
      );
    case 'preview':
      return (
        <ImportPreview
          preview={step}
          onPickFile={pickFile}
          onChangeOptions={(options) => changeOptions(step, options)}
          onConfirm={() => confirmImport(step)}
        />
      );
    case 'result':
      return (
        <ImportLayout footer={<Button label={t('common.done')} onPress={navigateBack} />}>
          <ImportResult result={step} />
        </ImportLayout>
      );
  }
}
