import { useIsFocused } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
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

/** Sets up the WebDAV account. Without `shouldTurnSyncOn`, the sync setting stays as it is. */
export function ServerScreen({ shouldTurnSyncOn }: { shouldTurnSyncOn: boolean }): ReactNode {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const account = useServerAccount();
  const form = useServerForm();
  const showDialog = useShowDialog();
  const presentToast = usePresentToast();
  const isFocused = useIsFocused();
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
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

  const handleDisconnect = useAsyncAction(async () => {
    const actionId = await showDialog({
      title: t('sync.server.disconnect.title'),
      message: t('sync.server.disconnect.message'),
      actions: [{ id: 'disconnect', label: t('sync.server.disconnect.action'), variant: 'danger' }],
    });
    if (actionId !== null) {
      await engine.forgetAccount();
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
          <SpotIllustration name="sync" width={104} />
          <Text color="secondaryText" style={styles.introductionText}>
            {t(account === null ? 'sync.server.introduction' : 'sync.server.changeHint')}
          </Text>
        </View>
        <ServerFields form={form} onSubmit={handleConnect} />
        {account !== null && (
          <Button
            variant="danger"
            label={t('sync.server.disconnect.action')}
            onPress={handleDisconnect}
          />
        )}
        <ServerNotes />
      </FormContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  introductionText: { flex: 1 },
});
