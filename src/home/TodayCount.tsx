import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStorageDamage } from '../backup/useStorageDamage';
import { useNow } from '../clock/useClock';
import { formatDuration } from '../i18n/formatDuration';
import { useFormatters } from '../i18n/useFormatters';
import { SectionLabel } from '../ui/SectionLabel';
import { Text } from '../ui/Text';
import { SPACING } from '../ui/tokens';
import { MINUTE_MS, SECONDS_PER_MINUTE } from '../utils/timeUnits';

interface TodayCountProps {
  count: number;
  /** The startAt of the log's latest entry. */
  lastEntryAt: number | undefined;
  textColor: string;
}

export function TodayCount({ count, lastEntryAt, textColor }: TodayCountProps): ReactNode {
  const { t } = useTranslation();
  const { formatWeekdayDate, formatNumber } = useFormatters();
  const now = useNow(MINUTE_MS);
  const isStorageDamaged = useStorageDamage() !== null;
  const color = { color: textColor };

  function formatLastEntry(): string {
    if (lastEntryAt === undefined) {
      return t(isStorageDamaged ? 'backup.damage.lostTitle' : 'home.noEntries');
    }
    const elapsedMinutes = Math.floor((now - lastEntryAt) / MINUTE_MS);
    return elapsedMinutes < 1
      ? t('home.lastEntryJustNow')
      : t('home.lastEntry', { duration: formatDuration(elapsedMinutes * SECONDS_PER_MINUTE, t) });
  }

  return (
    <View>
      <SectionLabel style={[styles.date, color]}>{formatWeekdayDate(now)}</SectionLabel>
      <View
        accessible
        role="summary"
        aria-label={t('home.todayCount', { count })}
        style={styles.countRow}
      >
        <Text variant="hero" maxFontSizeMultiplier={1.3} style={color}>
          {formatNumber(count)}
        </Text>
        <Text variant="cardTitle" style={[styles.caption, color]}>
          {t('home.todayCaption', { count })}
        </Text>
      </View>
      <Text variant="bodyStrong" style={color}>
        {formatLastEntry()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // A long date wraps before it reaches the sun or the moon.
  date: { marginRight: 72 },
  countRow: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: SPACING.sm,
    marginTop: -6,
    marginBottom: -14,
  },
  caption: { flexShrink: 1 },
});
