import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { groupEntriesByFlagReason } from '../statistics/detailBreakdowns';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { FlagGroup } from './FlagGroup';
import type { Period } from './period';

/** The entries that are "worth a look", grouped by reason. Blood or a sole reason starts expanded. */
export function FlagsCard({ period }: { period: Period }): ReactNode {
  const { t } = useTranslation();
  const groups = groupEntriesByFlagReason(period.entries)
    .map((group, groupIndex) => ({ ...group, groupIndex }))
    .filter((group) => group.entries.length > 0);
  return (
    <Card label={t('insights.flags.title')}>
      <View>
        {groups.length === 0 && <Text>{t('insights.flags.none')}</Text>}
        {groups.map((group) => (
          <FlagGroup
            key={group.key}
            group={group}
            query={{ ...period.range, grouping: 'flag', groupIndex: group.groupIndex }}
            periodEntryCount={period.entries.length}
            isExpandedByDefault={group.key === 'blood' || groups.length === 1}
          />
        ))}
      </View>
      <Text variant="caption" color="secondaryText">
        {t('insights.flags.footnote')}
      </Text>
    </Card>
  );
}
