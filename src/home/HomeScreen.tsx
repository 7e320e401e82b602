import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToday } from '../clock/useClock';
import { getDayRange } from '../entries/days';
import { SkyStatusBar } from '../scene/SkyStatusBar';
import { useSky } from '../scene/useSky';
import { useEntries, useEntriesInRange } from '../storage/useEntries';
import { SPACING } from '../ui/tokens';
import { HomeScene } from './HomeScene';
import { HomeSheet } from './HomeSheet';

/** The part of the scroll distance by which the scene lags behind the sheet. */
const PARALLAX_RATIO = 0.6;

export function HomeScreen(): ReactNode {
  const sky = useSky();
  const todayEntries = useEntriesInRange(getDayRange(useToday()));
  const lastEntryAt = useEntries().at(-1)?.startAt;
  const insets = useSafeAreaInsets();
  const parallaxRatio = useReducedMotion() ? 0 : PARALLAX_RATIO;

  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const sceneStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: scrollOffset.get() * parallaxRatio }],
  }));
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, scrollOffset.get() / SPACING.xl),
  }));

  return (
    <View style={styles.screen}>
      <SkyStatusBar sky={sky} />
      <Animated.ScrollView
        bounces={false}
        onScroll={handleScroll}
        contentContainerStyle={styles.content}
      >
        <Animated.View style={sceneStyle}>
          <HomeScene sky={sky} todayEntries={todayEntries} lastEntryAt={lastEntryAt} />
        </Animated.View>
        <HomeSheet todayEntries={todayEntries} isLogEmpty={lastEntryAt === undefined} />
      </Animated.ScrollView>
      <Animated.View
        style={[
          styles.statusBarBackdrop,
          { height: insets.top, backgroundColor: sky.gradient[0] },
          backdropStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  statusBarBackdrop: { position: 'absolute', width: '100%', pointerEvents: 'none' },
});
