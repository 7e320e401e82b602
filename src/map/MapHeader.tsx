import { LinearGradient } from 'expo-linear-gradient';
import List from 'lucide-react-native/icons/list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSideInsets } from '../ui/layout';
import { Text } from '../ui/Text';
import { useThemeColors } from '../ui/theme';
import { MIN_TOUCH_SIZE, SPACING } from '../ui/tokens';
import { FloatingChip } from './FloatingChip';
import { OfflineBanner } from './OfflineBanner';
import { PERIODS, type Period } from './periods';

/** Hexadecimal alpha values, from the top of the header to its bottom. */
const SCRIM_ALPHAS = ['F5', 'D9', '00'] as const;
const MAX_FILTER_WIDTH = 380;

interface MapHeaderProps {
  period: Period;
  entryCount: number;
  isOnline: boolean;
  onSelectPeriod: (period: Period) => void;
  onListEntries: () => void;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Keeps the status bar and the title legible over tiles and markers. */
function HeaderScrim(): ReactNode {
  const { background } = useThemeColors();
  const [top, middle, bottom] = SCRIM_ALPHAS;
  return (
    <LinearGradient
      colors={[background + top, background + middle, background + bottom]}
      style={[StyleSheet.absoluteFill, styles.scrim]}
    />
  );
}

export function MapHeader({
  period: selectedPeriod,
  entryCount,
  isOnline,
  onSelectPeriod,
  onListEntries,
  onLayout,
}: MapHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { paddingLeft, paddingRight } = useSideInsets();
  const safePadding = {
    paddingTop: useSafeAreaInsets().top + 10,
    paddingLeft: paddingLeft + SPACING.screen,
    paddingRight: paddingRight + SPACING.screen,
  };
  return (
    <View onLayout={onLayout} style={[styles.header, safePadding]}>
      <HeaderScrim />
      <View style={styles.row}>
        <Text role="heading" variant="screenTitle">
          {t('common.tabs.map')}
        </Text>
        {entryCount > 0 && (
          <FloatingChip
            role="button"
            icon={List}
            label={t('map.entryCount', { count: entryCount })}
            accessibilityLabel={t('map.listEntries', { count: entryCount })}
            onPress={onListEntries}
          />
        )}
      </View>
      <View role="radiogroup" aria-label={t('map.periodLabel')} style={[styles.row, styles.filter]}>
        {PERIODS.map((period) => (
          <FloatingChip
            key={period}
            role="radio"
            label={t(`map.periods.${period}`)}
            isSelected={period === selectedPeriod}
            onPress={() => onSelectPeriod(period)}
            style={styles.periodChip}
          />
        ))}
      </View>
      {!isOnline && <OfflineBanner />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The header precedes the map in reading order and is drawn over it.
  header: { zIndex: 1, gap: SPACING.sm, pointerEvents: 'box-none' },
  scrim: { pointerEvents: 'none' },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
    pointerEvents: 'box-none',
  },
  filter: { maxWidth: MAX_FILTER_WIDTH },
  periodChip: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
