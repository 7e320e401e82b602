import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { EmptyState, type EmptyStateProps } from '../ui/EmptyState';
import { navigateBack } from '../ui/navigateBack';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';

export function NothingToDeleteScreen({
  screenTitle,
  ...emptyState
}: EmptyStateProps & { screenTitle: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={screenTitle} footer={<Button label={t('common.done')} onPress={navigateBack} />}>
      <ScrollContent>
        <EmptyState {...emptyState} />
      </ScrollContent>
    </Screen>
  );
}
