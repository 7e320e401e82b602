import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, WIDE_LAYOUT_MIN_WIDTH } from './tokens';

export const TAB_BAR_HEIGHT = 64;

export const IsTabScreenContext = createContext(false);

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}

/** Returns the distance from the window's bottom edge to a floating or pinned element. */
export function useBottomMargin(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.md);
}

/** Returns the height that the home bar and, on a tab screen, the floating tab bar cover. */
export function useBottomClearance(): number {
  const isWideLayout = useIsWideLayout();
  const hasTabBar = useContext(IsTabScreenContext) && !isWideLayout;
  return useBottomMargin() + (hasTabBar ? TAB_BAR_HEIGHT : 0);
}

/** Returns the widths that a notch or a navigation bar covers at a screen's sides, in landscape. */
export function useSideInsets(): { paddingLeft: number; paddingRight: number } {
  const { left, right } = useSafeAreaInsets();
  const isWideLayout = useIsWideLayout();
  const hasRail = useContext(IsTabScreenContext) && isWideLayout;
  return { paddingLeft: hasRail ? 0 : left, paddingRight: right };
}

interface ContentPadding {
  paddingTop: number;
  paddingHorizontal: number;
  paddingBottom: number;
}

/** Returns the contentContainerStyle of a screen's scroll view or list. */
export function useContentPadding(): ContentPadding {
  return {
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.screen,
    paddingBottom: useBottomClearance() + SPACING.screen,
  };
}
