import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Entry } from '../entries/entry';
import { Sticker } from '../stickers/Sticker';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { SPACING } from '../ui/tokens';
import type { EntrySummary } from './useEntrySummary';

export function EntrySummaryView({
  entry,
  summary,
}: {
  entry: Entry;
  summary: EntrySummary;
}): ReactNode {
  const { title, duration, badges, noteText, goldenMessage } = summary;
  return (
    <View style={styles.container}>
      <View style={styles.header}>
        <Sticker
          shape={entry.shape}
          color={entry.color}
          size={46}
          isGolden={goldenMessage !== null}
        />
        <View style={styles.texts}>
          <Text variant="cardTitle">{title}</Text>
          {duration !== null && (
            <Text variant="caption" color="secondaryText">
              {duration}
            </Text>
          )}
        </View>
      </View>
      {badges.length > 0 && (
        <View style={styles.badges}>
          {badges.map((badge, index) => (
            <Badge key={index} {...badge} />
          ))}
        </View>
      )}
      {noteText !== '' && (
        <Text variant="caption" color="secondaryText" numberOfLines={3}>
          {noteText}
        </Text>
      )}
      {goldenMessage !== null && (
        <View style={styles.goldenRow}>
          <Icon icon={Sparkles} color="gold" size={17} />
          <Text variant="caption" color="onAmberBadge" style={styles.texts}>
            {goldenMessage}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  texts: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  goldenRow: { flexDirection: 'row', gap: 6 },
});
