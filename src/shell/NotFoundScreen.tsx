import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { MessageScreen } from '../ui/MessageScreen';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <MessageScreen
      illustration="search"
      title={t('shell.notFound.title')}
      message={t('shell.notFound.message')}
    >
      <Button label={t('shell.goHome')} onPress={() => router.dismissTo('/')} />
    </MessageScreen>
  );
}
