import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EntrySummaryView } from '../entry-list/EntrySummaryView';
import { formatSummaryLabel, useEntrySummary } from '../entry-list/useEntrySummary';
import { useFormatters } from '../i18n/useFormatters';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createThemedStyles } from '../ui/theme';
import { SPACING } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import type { DuplicateGroup } from './findDuplicateGroups';

interface DuplicateGroupCardProps {
  group: DuplicateGroup;
  isSelected: boolean;
  onPress: () => void;
}

export function DuplicateGroupCard({
  group: { original, duplicates },
  isSelected,
  onPress,
}: DuplicateGroupCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const summary = useEntrySummary(original);
  const dateTime = useFormatters().formatDateTime(original.startAt);
  const choiceLabel = t('cleanup.duplicates.choice', { count: duplicates.length });
  return (
    <Touchable
      role="checkbox"
      aria-label={`${dateTime}, ${formatSummaryLabel(summary)}, ${choiceLabel}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.container}
    >
      <Card label={dateTime}>
        <EntrySummaryView entry={original} summary={summary} />
        <View style={styles.choice}>
          <Text
            variant="control"
            color={isSelected ? 'text' : 'secondaryText'}
            style={styles.choiceLabel}
          >
            {choiceLabel}
          </Text>
          <Icon
            icon={isSelected ? SquareCheck : Square}
            color={isSelected ? 'primary' : 'controlOutline'}
            size={26}
          />
        </View>
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { marginBottom: SPACING.md },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  choiceLabel: { flex: 1 },
}));
