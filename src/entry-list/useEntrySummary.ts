import { useTranslation } from 'react-i18next';
import type { Entry } from '../entries/entry';
import { splitNote } from '../entries/note';
import { formatDuration } from '../i18n/formatDuration';
import { useFormatters } from '../i18n/useFormatters';
import { useGoldenRank } from '../storage/useEntries';
import type { BadgeProps } from '../ui/Badge';
import { getGoldenMessage, getShapeLabel } from './entryLabels';
import { listEntryBadges } from './listEntryBadges';

/** The texts with which an entry is listed. */
export interface EntrySummary {
  title: string;
  duration: string | null;
  badges: BadgeProps[];
  noteText: string;
  goldenMessage: string | null;
}

export function useEntrySummary(entry: Entry): EntrySummary {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const goldenRank = useGoldenRank(entry);
  return {
    title: getShapeLabel(entry.shape, t),
    duration: entry.durationSec === null ? null : formatDuration(entry.durationSec, t),
    badges: listEntryBadges(entry, t, formatters),
    noteText: splitNote(entry.note).text,
    goldenMessage: goldenRank === null ? null : getGoldenMessage(goldenRank, t),
  };
}

/** Returns the whole summary as one string for screen readers. */
export function formatSummaryLabel(summary: EntrySummary): string {
  const { title, duration, badges, noteText, goldenMessage } = summary;
  return [title, duration, ...badges.map(({ label }) => label), noteText, goldenMessage]
    .filter(Boolean)
    .join(', ');
}
