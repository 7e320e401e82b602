import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';

interface Step {
  label: string;
  isDisabled: boolean;
  onPress: () => void;
}

interface StepperHeaderProps {
  title: string;
  subtitle: string;
  titleAction: { label: string; icon: LucideIcon; onPress: () => void };
  previous: Step;
  next: Step;
}

/** A pressable title between a previous and a next button. */
export function StepperHeader({
  title,
  subtitle,
  titleAction,
  previous,
  next,
}: StepperHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} {...previous} />
      <Touchable
        role="button"
        aria-label={`${title}, ${subtitle}, ${titleAction.label}`}
        onPress={titleAction.onPress}
        style={styles.titleButton}
      >
        <View style={styles.titleRow}>
          <Text variant="cardTitle" align="center" style={styles.title}>
            {title}
          </Text>
          <Icon icon={titleAction.icon} color="accentText" size={16} />
        </View>
        <Text variant="caption" color="secondaryText" align="center">
          {subtitle}
        </Text>
      </Touchable>
      <IconButton icon={ChevronRight} {...next} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
  },
  titleButton: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  title: { flexShrink: 1 },
});
