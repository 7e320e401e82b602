import { useIsFocused } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { Button } from '../ui/Button';
import { useShowDialog } from '../ui/DialogProvider';
import { FieldError } from '../ui/FieldError';
import { navigateBack } from '../ui/navigateBack';
import { Screen } from '../ui/Screen';
import { FormContent } from '../ui/ScrollContent';
import { SpotIllustration } from '../ui/SpotIllustration';
import { Text } from '../ui/Text';
import { usePresentToast } from '../ui/ToastProvider';
import { SPACING } from '../ui/tokens';
import { useAsyncAction } from '../ui/useAsyncAction';
import { ServerFields } from './ServerFields';
import { ServerNotes } from './ServerNotes';
import { useServerForm } from './useServerForm';
import { useServerAccount, useSyncEngine } from './useSyncEngine';

const ILLUSTRATION_MIN_WINDOW_WIDTH = 340;

/** Sets up the WebDAV account. Without `shouldTurnSyncOn`, the sync setting stays as it is. */
export function ServerFormScreen({ shouldTurnSyncOn }: { shouldTurnSyncOn: boolean }): ReactNode {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const account = useServerAccount();
  const form = useServerForm();
  const showDialog = useShowDialog();
  const presentToast = usePresentToast();
  const isFocused = useIsFocused();
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const { width, fontScale } = useWindowDimensions();
  const hasRoomForIllustration = width / fontScale >= ILLUSTRATION_MIN_WINDOW_WIDTH;
  const [isFinished, setIsFinished] = useState(false);

  const handleConnect = useAsyncAction(async () => {
    Keyboard.dismiss();
    scrollView.current?.scrollTo({ y: 0 });
    if (await form.submitForm()) {
      if (shouldTurnSyncOn) {
        await engine.setSyncOn(true);
      }
      presentToast({ message: t('sync.server.connected') });
      setIsFinished(true);
    }
  });

  const confirmLeaving = useAsyncAction(async () => {
    const actionId = await showDialog({
      title: t('sync.server.leaveTitle'),
      actions: [{ id: 'discard', label: t('common.discard'), variant: 'danger' }],
    });
    if (actionId !== null) {
      setIsFinished(true);
    }
  });

  usePreventRemove(form.hasChanges && !isFinished, confirmLeaving);

  useEffect(() => {
    if (isFinished && isFocused) {
      navigateBack();
    }
  }, [isFinished, isFocused]);

  return (
    <Screen
      title={t('sync.server.title')}
      footer={
        <>
          <FieldError message={form.errorMessages.form} />
          <Button
            label={t(shouldTurnSyncOn ? 'sync.server.connectAndSync' : 'sync.server.connect')}
            isBusy={form.isConnecting}
            onPress={handleConnect}
          />
        </>
      }
    >
      <FormContent ref={scrollView}>
        <View style={styles.introduction}>
          {hasRoomForIllustration && <SpotIllustration name="sync" width={104} />}
          <Text color="secondaryText" style={styles.introductionText}>
            {t(account === null ? 'sync.server.introduction' : 'sync.server.changeHint')}
          </Text>
        </View>
        <ServerFields form={form} onSubmit={handleConnect} />
        <ServerNotes />
      </FormContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  introductionText: { flex: 1 },
});
