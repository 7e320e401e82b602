import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../services/useServices';
import { useSetting } from '../storage/useStores';
import { createThemedStyles } from '../ui/theme';
import { IsLockedContext } from '../ui/useIsLocked';
import { logError } from '../utils/logError';
import { AppLogo } from './AppLogo';
import { LockScreen } from './LockScreen';
import { useLockState } from './useLockState';

function useScreenProtection(isEnabled: boolean): void {
  const { deviceLock } = useServices();
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    deviceLock
      .enableScreenProtection()
      .catch((error) => logError('Enabling screen protection failed', error));
    return () => {
      deviceLock
        .disableScreenProtection()
        .catch((error) => logError('Disabling screen protection failed', error));
    };
  }, [deviceLock, isEnabled]);
}

/**
 * Covers `children` while the app is locked. They stay mounted, so a draft survives. They are also
 * covered in the background, so that no frame of them shows before the timeout is evaluated.
 */
export function AppLockProvider({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const appLockOn = useSetting('appLockOn');
  const [{ lockedAt, backgroundedAt }, unlockApp] = useLockState(appLockOn);
  const isLocked = lockedAt !== null;
  const isCovered = isLocked || backgroundedAt !== null;
  useScreenProtection(appLockOn);

  return (
    <>
      <View
        aria-hidden={isCovered}
        collapsable={false}
        style={[styles.content, isCovered && styles.coveredContent]}
      >
        <IsLockedContext value={isLocked}>{children}</IsLockedContext>
      </View>
      {isLocked && (
        <View accessibilityViewIsModal style={StyleSheet.absoluteFill}>
          <StatusBar style="auto" />
          <LockScreen lockedAt={lockedAt} onUnlock={unlockApp} />
        </View>
      )}
      {isCovered && !isLocked && (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          <AppLogo />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flex: 1 },
  coveredContent: { opacity: 0, pointerEvents: 'none' },
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.background },
}));
