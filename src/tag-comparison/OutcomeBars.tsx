import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../ui/Badge';
import { Meter } from '../ui/Meter';
import { Text } from '../ui/Text';
import { CHART_COLORS, SPACING } from '../ui/tokens';
import type { DayShare, OutcomeComparison } from './compareTags';

interface ShareBarProps {
  label: string;
  share: DayShare;
  color: string;
}

function ShareBar({ label, share: { part, total }, color }: ShareBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <Text variant="caption" color="secondaryText" style={styles.label}>
          {label}
        </Text>
        <Text variant="caption">{t('insights.dayShare', { part, count: total })}</Text>
      </View>
      <Meter fraction={part / total} color={color} />
    </View>
  );
}

interface OutcomeBarsProps {
  tag: string;
  comparison: OutcomeComparison;
}

/** The paired bars of one outcome. A screen reader gets them as one sentence. */
export function OutcomeBars({ tag, comparison }: OutcomeBarsProps): ReactNode {
  const { t } = useTranslation();
  const { withTag, withoutTag, isSignificant } = comparison;
  const outcome = t(`insights.shapeClasses.${comparison.outcome}`);
  const caption = t(isSignificant ? 'tagComparison.beyondChance' : 'tagComparison.couldBeChance');
  const summary = t('tagComparison.summary', {
    outcome,
    tag,
    caption,
    taggedPart: withTag.part,
    taggedTotal: withTag.total,
    untaggedPart: withoutTag.part,
    untaggedTotal: withoutTag.total,
  });
  return (
    <View accessible role="img" aria-label={summary} style={styles.container}>
      <View style={styles.row}>
        <Text variant="cardTitle">{outcome}</Text>
        <Badge label={caption} tone={isSignificant ? 'amber' : 'neutral'} />
      </View>
      <ShareBar
        label={t('tagComparison.withTag', { tag })}
        share={withTag}
        color={CHART_COLORS.peach}
      />
      <ShareBar
        label={t('tagComparison.withoutTag')}
        share={withoutTag}
        color={CHART_COLORS.lightSage}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  bar: { gap: SPACING.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  label: { flexShrink: 1 },
});
