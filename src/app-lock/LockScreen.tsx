import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/FieldError';
import { Text } from '../ui/Text';
import { createThemedStyles } from '../ui/theme';
import { SPACING } from '../ui/tokens';
import { useBackHandler } from '../ui/useBackHandler';
import { AppLogo } from './AppLogo';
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
  const styles = useStyles();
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
    <SafeAreaView style={styles.screen}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.intro}>
          <AppLogo />
          <Text role="heading" variant="screenTitle" align="center" style={styles.title}>
            {t('appLock.screen.title')}
          </Text>
          <Text color="secondaryText" align="center">
            {t('appLock.screen.message')}
          </Text>
        </View>
        <View style={styles.error}>
          <FieldError message={hasFailed ? t('appLock.failed') : undefined} />
        </View>
        <Button
          label={t('appLock.screen.unlock')}
          icon={LockOpen}
          onPress={requestUnlock}
          style={styles.button}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, alignItems: 'center', gap: SPACING.md, padding: SPACING.screen },
  intro: {
    flexGrow: 1,
    maxWidth: 320,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  title: { marginTop: SPACING.md },
  // The reserved height keeps the logo in position when the error appears.
  error: { minHeight: SPACING.xl, maxWidth: '100%' },
  button: { width: '100%', maxWidth: 440 },
}));
