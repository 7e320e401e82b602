import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../ui/Text';
import { createThemedStyles } from '../ui/theme';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { PERIODS, type Period } from './periods';

interface PeriodChipsProps {
  selectedPeriod: Period;
  onSelect: (period: Period) => void;
}

/** The period filter. Unlike Chip, each pill has an outline and a shadow to separate it from tiles. */
export function PeriodChips({ selectedPeriod, onSelect }: PeriodChipsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('map.periodLabel')} style={styles.group}>
      {PERIODS.map((period) => {
        const label = t(`map.periods.${period}`);
        const isSelected = period === selectedPeriod;
        return (
          <Touchable
            key={period}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onSelect(period)}
            style={[styles.chip, isSelected && styles.selectedChip]}
          >
            <Text variant="control" color={isSelected ? 'onPrimary' : 'text'}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 6,
    pointerEvents: 'box-none',
  },
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: 54,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
