import Folder from 'lucide-react-native/icons/folder';
import KeyRound from 'lucide-react-native/icons/key-round';
import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListSection } from '../ui/ListSection';
import { RowContent } from '../ui/RowContent';

const NOTES = [
  { name: 'address', icon: Link },
  { name: 'password', icon: KeyRound },
  { name: 'files', icon: Folder },
] as const;

export function ServerNotes(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListSection label={t('sync.server.notes.title')}>
      {NOTES.map(({ name, icon }) => (
        <RowContent
          key={name}
          icon={icon}
          title={t(`sync.server.notes.${name}.title`)}
          status={t(`sync.server.notes.${name}.message`)}
        />
      ))}
    </ListSection>
  );
}
