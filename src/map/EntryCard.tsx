import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Entry } from '../entries/entry';
import { openEntryEditor } from '../entry-list/editorRoutes';
import { EntrySummaryView } from '../entry-list/EntrySummaryView';
import { useEntrySummary } from '../entry-list/useEntrySummary';
import { useFormatters } from '../i18n/useFormatters';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { useContentPadding } from '../ui/layout';
import { SPACING } from '../ui/tokens';
import { SheetHeader } from './SheetHeader';

export function EntryCard({ entry, onClose }: { entry: Entry; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const summary = useEntrySummary(entry);
  const contentPadding = useContentPadding();
  return (
    <BottomSheetScrollView>
      <SheetHeader title={formatDateTime(entry.startAt)} onClose={onClose} />
      <View style={[styles.content, contentPadding]}>
        <Card style={styles.card}>
          <EntrySummaryView entry={entry} summary={summary} />
        </Card>
        <Button icon={Pencil} label={t('common.edit')} onPress={() => openEntryEditor(entry.id)} />
      </View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  card: { padding: SPACING.md },
});
