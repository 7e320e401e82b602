import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createThemedStyles } from '../ui/theme';
import { MIN_TOUCH_SIZE, SPACING } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';

export interface Option {
  title: string;
  description?: string;
  isSelected: boolean;
  onSelect: () => void;
}

interface OptionListProps {
  options: readonly Option[];
  /** The options of an open question are buttons that lead on. Otherwise they are radios. */
  isOpenQuestion: boolean;
}

export function OptionList({ options, isOpenQuestion }: OptionListProps): ReactNode {
  const styles = useStyles();
  return options.map(({ title, description, isSelected, onSelect }, index) => (
    <View key={index} style={index > 0 && styles.divider}>
      <Touchable
        role={isOpenQuestion ? 'button' : 'radio'}
        aria-label={description === undefined ? title : `${title}, ${description}`}
        aria-checked={isOpenQuestion ? undefined : isSelected}
        onPress={() => onSelect()}
        style={styles.option}
      >
        <View style={styles.texts}>
          <Text variant="bodyStrong">{title}</Text>
          {description !== undefined && (
            <Text variant="caption" color="secondaryText" numberOfLines={1}>
              {description}
            </Text>
          )}
        </View>
        {isSelected && !isOpenQuestion ? (
          <Icon icon={CircleCheck} color="accentText" size={20} />
        ) : (
          <Icon icon={isOpenQuestion ? ChevronRight : Circle} color="secondaryText" size={20} />
        )}
      </Touchable>
    </View>
  ));
}

const useStyles = createThemedStyles((colors) => ({
  divider: { borderTopWidth: 1, borderTopColor: colors.divider },
  option: {
    minHeight: MIN_TOUCH_SIZE + SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
}));
