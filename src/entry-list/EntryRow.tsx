import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Entry } from '../entries/entry';
import { useFormatters } from '../i18n/useFormatters';
import { useShowDialog } from '../ui/DialogProvider';
import { createThemedStyles } from '../ui/theme';
import { RADII, SPACING } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { useAsyncAction } from '../ui/useAsyncAction';
import { openEntryEditor } from './editorRoutes';
import { EntrySummaryView } from './EntrySummaryView';
import { TimelineItem } from './TimelineItem';
import { useConfirmedDeletion } from './useConfirmedDeletion';
import { formatSummaryLabel, useEntrySummary } from './useEntrySummary';

interface EntryRowProps {
  entry: Entry;
  /** True for the last row of a day, where the rail ends. */
  isLast: boolean;
}

/** A timeline row. A press opens the entry; a long press offers Edit and Delete. */
export const EntryRow = memo(function EntryRow({ entry, isLast }: EntryRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime, formatDateTime } = useFormatters();
  const summary = useEntrySummary(entry);
  const showDialog = useShowDialog();
  const deleteEntry = useConfirmedDeletion();
  const time = formatTime(entry.startAt);
  const actions = [
    { id: 'edit', label: t('common.edit'), icon: Pencil, variant: 'secondary' },
    { id: 'delete', label: t('common.delete'), icon: Trash, variant: 'danger' },
  ] as const;

  const runAction = useAsyncAction(async (actionId: string | null) => {
    if (actionId === 'edit') {
      openEntryEditor(entry.id);
    } else if (actionId === 'delete') {
      await deleteEntry(entry);
    }
  });
  const showMenu = useAsyncAction(async () =>
    runAction(
      await showDialog({ title: summary.title, message: formatDateTime(entry.startAt), actions }),
    ),
  );

  return (
    <TimelineItem time={time} isLast={isLast} isGolden={summary.goldenMessage !== null}>
      <Touchable
        role="button"
        aria-label={`${time}, ${formatSummaryLabel(summary)}`}
        accessibilityActions={actions.map(({ id, label }) => ({ name: id, label }))}
        onAccessibilityAction={(event) => runAction(event.nativeEvent.actionName)}
        onPress={() => openEntryEditor(entry.id)}
        onLongPress={showMenu}
        style={styles.card}
      >
        <EntrySummaryView entry={entry} summary={summary} />
      </Touchable>
    </TimelineItem>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.card,
    boxShadow: `0 8px 20px ${colors.shadow}`,
  },
}));
