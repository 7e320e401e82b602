import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../ui/ListRow';

export function ImportRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={Download}
      title={t('importExport.import.title')}
      status={t('importExport.import.status')}
      onPress={() => router.navigate('/import')}
    />
  );
}
