import { useEffect } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { ViewportSize } from '../services/MapView';
import { SECOND_MS } from '../utils/timeUnits';
import { panCamera, zoomCamera, type Camera } from './camera';
import { getWrappedOffset } from './projection';

const ANIMATION = { duration: 400, easing: Easing.out(Easing.cubic) };
/** The travel per unit of release velocity at which ANIMATION starts with that same velocity. */
const FLING_DURATION_SEC = ANIMATION.duration / 3 / SECOND_MS;

interface GestureCameraOptions {
  targetCamera: Camera;
  viewportSize: ViewportSize;
  /** The distance from the top of the view to the centre of the viewport. */
  centerY: number;
  onGestureEnd: (camera: Camera) => void;
}

interface GestureCamera {
  camera: SharedValue<Camera>;
  gesture: ComposedGesture;
  /** True from the start of a pan until its fling ends or the next touch begins. */
  isPanning: SharedValue<boolean>;
}

/** Returns a camera on the UI thread that follows pans and pinches and animates to targetCamera. */
export function useGestureCamera({
  targetCamera,
  viewportSize,
  centerY,
  onGestureEnd,
}: GestureCameraOptions): GestureCamera {
  const camera = useSharedValue(targetCamera);
  const isPanning = useSharedValue(false);
  const { x, y, resolution } = targetCamera;
  const flingDurationSec = useReducedMotion() ? 0 : FLING_DURATION_SEC;

  useEffect(() => {
    const currentX = camera.get().x;
    const nearestX = currentX + getWrappedOffset(x, currentX);
    camera.set(
      withTiming({ x: nearestX, y, resolution }, ANIMATION, (isFinished) => {
        if (isFinished) {
          isPanning.set(false);
        }
      }),
    );
  }, [camera, isPanning, x, y, resolution]);

  const panGesture = Gesture.Pan()
    .withTestId('mapPan')
    .averageTouches(true)
    .onBegin(() => isPanning.set(false))
    .onStart(() => isPanning.set(true))
    .onChange(({ changeX, changeY }) => {
      camera.set(panCamera(camera.get(), { x: changeX, y: changeY }));
    })
    .onEnd(({ velocityX, velocityY }) => {
      const fling = { x: velocityX * flingDurationSec, y: velocityY * flingDurationSec };
      scheduleOnRN(onGestureEnd, panCamera(camera.get(), fling));
    });

  const pinchGesture = Gesture.Pinch()
    .withTestId('mapPinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      const focus = { x: focalX - viewportSize.width / 2, y: focalY - centerY };
      camera.set(zoomCamera(camera.get(), scaleChange, focus, viewportSize));
    })
    .onEnd(() => scheduleOnRN(onGestureEnd, camera.get()));

  return { camera, isPanning, gesture: Gesture.Simultaneous(panGesture, pinchGesture) };
}
