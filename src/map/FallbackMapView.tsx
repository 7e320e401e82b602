import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { Coordinates } from '../entries/coordinates';
import type { MapMarker, MapViewProps } from '../services/MapView';
import { convertCameraToRegion, convertRegionToCamera, isInViewport } from './camera';
import { ContourRings } from './ContourRings';
import { useFallbackColors } from './fallbackColors';
import { FallbackGrid } from './FallbackGrid';
import { FallbackMarker } from './FallbackMarker';
import { projectCoordinates } from './projection';
import { removeCrowdedCaptions } from './removeCrowdedCaptions';
import { ScaleBar } from './ScaleBar';
import { useGestureCamera } from './useGestureCamera';
import { WorldAnchor } from './WorldAnchor';

/** Returns an angle that is constant for a position and differs between nearby ones. */
function getRotationDegrees({ lat, lng }: Coordinates): number {
  return Math.round((lat + lng) * 1e5) % 360;
}

/** A map view without tiles, for when the device is offline or has no platform map. */
export function FallbackMapView({
  region,
  viewportSize,
  padding,
  markers,
  onRegionChange,
  onBackgroundPress,
}: MapViewProps): ReactNode {
  const backgroundColor = useFallbackColors().paper;
  const targetCamera = convertRegionToCamera(region, viewportSize);
  const displayedMarkers = removeCrowdedCaptions(markers, targetCamera.resolution);
  const centerY = padding.top + viewportSize.height / 2;
  const { camera, gesture, isPanning } = useGestureCamera({
    targetCamera,
    viewportSize,
    centerY,
    onGestureEnd: (finalCamera) => onRegionChange(convertCameraToRegion(finalCamera, viewportSize)),
  });

  // The content follows the pointer, so a pan ends on the view where it began, as a press does.
  function handlePress(onPress: () => void): void {
    if (!isPanning.get()) {
      onPress();
    }
  }

  function renderLayer(renderContent: (marker: MapMarker) => ReactNode): ReactNode {
    return displayedMarkers.map((marker) => (
      <WorldAnchor
        key={marker.id}
        coordinates={marker.coordinates}
        camera={camera}
        centerY={centerY}
      >
        {renderContent(marker)}
      </WorldAnchor>
    ));
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[StyleSheet.absoluteFill, styles.map, { backgroundColor }]}>
        <FallbackGrid
          camera={camera}
          width={viewportSize.width}
          height={padding.top + viewportSize.height + padding.bottom}
          centerY={centerY}
        />
        {renderLayer(({ entryShare, coordinates }) => (
          <ContourRings entryShare={entryShare} rotationDegrees={getRotationDegrees(coordinates)} />
        ))}
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => handlePress(onBackgroundPress)}
          style={StyleSheet.absoluteFill}
        />
        {renderLayer((marker) => (
          <FallbackMarker
            marker={marker}
            onPress={() => handlePress(marker.onPress)}
            isInViewport={isInViewport(
              projectCoordinates(marker.coordinates),
              targetCamera,
              viewportSize,
            )}
          />
        ))}
        <ScaleBar camera={targetCamera} bottom={padding.bottom} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
});
