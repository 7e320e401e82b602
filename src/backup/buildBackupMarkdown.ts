import type { TFunction } from 'i18next';
import { getMonthRange } from '../entries/days';
import type { Entry } from '../entries/entry';
import { selectEntriesInRange } from '../entries/sortedEntries';
import type { Formatters } from '../i18n/createFormatters';
import { buildMarkdownEntryTable } from '../report/buildMarkdownEntryTable';
import type { IncrementalTask } from '../utils/incrementalTask';
import { memoizeFunction } from '../utils/memoizeFunction';

export interface MarkdownLocale {
  t: TFunction;
  formatters: Formatters;
}

/** Builds backup.md, with one table per local month. */
export function* buildBackupMarkdown(
  sortedEntries: readonly Entry[],
  now: number,
  { t, formatters }: MarkdownLocale,
): IncrementalTask<string> {
  const count = sortedEntries.length;
  // Intl calls are slow on a phone, and all months share the same 1,440 times of day.
  const formatWallClockTime = memoizeFunction(formatters.formatWallClockTime);
  const tableOptions = {
    t,
    formatters: { ...formatters, formatWallClockTime },
    includesNotes: true,
  };
  const blocks = [
    `# ${t('backup.markdown.title')}`,
    t('backup.markdown.summary', { count, time: formatters.formatDateTime(now) }),
    t('backup.markdown.purpose'),
  ];
  for (let index = 0; index < count;) {
    yield index / count;
    const { startAt } = sortedEntries[index] as Entry;
    const monthEntries = selectEntriesInRange(sortedEntries, getMonthRange(startAt));
    blocks.push(
      `## ${formatters.formatMonthYear(startAt)}`,
      buildMarkdownEntryTable(monthEntries, tableOptions),
    );
    index += monthEntries.length;
  }
  return `${blocks.join('\n\n')}\n`;
}
