import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { AppLockProvider } from '../app-lock/AppLockProvider';
import { BackupProvider } from '../backup/BackupProvider';
import { GoldenAnnouncer } from '../golden/GoldenAnnouncer';
import { HealthWriter } from '../health/HealthWriter';
import { useDeviceLanguage } from '../i18n/i18n';
import { FormattersContext, useDeviceFormatters } from '../i18n/useFormatters';
import { LiveTimerController } from '../live-timer/LiveTimerController';
import { LocationProvider } from '../location/LocationProvider';
import { ReminderScheduler } from '../reminder/ReminderScheduler';
import { useServices } from '../services/useServices';
import { SyncProvider } from '../sync/SyncProvider';
import { EndedSessionRedirect } from '../timer/EndedSessionRedirect';
import { DialogProvider } from '../ui/DialogProvider';
import { UsesSystemFontContext } from '../ui/Text';
import { ToastProvider } from '../ui/ToastProvider';
import { logError } from '../utils/logError';
import { RootStack } from './RootStack';
import { StoresProvider } from './StoresProvider';

/** The navigator and the features that run on every screen. The lock covers dialogs and toasts. */
function AppContent(): ReactNode {
  return (
    <AppLockProvider>
      <DialogProvider>
        <ToastProvider>
          <SyncProvider>
            <BackupProvider>
              <LocationProvider>
                <RootStack />
                <GoldenAnnouncer />
                <EndedSessionRedirect />
                <LiveTimerController />
                <ReminderScheduler />
                <HealthWriter />
              </LocationProvider>
            </BackupProvider>
          </SyncProvider>
        </ToastProvider>
      </DialogProvider>
    </AppLockProvider>
  );
}

export function RootLayout(): ReactNode {
  useDeviceLanguage();
  const { language } = useTranslation().i18n;
  const formatters = useDeviceFormatters();
  const { fileSharer } = useServices();

  useEffect(() => {
    fileSharer
      .deleteTemporaryFiles()
      .catch((error) => logError('Deleting temporary files failed', error));
  }, [fileSharer]);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StatusBar style="auto" />
        <FormattersContext value={formatters}>
          <UsesSystemFontContext value={language.startsWith('zh')}>
            <StoresProvider>
              <AppContent />
            </StoresProvider>
          </UsesSystemFontContext>
        </FormattersContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
