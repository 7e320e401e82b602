import FileText from 'lucide-react-native/icons/file-text';
import Sheet from 'lucide-react-native/icons/sheet';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState';
import { ListSection } from '../ui/ListSection';
import { RowContent } from '../ui/RowContent';

const SOURCES = [
  { key: 'privy', icon: FileText },
  { key: 'trackers', icon: Smartphone },
  { key: 'spreadsheet', icon: Sheet },
] as const;

export function ImportIntro(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        illustration="import"
        title={t('importExport.intro.title')}
        message={t('importExport.intro.message')}
      />
      <ListSection label={t('importExport.intro.sources')}>
        {SOURCES.map(({ key, icon }) => (
          <RowContent
            key={key}
            icon={icon}
            title={t(`importExport.intro.${key}.title`)}
            status={t(`importExport.intro.${key}.status`)}
          />
        ))}
      </ListSection>
    </>
  );
}
