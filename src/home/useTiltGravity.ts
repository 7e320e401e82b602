import { useEffect } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import type { Tilt } from '../services/TiltSensor';
import { useServices } from '../services/useServices';
import type { World } from './stickerPhysics';
import { FIXED_GRAVITY } from './stickerWorld';

/** Smaller changes, such as a hand's tremor, do not wake the simulation. */
const MIN_GRAVITY_CHANGE = 0.06;
/** Added to y, so that stickers still fall on a phone that lies flat. */
const DOWNWARD_BIAS = 0.3;
/** A sideways tilt below this is ignored, so that stickers stay in position on a roughly level phone. */
const SIDEWAYS_DEAD_ZONE = 0.1;

/** Sets the gravity of `world` from the tilt sensor while `isEnabled`, and to FIXED_GRAVITY otherwise. */
export function useTiltGravity(world: SharedValue<World>, isEnabled: boolean): void {
  const { tiltSensor } = useServices();

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    let appliedGravity = FIXED_GRAVITY;

    function applyGravity(gravity: Tilt): void {
      if (
        Math.hypot(gravity.x - appliedGravity.x, gravity.y - appliedGravity.y) >= MIN_GRAVITY_CHANGE
      ) {
        appliedGravity = gravity;
        scheduleOnUI(() => {
          'worklet';
          world.set({ ...world.get(), gravity, stillDurationSec: 0 });
        });
      }
    }

    const unsubscribe = tiltSensor.addListener(({ x, y }) =>
      applyGravity({ x: Math.abs(x) < SIDEWAYS_DEAD_ZONE ? 0 : x, y: y + DOWNWARD_BIAS }),
    );
    return () => {
      unsubscribe();
      applyGravity(FIXED_GRAVITY);
    };
  }, [isEnabled, tiltSensor, world]);
}
