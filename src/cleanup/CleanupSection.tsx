import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../ui/ListRow';
import { ListSection } from '../ui/ListSection';

export function CleanupSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListSection label={t('cleanup.title')}>
      <ListRow
        icon={Copy}
        title={t('cleanup.duplicates.title')}
        status={t('cleanup.duplicates.status')}
        onPress={() => router.navigate('/cleanup/duplicates')}
      />
      <ListRow
        icon={CalendarX}
        title={t('cleanup.range.title')}
        status={t('cleanup.range.status')}
        onPress={() => router.navigate('/cleanup/range')}
      />
      <ListRow
        icon={Trash}
        isDestructive
        title={t('cleanup.everything.title')}
        status={t('cleanup.everything.status')}
        onPress={() => router.navigate('/cleanup/everything')}
      />
    </ListSection>
  );
}
