import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Entry } from '../entries/entry';
import { EntrySummaryView } from '../entry-list/EntrySummaryView';
import { formatSummaryLabel, useEntrySummary } from '../entry-list/useEntrySummary';
import { useFormatters } from '../i18n/useFormatters';
import { ListSection } from '../ui/ListSection';
import { Text } from '../ui/Text';
import { SPACING } from '../ui/tokens';

const PREVIEW_ENTRY_COUNT = 3;

function PreviewEntry({ entry }: { entry: Entry }): ReactNode {
  const summary = useEntrySummary(entry);
  const dateTime = useFormatters().formatDateTime(entry.startAt);
  return (
    <View accessible aria-label={`${dateTime}, ${formatSummaryLabel(summary)}`} style={styles.row}>
      <Text variant="small" color="secondaryText">
        {dateTime}
      </Text>
      <EntrySummaryView entry={entry} summary={summary} />
    </View>
  );
}

/** Shows the first of `entries`, in the file's order, for comparison with the file. */
export function FirstEntries({ entries }: { entries: readonly Entry[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListSection label={t('importExport.preview.firstEntries')}>
      {entries.slice(0, PREVIEW_ENTRY_COUNT).map((entry) => (
        <PreviewEntry key={entry.id} entry={entry} />
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingVertical: SPACING.md },
});
