import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEntries } from '../storage/useEntries';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { ListSection } from '../ui/ListSection';
import { RowContent } from '../ui/RowContent';
import { Screen } from '../ui/Screen';
import { FormContent } from '../ui/ScrollContent';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { usePresentToast } from '../ui/ToastProvider';
import { useBusyAction } from '../ui/useBusyAction';
import { useEraseDevice } from './useEraseDevice';

/** The same in every language. */
const CONFIRMATION_WORD = 'DELETE';

export function DeleteEverythingScreen(): ReactNode {
  const { t } = useTranslation();
  const entryCount = useEntries().length;
  const eraseDevice = useEraseDevice();
  const presentToast = usePresentToast();
  const [confirmationText, setConfirmationText] = useState('');

  const [deleteEverything, isErasing] = useBusyAction(async () => {
    await eraseDevice();
    presentToast({ message: t('cleanup.everything.done') });
    router.dismissTo('/');
  }, t('cleanup.everything.failed'));

  return (
    <Screen
      title={t('cleanup.everything.title')}
      footer={
        <Button
          variant="danger"
          icon={Trash}
          label={t('cleanup.everything.title')}
          isDisabled={confirmationText.trim() !== CONFIRMATION_WORD}
          isBusy={isErasing}
          onPress={deleteEverything}
        />
      }
    >
      <FormContent>
        <ListSection>
          <RowContent
            icon={Smartphone}
            isDestructive
            title={t('cleanup.everything.deletedTitle')}
            status={t('cleanup.everything.deletedItems', { count: entryCount })}
          />
          <RowContent
            icon={ShieldCheck}
            title={t('cleanup.everything.keptTitle')}
            status={t('cleanup.everything.keptItems')}
          />
          {entryCount > 0 && (
            <ListRow
              icon={Upload}
              title={t('cleanup.everything.exportFirst')}
              onPress={() => router.navigate('/export')}
            />
          )}
        </ListSection>
        <Card>
          <Text variant="cardTitle">{t('cleanup.everything.warning')}</Text>
          <TextField
            label={t('cleanup.everything.prompt', { word: CONFIRMATION_WORD })}
            value={confirmationText}
            onChangeText={setConfirmationText}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
          />
        </Card>
      </FormContent>
    </Screen>
  );
}
