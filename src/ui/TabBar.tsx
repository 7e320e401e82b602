import { LinearGradient } from 'expo-linear-gradient';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from './Icon';
import { TAB_BAR_HEIGHT, useBottomMargin, useIsWideLayout } from './layout';
import { TabListView } from './TabListView';
import { Text } from './Text';
import { createThemedStyles, useThemeColors } from './theme';
import { MIN_TOUCH_SIZE, RADII, SPACING } from './tokens';
import { Touchable } from './Touchable';

/** Five labels share one row, so they scale less than other text, as in the system's tab bars. */
const MAX_LABEL_SCALE = 1.2;

export interface TabItem {
  label: string;
  icon: LucideIcon;
  isSelected: boolean;
  onPress: () => void;
}

/** A floating pill at the bottom, or a side rail in the wide layout. */
export function TabBar({ items }: { items: readonly TabItem[] }): ReactNode {
  const styles = useStyles();
  const isRail = useIsWideLayout();
  const { background } = useThemeColors();
  const paddingBottom = useBottomMargin();
  const paddingLeft = Math.max(useSafeAreaInsets().left, SPACING.md);
  return (
    <View
      style={
        isRail ? [styles.railContainer, { paddingLeft }] : [styles.pillContainer, { paddingBottom }]
      }
    >
      {!isRail && (
        <LinearGradient
          colors={[`${background}00`, background]}
          locations={[0, 0.75]}
          style={[StyleSheet.absoluteFill, styles.fade]}
        />
      )}
      <TabListView style={[styles.bar, isRail ? styles.rail : styles.pill]}>
        {items.map(({ label, icon, isSelected, onPress }) => {
          const color = isSelected ? 'accentText' : 'secondaryText';
          return (
            <Touchable
              key={label}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={onPress}
              style={[styles.tab, isRail && styles.railTab, isSelected && styles.selectedTab]}
            >
              <Icon icon={icon} color={color} size={21} />
              <Text
                variant="micro"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </TabListView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pillContainer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  fade: { pointerEvents: 'none' },
  railContainer: {
    zIndex: 1,
    justifyContent: 'center',
    paddingRight: SPACING.md,
    backgroundColor: colors.background,
  },
  bar: { padding: 5, borderWidth: 1, borderColor: colors.divider, backgroundColor: colors.card },
  pill: {
    width: '100%',
    maxWidth: 420,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    borderRadius: RADII.pill,
    boxShadow: `0 8px 26px ${colors.floatingShadow}`,
  },
  rail: { borderRadius: RADII.sheet, boxShadow: `0 10px 26px ${colors.shadow}` },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingHorizontal: 2,
    borderRadius: 26,
  },
  railTab: { minWidth: 72, height: 60, paddingHorizontal: SPACING.sm },
  selectedTab: { backgroundColor: colors.accentSurface },
}));
