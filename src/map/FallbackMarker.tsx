import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import type { MapMarker } from '../services/MapView';
import { Touchable } from '../ui/Touchable';
import { getScreenOffset, type Camera } from './camera';
import { MARKER_SIZE } from './clusters';
import { projectCoordinates } from './projection';

interface FallbackMarkerProps {
  marker: MapMarker;
  camera: SharedValue<Camera>;
  /** The distance from the top of the view to the centre of the viewport. */
  centerY: number;
}

export function FallbackMarker({ marker, camera, centerY }: FallbackMarkerProps): ReactNode {
  const { x, y } = projectCoordinates(marker.coordinates);
  const translation = useAnimatedStyle(() => {
    const offset = getScreenOffset({ x, y }, camera.get());
    return { transform: [{ translateX: offset.x }, { translateY: offset.y }] };
  });
  return (
    <Animated.View style={[styles.marker, { top: centerY }, translation]}>
      <Touchable role="button" aria-label={marker.label} onPress={marker.onPress}>
        {marker.content}
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', left: '50%', margin: -MARKER_SIZE / 2 },
});
