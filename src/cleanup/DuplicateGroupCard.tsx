import Check from 'lucide-react-native/icons/check';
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
      <Card>
        <View style={styles.header}>
          <View style={styles.texts}>
            <Text variant="bodyStrong">{dateTime}</Text>
            <Text variant="caption" color={isSelected ? 'danger' : 'secondaryText'}>
              {isSelected ? choiceLabel : t('cleanup.duplicates.keepAll')}
            </Text>
          </View>
          <View style={[styles.checkbox, isSelected && styles.checkedBox]}>
            {isSelected && <Icon icon={Check} color="onPrimary" size={18} />}
          </View>
        </View>
        <EntrySummaryView entry={original} summary={summary} />
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { marginBottom: SPACING.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingBottom: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  texts: { flex: 1 },
  checkbox: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 9,
    borderWidth: 2,
    borderColor: colors.controlOutline,
  },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
