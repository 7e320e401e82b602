import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { MessageScreen } from '../ui/MessageScreen';
import { logError } from '../utils/logError';

export function RenderErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  useEffect(() => logError('Rendering failed', error), [error]);
  return (
    <MessageScreen
      illustration="error"
      title={t('shell.renderFailed.title')}
      message={t('shell.renderFailed.message')}
    >
      <Button label={t('common.retry')} onPress={retry} />
    </MessageScreen>
  );
}
