import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import type { Entry } from '../entries/entry';
import { useGoldenRank } from '../storage/useEntries';
import { Sticker } from '../stickers/Sticker';
import type { World } from './stickerPhysics';
import { computeDiscs, type FieldSize } from './stickerWorld';
import { useStickerWorld } from './useStickerWorld';

/** The cost of a frame is quadratic in the number of stickers. */
const MAX_STICKER_COUNT = 60;
/** A sticker's drawing leaves a margin inside its square. */
const SIZE_PER_RADIUS = 2.25;

interface RollingStickerProps {
  entry: Entry;
  radius: number;
  world: SharedValue<World>;
}

function RollingSticker({ entry, radius, world }: RollingStickerProps): ReactNode {
  const { id, shape, color } = entry;
  const size = radius * SIZE_PER_RADIUS;
  const isGolden = useGoldenRank(entry) !== null;
  const position = useAnimatedStyle(() => {
    const body = world.get().bodies.find((other) => other.id === id);
    if (body === undefined) {
      return { opacity: 0 };
    }
    return {
      opacity: 1,
      transform: [
        { translateX: body.x - size / 2 },
        { translateY: body.y - size / 2 },
        { rotate: `${body.angle.toFixed(3)}rad` },
      ],
    };
  });
  return (
    <Animated.View testID="rolling-sticker" style={[styles.sticker, position]}>
      <Sticker shape={shape} color={color} size={size} isGolden={isGolden} />
    </Animated.View>
  );
}

function RollingStickers({
  entries,
  size,
}: {
  entries: readonly Entry[];
  size: FieldSize;
}): ReactNode {
  const discs = useMemo(() => computeDiscs(entries, size), [entries, size]);
  const world = useStickerWorld(discs, size);
  return discs.map(({ id, radius }, index) => (
    <RollingSticker key={id} entry={entries[index] as Entry} radius={radius} world={world} />
  ));
}

/** Fills its parent with one rolling sticker per entry. */
export function StickerField({ entries }: { entries: readonly Entry[] }): ReactNode {
  const [size, setSize] = useState<FieldSize | null>(null);
  const latestEntries = useMemo(() => entries.slice(-MAX_STICKER_COUNT), [entries]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen can report a size of zero.
    if (layout.width > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  return (
    <View
      testID="sticker-field"
      onLayout={handleLayout}
      style={[StyleSheet.absoluteFill, styles.field]}
    >
      {size && <RollingStickers entries={latestEntries} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { pointerEvents: 'none' },
  sticker: { position: 'absolute' },
});
