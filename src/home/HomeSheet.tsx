import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StorageNotice } from '../backup/StorageNotice';
import { useStorageDamage } from '../backup/useStorageDamage';
import type { Entry } from '../entries/entry';
import { EntryRow } from '../entry-list/EntryRow';
import { Card } from '../ui/Card';
import { useContentPadding, useSideInsets } from '../ui/layout';
import { SectionLabel } from '../ui/SectionLabel';
import { Text } from '../ui/Text';
import { createThemedStyles } from '../ui/theme';
import { RADII, READABLE_WIDTH, SPACING } from '../ui/tokens';
import { QuickLogRow } from './QuickLogRow';
import { StartControls } from './StartControls';

interface HomeSheetProps {
  todayEntries: readonly Entry[];
  isLogEmpty: boolean;
}

function TodayTimeline({ todayEntries, isLogEmpty }: HomeSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isStorageDamaged = useStorageDamage() !== null;
  if (todayEntries.length === 0) {
    return isStorageDamaged ? null : (
      <Card label={t(isLogEmpty ? 'home.welcomeTitle' : 'common.today')} style={styles.emptyCard}>
        <Text>{t(isLogEmpty ? 'home.welcome' : 'home.noneToday')}</Text>
      </Card>
    );
  }
  return (
    <View>
      <SectionLabel style={styles.timelineLabel}>{t('common.today')}</SectionLabel>
      {todayEntries
        .map((entry, index) => <EntryRow key={entry.id} entry={entry} isLast={index === 0} />)
        .reverse()}
    </View>
  );
}

/** The controls and today's entries, latest first, on a sheet that overlaps the scene. */
export function HomeSheet(props: HomeSheetProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.sheet, useSideInsets()]}>
      <View style={[useContentPadding(), styles.column]}>
        <StartControls />
        <StorageNotice />
        <QuickLogRow />
        <TodayTimeline {...props} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sheet: {
    flexGrow: 1,
    alignItems: 'center',
    marginTop: -RADII.sheet,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
  column: {
    width: '100%',
    maxWidth: READABLE_WIDTH,
    gap: SPACING.card,
    paddingTop: SPACING.screen,
  },
  emptyCard: { gap: 6 },
  timelineLabel: { marginBottom: 10 },
}));
