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
  const pickLabel = t(
    `importExport.import.${step.name === 'start' ? 'pickFile' : 'pickOtherFile'}`,
  );
  const pickButton = <Button icon={FolderOpen} label={pickLabel} onPress={pickFile} />;

  switch (step.name) {
    case 'start':
      return (
        <ImportLayout footer={pickButton}>
          <ImportIntro />
        </ImportLayout>
      );
    case 'refusal':
      return (
        <ImportLayout footer={pickButton}>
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
