import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FlagReason } from '../entries/flagReasons';
import { countGroupEntries } from '../statistics/breakdown';
import { groupEntriesByFlagReason } from '../statistics/detailBreakdowns';
import { getFlagReasonLabel } from '../statistics/figureLabels';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createThemedStyles } from '../ui/theme';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { EntryPreviewList } from './EntryPreviewList';
import type { Period } from './period';

const TOPICS_BY_REASON: Record<FlagReason, string> = {
  blood: 'blood',
  black: 'color',
  red: 'color',
  pale: 'color',
  shape1: 'shape',
  shape7: 'shape',
  longDuration: 'duration',
};

function ReasonHeader({ reason, share }: { reason: FlagReason; share: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = getFlagReasonLabel(reason, t);
  return (
    <View style={styles.header}>
      <View style={styles.headerTexts}>
        <Text role="heading" variant="cardTitle">
          {label}
        </Text>
        <Text variant="caption" color="secondaryText">
          {share}
        </Text>
      </View>
      <Touchable
        role="link"
        aria-label={t('insights.flags.factsLabel', { reason: label })}
        onPress={() => router.navigate(`/facts/${TOPICS_BY_REASON[reason]}`)}
        style={styles.link}
      >
        <Icon icon={BookOpen} color="accentText" size={17} />
        <Text variant="control" color="accentText">
          {t('insights.flags.facts')}
        </Text>
      </Touchable>
    </View>
  );
}

/** The entries that are "worth a look", grouped by reason. */
export function FlagsCard({ period }: { period: Period }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const groups = groupEntriesByFlagReason(period.entries);
  return (
    <Card label={t('insights.flags.title')}>
      {countGroupEntries(groups) === 0 && <Text>{t('insights.flags.none')}</Text>}
      {groups.map(
        ({ key: reason, entries }, groupIndex) =>
          entries.length > 0 && (
            <View key={reason} style={styles.group}>
              <ReasonHeader
                reason={reason}
                share={t('insights.flags.recordedShare', {
                  part: entries.length,
                  count: period.entries.length,
                })}
              />
              <EntryPreviewList
                entries={entries}
                query={{ ...period.range, grouping: 'flag', groupIndex }}
              />
            </View>
          ),
      )}
      <Text variant="caption" color="secondaryText">
        {t('insights.flags.footnote')}
      </Text>
      <Button
        variant="secondary"
        icon={BookOpen}
        label={t('insights.flags.allFacts')}
        onPress={() => router.navigate('/facts')}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: {
    gap: SPACING.xs,
    paddingBottom: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  headerTexts: { flexShrink: 1 },
  link: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentSurface,
  },
}));
