import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../ui/ListRow';

export function ReportRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={FileText}
      title={t('report.title')}
      status={t('report.rowStatus')}
      onPress={() => router.navigate('/report')}
    />
  );
}
