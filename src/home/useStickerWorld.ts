import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import {
  useAnimatedReaction,
  useFrameCallback,
  useReducedMotion,
  useSharedValue,
  type FrameInfo,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { useSetting } from '../storage/useStores';
import { SECOND_MS } from '../utils/timeUnits';
import { useIsInForeground } from '../utils/useIsInForeground';
import { isWorldAtRest, stepWorld, type World } from './stickerPhysics';
import { EMPTY_WORLD, settleWorld, setWorldDiscs, type Disc, type FieldSize } from './stickerWorld';
import { useTiltGravity } from './useTiltGravity';

/** Simulates `discs` on the UI thread. No frame runs at rest, off screen or in the background. */
export function useStickerWorld(discs: readonly Disc[], size: FieldSize): SharedValue<World> {
  const world = useSharedValue(EMPTY_WORLD);
  const [isAtRest, setIsAtRest] = useState(true);
  const isMotionOn = useSetting('motionOn');
  const isMotionReduced = useReducedMotion();
  const isFocused = useIsFocused();
  const isVisible = useIsInForeground() && isFocused;

  useTiltGravity(world, isVisible && isMotionOn && !isMotionReduced && discs.length > 0);

  useEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      const nextWorld = setWorldDiscs(world.get(), discs, size);
      world.set(isMotionReduced ? settleWorld(nextWorld) : nextWorld);
    });
  }, [discs, isMotionReduced, size, world]);

  useAnimatedReaction(
    () => isWorldAtRest(world.get()),
    (current, previous) => {
      if (current !== previous) {
        scheduleOnRN(setIsAtRest, current);
      }
    },
  );

  const stepFrame = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      world.set(stepWorld(world.get(), (timeSincePreviousFrame ?? 0) / SECOND_MS));
    },
    [world],
  );
  const frameCallback = useFrameCallback(stepFrame, false);

  useEffect(
    () => frameCallback.setActive(isVisible && !isAtRest),
    [frameCallback, isAtRest, isVisible],
  );

  return world;
}
