import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { MapViewProps } from '../services/MapView';
import { createThemedStyles } from '../ui/theme';
import { convertCameraToRegion, convertRegionToCamera } from './camera';
import { FallbackGrid } from './FallbackGrid';
import { FallbackMarker } from './FallbackMarker';
import { ScaleBar } from './ScaleBar';
import { useGestureCamera } from './useGestureCamera';

/** A map view without tiles, for when the device is offline or has no platform map. */
export function FallbackMapView({
  region,
  viewportSize,
  padding,
  markers,
  onRegionChange,
  onBackgroundPress,
}: MapViewProps): ReactNode {
  const styles = useStyles();
  const targetCamera = convertRegionToCamera(region, viewportSize);
  const centerY = padding.top + viewportSize.height / 2;
  const { camera, gesture } = useGestureCamera({
    targetCamera,
    viewportSize,
    centerY,
    onGestureEnd: (finalCamera) => onRegionChange(convertCameraToRegion(finalCamera, viewportSize)),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[StyleSheet.absoluteFill, styles.map]}>
        <FallbackGrid
          camera={camera}
          width={viewportSize.width}
          height={padding.top + viewportSize.height + padding.bottom}
          centerY={centerY}
        />
        <Pressable
          accessible={false}
          focusable={false}
          onPress={onBackgroundPress}
          style={StyleSheet.absoluteFill}
        />
        <ScaleBar camera={targetCamera} bottom={padding.bottom} />
        {markers.map((marker) => (
          <FallbackMarker key={marker.id} marker={marker} camera={camera} centerY={centerY} />
        ))}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  map: { overflow: 'hidden', backgroundColor: colors.background },
}));
