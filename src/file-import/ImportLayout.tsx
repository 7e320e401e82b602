import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';

interface ImportLayoutProps {
  headerActions?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function ImportLayout({ children, ...screenProps }: ImportLayoutProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('importExport.import.title')} {...screenProps}>
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}
