import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/FieldError';
import { MessageScreen } from '../ui/MessageScreen';
import { useBackHandler } from '../ui/useBackHandler';
import { useAuthentication } from './useAuthentication';

/** The default action can finish the Android activity, which would destroy an open draft. */
function ignoreBackPress(): void {}

/** Also blurs a field that takes focus behind the lock, such as one that a deep link opens. */
function useKeyboardSuppression(): void {
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, []);
}

interface LockScreenProps {
  /** The prompt opens by itself once for each value. */
  lockedAt: number;
  onUnlock: () => void;
}

export function LockScreen({ lockedAt, onUnlock }: LockScreenProps): ReactNode {
  const { t } = useTranslation();
  const authenticateUser = useAuthentication();
  const isPromptOpen = useRef(false);
  const [hasFailed, setHasFailed] = useState(false);
  useBackHandler(ignoreBackPress);
  useKeyboardSuppression();

  function requestUnlock(): void {
    if (isPromptOpen.current) {
      return;
    }
    isPromptOpen.current = true;
    authenticateUser(t('appLock.prompts.unlock')).then((result) => {
      isPromptOpen.current = false;
      setHasFailed(result === 'failed');
      // Without a passcode no prompt can succeed, and the user must never be locked out.
      if (result === 'authenticated' || result === 'noPasscode') {
        onUnlock();
      }
    });
  }

  const handleLock = useEffectEvent(requestUnlock);
  useEffect(() => handleLock(), [lockedAt]);

  return (
    <MessageScreen
      illustration="lock"
      title={t('appLock.screen.title')}
      message={t('appLock.screen.message')}
    >
      <Button
        label={t('appLock.screen.unlock')}
        icon={LockOpen}
        onPress={requestUnlock}
        style={styles.button}
      />
      <FieldError message={hasFailed ? t('appLock.failed') : undefined} />
    </MessageScreen>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 220 },
});
