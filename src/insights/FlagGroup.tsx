import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FlagReason } from '../entries/flagReasons';
import type { FactTopic } from '../facts/factArticles';
import type { EntryGroup } from '../statistics/breakdown';
import { getFlagReasonLabel } from '../statistics/figureLabels';
import { BooleanIllustration } from '../stickers/ChoiceIllustration';
import { Sticker } from '../stickers/Sticker';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createThemedStyles } from '../ui/theme';
import { RADII, SPACING } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { EntryPreviewList, PreviewLink } from './EntryPreviewList';
import type { EntryQuery } from './entryQuery';

const PICTURE_SIZE = 36;

/** The Facts article and the picture of each reason. */
const REASONS = {
  blood: { topic: 'blood', picture: <BooleanIllustration field="blood" size={PICTURE_SIZE} /> },
  black: { topic: 'color', picture: <Sticker shape={null} color="black" size={PICTURE_SIZE} /> },
  red: { topic: 'color', picture: <Sticker shape={null} color="red" size={PICTURE_SIZE} /> },
  pale: { topic: 'color', picture: <Sticker shape={null} color="pale" size={PICTURE_SIZE} /> },
  shape1: { topic: 'shape', picture: <Sticker shape={1} color={null} size={PICTURE_SIZE} /> },
  shape7: { topic: 'shape', picture: <Sticker shape={7} color={null} size={PICTURE_SIZE} /> },
  longDuration: { topic: 'duration', picture: <Icon icon={Timer} color="accentText" size={26} /> },
} as const satisfies Record<FlagReason, { topic: FactTopic; picture: ReactNode }>;

interface FlagGroupProps {
  group: EntryGroup<FlagReason>;
  query: EntryQuery;
  periodEntryCount: number;
  isExpandedByDefault: boolean;
}

/** One reason's count, which expands to its latest entries and a link to its Facts article. */
export function FlagGroup({
  group: { key: reason, entries },
  query,
  periodEntryCount,
  isExpandedByDefault,
}: FlagGroupProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded = isExpandedByDefault, setIsExpanded] = useState<boolean>();
  const { topic, picture } = REASONS[reason];
  const label = getFlagReasonLabel(reason, t);
  const share = t('insights.flags.recordedShare', {
    part: entries.length,
    count: periodEntryCount,
  });
  return (
    <>
      <Touchable
        role="button"
        aria-label={`${label}, ${share}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <View style={styles.picture}>{picture}</View>
        <View style={styles.texts}>
          <Text variant="cardTitle">{label}</Text>
          <Text variant="caption" color="secondaryText">
            {share}
          </Text>
        </View>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="secondaryText" size={18} />
      </Touchable>
      {isExpanded && (
        <View style={styles.panel}>
          <EntryPreviewList entries={entries} query={query} />
          <PreviewLink
            icon={BookOpen}
            label={t(`insights.flags.facts.${topic}`)}
            onPress={() => router.navigate(`/facts/${topic}`)}
          />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 6 },
  picture: { width: PICTURE_SIZE, alignItems: 'center' },
  texts: { flex: 1 },
  panel: {
    marginVertical: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.block,
    backgroundColor: colors.sheet,
  },
}));
