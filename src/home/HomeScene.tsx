import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Entry } from '../entries/entry';
import { Landscape } from '../scene/Landscape';
import type { Sky } from '../scene/useSky';
import { useSideInsets } from '../ui/layout';
import { RADII, READABLE_WIDTH, SPACING } from '../ui/tokens';
import { clampValue } from '../utils/clampValue';
import { SceneIllustration } from './SceneIllustration';
import { StickerField } from './StickerField';
import { TodayCount } from './TodayCount';

const FIELD_HEIGHT_RATIO = 0.2;
const MIN_FIELD_HEIGHT = 112;
const MAX_FIELD_HEIGHT = 220;

interface HomeSceneProps {
  sky: Sky;
  todayEntries: readonly Entry[];
  lastEntryAt: number | undefined;
}

/** The count above the stickers' field. They do not overlap, so no sticker can cover the count. */
export function HomeScene({ sky, todayEntries, lastEntryAt }: HomeSceneProps): ReactNode {
  const paddingTop = useSafeAreaInsets().top + SPACING.card;
  const { height: windowHeight } = useWindowDimensions();
  const height = Math.round(
    clampValue(windowHeight * FIELD_HEIGHT_RATIO, MIN_FIELD_HEIGHT, MAX_FIELD_HEIGHT),
  );
  return (
    <View style={[styles.scene, { paddingTop }]}>
      <Landscape sky={sky} />
      <View style={useSideInsets()}>
        <View style={styles.count}>
          <TodayCount count={todayEntries.length} lastEntryAt={lastEntryAt} textColor={sky.text} />
        </View>
      </View>
      <View style={{ height }}>
        <SceneIllustration
          todayCount={todayEntries.length}
          lastEntryAt={lastEntryAt}
          isNight={sky.period === 'night'}
          height={height}
        />
        <StickerField entries={todayEntries} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { paddingBottom: RADII.sheet },
  count: {
    width: '100%',
    maxWidth: READABLE_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.screen,
    paddingBottom: SPACING.xs,
  },
});
