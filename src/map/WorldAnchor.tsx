import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import type { Coordinates } from '../entries/coordinates';
import { getScreenOffset, type Camera } from './camera';
import { MARKER_SIZE } from './clusters';
import { projectCoordinates } from './projection';

interface WorldAnchorProps {
  coordinates: Coordinates;
  camera: SharedValue<Camera>;
  /** The distance from the top of the view to the centre of the viewport. */
  centerY: number;
  children: ReactNode;
}

/** Keeps its children centred on `coordinates` as `camera` moves. They may overflow it. */
export function WorldAnchor({
  coordinates,
  camera,
  centerY,
  children,
}: WorldAnchorProps): ReactNode {
  const { x, y } = projectCoordinates(coordinates);
  const translation = useAnimatedStyle(() => {
    const offset = getScreenOffset({ x, y }, camera.get());
    return { transform: [{ translateX: offset.x }, { translateY: offset.y }] };
  });
  return (
    <Animated.View style={[styles.anchor, { top: centerY }, translation]}>{children}</Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: '50%',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
