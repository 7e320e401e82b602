import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services/useServices';
import { openStores, type Stores } from '../storage/openStores';
import { NewerSchemaError } from '../storage/schemaVersion';
import { StoresContext } from '../storage/useStores';
import { Button } from '../ui/Button';
import { MessageScreen } from '../ui/MessageScreen';
import { useAppFonts } from '../ui/useAppFonts';
import { logError } from '../utils/logError';

type LoadResult = { stores: Stores } | { failure: 'readFailed' | 'newerData' };

/** Keeps the splash screen until the stores and fonts have loaded, and offers Retry on failure. */
export function StoresProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { keyValueStore } = useServices();
  const [result, setResult] = useState<LoadResult | null>(null);
  const isReady = useAppFonts() && result !== null;

  const loadStores = useCallback(() => {
    openStores(keyValueStore).then(
      (stores) => setResult({ stores }),
      (error) => {
        logError('Opening the stores failed', error);
        setResult({ failure: error instanceof NewerSchemaError ? 'newerData' : 'readFailed' });
      },
    );
  }, [keyValueStore]);

  useEffect(loadStores, [loadStores]);

  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady]);

  function retryLoading(): void {
    setResult(null);
    loadStores();
  }

  if (!isReady) {
    return null;
  }
  if ('failure' in result) {
    return (
      <MessageScreen
        illustration="error"
        title={t(`shell.${result.failure}.title`)}
        message={t(`shell.${result.failure}.message`)}
      >
        {result.failure === 'readFailed' && (
          <Button label={t('common.retry')} onPress={retryLoading} />
        )}
      </MessageScreen>
    );
  }
  return <StoresContext value={result.stores}>{children}</StoresContext>;
}
