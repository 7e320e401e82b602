import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createThemedStyles } from '../ui/theme';
import { RADII, SPACING } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';

interface FigureRowProps {
  icon: LucideIcon;
  label: string;
  caption: string;
  value: string;
  onPress?: () => void;
}

/** A secondary figure below a chart. */
export function FigureRow({ icon, label, caption, value, onPress }: FigureRowProps): ReactNode {
  const styles = useStyles();
  const accessibilityLabel = `${label}, ${value}, ${caption}`;
  const content = (
    <>
      <Icon icon={icon} color="accentText" />
      <View style={styles.texts}>
        <View style={styles.labels}>
          <Text variant="control">{label}</Text>
          <Text variant="caption" color="secondaryText">
            {caption}
          </Text>
        </View>
        <Text variant="cardTitle">{value}</Text>
      </View>
    </>
  );
  if (onPress === undefined) {
    return (
      <View accessible aria-label={accessibilityLabel} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable role="button" aria-label={accessibilityLabel} onPress={onPress} style={styles.row}>
      {content}
      <Icon icon={ChevronRight} color="secondaryText" size={18} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADII.block,
    backgroundColor: colors.sheet,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  labels: { flexShrink: 1 },
}));
