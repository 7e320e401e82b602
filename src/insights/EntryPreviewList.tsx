import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import List from 'lucide-react-native/icons/list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Entry } from '../entries/entry';
import { openEntryEditor } from '../entry-list/editorRoutes';
import { getShapeLabel } from '../entry-list/entryLabels';
import { formatDuration } from '../i18n/formatDuration';
import { useTextContext } from '../statistics/useTextContext';
import { Sticker } from '../stickers/Sticker';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { MIN_TOUCH_SIZE } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import type { EntryQuery } from './entryQuery';
import { openQueryEntries } from './openQueryEntries';

const MAX_ROW_COUNT = 3;
const STICKER_SIZE = 38;
const STICKER_GAP = 10;

function EntryPreviewRow({ entry }: { entry: Entry }): ReactNode {
  const { t, formatters } = useTextContext();
  const dateTime = formatters.formatDateTime(entry.startAt);
  const duration = entry.durationSec === null ? null : formatDuration(entry.durationSec, t);
  const details = [getShapeLabel(entry.shape, t), duration].filter(Boolean).join(' · ');
  return (
    <Touchable
      role="button"
      aria-label={`${dateTime}, ${details}`}
      onPress={() => openEntryEditor(entry.id)}
      style={styles.row}
    >
      <Sticker shape={entry.shape} color={entry.color} size={STICKER_SIZE} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{dateTime}</Text>
        <Text variant="caption" color="secondaryText">
          {details}
        </Text>
      </View>
      <Icon icon={ChevronRight} color="secondaryText" size={18} />
    </Touchable>
  );
}

interface PreviewLinkProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

/** A link that is aligned with the rows of an EntryPreviewList. */
export function PreviewLink({ icon, label, onPress }: PreviewLinkProps): ReactNode {
  return (
    <Touchable role="link" aria-label={label} onPress={onPress} style={[styles.row, styles.link]}>
      <View style={styles.linkIcon}>
        <Icon icon={icon} color="accentText" size={18} />
      </View>
      <Text variant="control" color="accentText" style={styles.texts}>
        {label}
      </Text>
    </Touchable>
  );
}

interface EntryPreviewListProps {
  /** The result of `query`, sorted by startAt. */
  entries: readonly Entry[];
  query: EntryQuery;
}

/** The latest MAX_ROW_COUNT entries, and a link to the full list when there are more. */
export function EntryPreviewList({ entries, query }: EntryPreviewListProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      {entries
        .slice(-MAX_ROW_COUNT)
        .reverse()
        .map((entry) => (
          <EntryPreviewRow key={entry.id} entry={entry} />
        ))}
      {entries.length > MAX_ROW_COUNT && (
        <PreviewLink
          icon={List}
          label={t('insights.showAll', { count: entries.length })}
          onPress={() => openQueryEntries(query, entries)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: STICKER_GAP, paddingVertical: 6 },
  texts: { flex: 1 },
  link: { minHeight: MIN_TOUCH_SIZE },
  linkIcon: { width: STICKER_SIZE, alignItems: 'center' },
});
