import { router } from 'expo-router';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../ui/ListRow';

export function ExportRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={Upload}
      title={t('importExport.export.title')}
      status={t('importExport.export.status')}
      onPress={() => router.navigate('/export')}
    />
  );
}
