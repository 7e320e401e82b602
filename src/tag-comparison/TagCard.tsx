import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { createThemedStyles } from '../ui/theme';
import { SPACING } from '../ui/tokens';
import { MIN_DISPLAY_DAY_COUNT, type TagComparison } from './compareTags';
import { OutcomeBars } from './OutcomeBars';

/** One tag's comparisons, or the number of days that each group still needs. */
export function TagCard({ comparison }: { comparison: TagComparison }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tag, taggedDayCount, untaggedDayCount, outcomes } = comparison;
  const missingTaggedCount = MIN_DISPLAY_DAY_COUNT - taggedDayCount;
  const missingUntaggedCount = MIN_DISPLAY_DAY_COUNT - untaggedDayCount;
  return (
    <Card label={tag} style={styles.card}>
      {outcomes.map((outcome, index) => (
        <View key={outcome.outcome} style={index > 0 && styles.dividedOutcome}>
          <OutcomeBars tag={tag} comparison={outcome} />
        </View>
      ))}
      {outcomes.length === 0 && (
        <View>
          {missingTaggedCount > 0 && (
            <Text>{t('tagComparison.missingTaggedDays', { count: missingTaggedCount })}</Text>
          )}
          {missingUntaggedCount > 0 && (
            <Text>{t('tagComparison.missingUntaggedDays', { count: missingUntaggedCount })}</Text>
          )}
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { marginBottom: SPACING.md },
  dividedOutcome: { paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: colors.divider },
}));
