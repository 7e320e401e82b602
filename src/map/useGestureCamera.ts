import { useEffect } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { ViewportSize } from '../services/MapView';
import { panCamera, zoomCamera, type Camera } from './camera';
import { getWrappedOffset } from './projection';

const ANIMATION = { duration: 400, easing: Easing.out(Easing.cubic) };

interface GestureCameraOptions {
  targetCamera: Camera;
  viewportSize: ViewportSize;
  /** The distance from the top of the view to the centre of the viewport. */
  centerY: number;
  onGestureEnd: (camera: Camera) => void;
}

/** Returns a camera on the UI thread that follows pans and pinches and animates to targetCamera. */
export function useGestureCamera({
  targetCamera,
  viewportSize,
  centerY,
  onGestureEnd,
}: GestureCameraOptions): { camera: SharedValue<Camera>; gesture: ComposedGesture } {
  const camera = useSharedValue(targetCamera);
  const { x, y, resolution } = targetCamera;

  useEffect(() => {
    const currentX = camera.get().x;
    const nearestX = currentX + getWrappedOffset(x, currentX);
    camera.set(withTiming({ x: nearestX, y, resolution }, ANIMATION));
  }, [camera, x, y, resolution]);

  const panGesture = Gesture.Pan()
    .withTestId('mapPan')
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      camera.set(panCamera(camera.get(), { x: changeX, y: changeY }));
    })
    .onEnd(() => scheduleOnRN(onGestureEnd, camera.get()));

  const pinchGesture = Gesture.Pinch()
    .withTestId('mapPinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      const focus = { x: focalX - viewportSize.width / 2, y: focalY - centerY };
      camera.set(zoomCamera(camera.get(), scaleChange, focus, viewportSize));
    })
    .onEnd(() => scheduleOnRN(onGestureEnd, camera.get()));

  return { camera, gesture: Gesture.Simultaneous(panGesture, pinchGesture) };
}
