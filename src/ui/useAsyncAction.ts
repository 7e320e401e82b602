import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { logError } from '../utils/logError';
import { usePresentToast } from './ToastProvider';

/**
 * Wraps the asynchronous handler of a control. A call while `action` is in flight is ignored, and a
 * rejection shows `failureMessage`, or a general one, in a toast.
 */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<void>,
  failureMessage?: string,
): (...actionArguments: Arguments) => Promise<void> {
  const { t } = useTranslation();
  const presentToast = usePresentToast();
  const isInFlight = useRef(false);

  return async (...actionArguments) => {
    if (isInFlight.current) {
      return;
    }
    isInFlight.current = true;
    try {
      await action(...actionArguments);
    } catch (error) {
      logError('A user action failed', error);
      presentToast({ message: failureMessage ?? t('common.actionFailed') });
    } finally {
      isInFlight.current = false;
    }
  };
}
