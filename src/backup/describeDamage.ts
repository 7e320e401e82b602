import type { TFunction } from 'i18next';
import type { Formatters } from '../i18n/createFormatters';
import type { StorageDamage } from './useStorageDamage';

const MAX_LISTED_MONTH_COUNT = 4;

function describeUnreadableMonths(
  months: readonly string[],
  t: TFunction,
  { formatMonthYear }: Formatters,
): string {
  // The 15th of a UTC month is in the same month in every time zone.
  const names = months.map((month) => formatMonthYear(Date.parse(`${month}-15`)));
  return names.length > MAX_LISTED_MONTH_COUNT
    ? t('backup.damage.monthSpan', { total: names.length, from: names[0], to: names.at(-1) })
    : t('backup.damage.months', { count: names.length, months: names.join(', ') });
}

/** Returns the texts of the notice on Home. */
export function describeDamage(
  { unreadableMonths, recoverableEntries }: StorageDamage,
  t: TFunction,
  formatters: Formatters,
): { title: string; message: string } {
  const latestEntry = recoverableEntries.at(-1);
  const remedy = latestEntry
    ? t('backup.damage.recoverable', {
        count: recoverableEntries.length,
        date: formatters.formatDate(latestEntry.startAt),
      })
    : t('backup.damage.unrecoverable');
  if (unreadableMonths.length === 0) {
    return { title: t('backup.damage.lostTitle'), message: remedy };
  }
  return {
    title: t('backup.damage.unreadableTitle'),
    message: `${describeUnreadableMonths(unreadableMonths, t, formatters)}\n${remedy}`,
  };
}
