import { useTranslation } from 'react-i18next';
import type { AuthenticationResult } from '../services/DeviceLock';
import { useServices } from '../services/useServices';
import { logError } from '../utils/logError';

/** Returns a function that shows the device's prompt. A rejection is reported as "failed". */
export function useAuthentication(): (message: string) => Promise<AuthenticationResult> {
  const { t } = useTranslation();
  const { deviceLock } = useServices();

  return (message) =>
    deviceLock.authenticateUser({ message, cancelLabel: t('common.cancel') }).catch((error) => {
      logError('Authentication failed', error);
      return 'failed';
    });
}
