import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTextContext } from '../statistics/useTextContext';
import { useEntriesInRange } from '../storage/useEntries';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { createThemedStyles } from '../ui/theme';
import { RADII, SPACING } from '../ui/tokens';
import { EntryPreviewList } from './EntryPreviewList';
import { formatQueryTitle, selectQueryEntries, type EntryQuery } from './entryQuery';
import type { Selection } from './useSelection';

interface SelectionPanelProps {
  query: EntryQuery;
  selection: Selection;
  /** Replaces the number of entries below the title. */
  caption?: string;
}

/** The entries of a chart's selected bar or cell, with buttons that select its neighbours. */
export function SelectionPanel({ query, selection, caption }: SelectionPanelProps): ReactNode {
  const context = useTextContext();
  const { t } = context;
  const styles = useStyles();
  const entries = selectQueryEntries(useEntriesInRange(query), query);
  return (
    <View style={styles.panel}>
      <View style={styles.header}>
        <IconButton
          icon={ChevronLeft}
          label={t('insights.chart.previous')}
          isDisabled={selection.index === 0}
          onPress={() => selection.moveIndex(-1)}
        />
        <View style={styles.texts}>
          <Text role="heading" variant="control" align="center">
            {formatQueryTitle(query, context)}
          </Text>
          <Text variant="caption" color="secondaryText" align="center">
            {caption ?? t('entry.count', { count: entries.length })}
          </Text>
        </View>
        <IconButton
          icon={ChevronRight}
          label={t('insights.chart.next')}
          isDisabled={selection.index === selection.itemCount - 1}
          onPress={() => selection.moveIndex(1)}
        />
      </View>
      {entries.length > 0 && <EntryPreviewList entries={entries} query={query} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { gap: SPACING.xs, padding: 10, borderRadius: RADII.block, backgroundColor: colors.sheet },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  texts: { flex: 1 },
}));
