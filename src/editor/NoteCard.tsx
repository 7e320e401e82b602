import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getNoteLength, MAX_NOTE_LENGTH } from '../entries/note';
import { Card } from '../ui/Card';
import { SectionLabel } from '../ui/SectionLabel';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { useDraftValue, useUpdateDraft } from './draftStore';
import { useFieldError } from './useFieldError';

export function NoteCard(): ReactNode {
  const { t } = useTranslation();
  const note = useDraftValue('note');
  const errorMessage = useFieldError('note');
  const updateDraft = useUpdateDraft();
  return (
    <Card>
      <View style={styles.header}>
        <SectionLabel>{t('entry.fields.note')}</SectionLabel>
        <Text variant="small" color="secondaryText">
          {t('common.share', { part: getNoteLength(note), total: MAX_NOTE_LENGTH })}
        </Text>
      </View>
      <TextField
        multiline
        isLabelHidden
        label={t('entry.fields.note')}
        placeholder={t('editor.notePlaceholder')}
        value={note}
        errorMessage={errorMessage}
        onChangeText={(text) => updateDraft({ note: text })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
