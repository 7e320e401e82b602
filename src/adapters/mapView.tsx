import Constants from 'expo-constants';
import { useEffect, useRef, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { type MapPressEvent, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapViewProps } from '../services/MapView';
import type { Services } from '../services/Services';
import { useIsDarkTheme } from '../ui/theme';
import { PlatformMarkers } from './PlatformMarkers';

const ANIMATION_DURATION_MS = 350;

function PlatformMapView({
  region,
  padding,
  markers,
  onRegionChange,
  onBackgroundPress,
}: MapViewProps): ReactNode {
  const mapView = useRef<MapView>(null);
  const displayedRegion = useRef(region);
  const theme = useIsDarkTheme() ? 'dark' : 'light';
  const durationMs = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;

  useEffect(() => {
    if (region !== displayedRegion.current) {
      displayedRegion.current = region;
      mapView.current?.animateToRegion(region, durationMs);
    }
  }, [region, durationMs]);

  function handleRegionChange({ longitudeDelta, ...reportedRegion }: Region): void {
    displayedRegion.current = {
      ...reportedRegion,
      // Android reports east minus west, which is negative across the antimeridian.
      longitudeDelta: longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360,
    };
    onRegionChange(displayedRegion.current);
  }

  function handlePress({ nativeEvent }: MapPressEvent): void {
    // The press event of a marker bubbles to the map.
    if (nativeEvent.action !== 'marker-press') {
      onBackgroundPress();
    }
  }

  return (
    <MapView
      // Android reads userInterfaceStyle only when it creates the view.
      key={theme}
      ref={mapView}
      userInterfaceStyle={theme}
      mapType={Platform.OS === 'ios' ? 'mutedStandard' : 'standard'}
      initialRegion={region}
      mapPadding={{ ...padding, left: 0, right: 0 }}
      // Clustering derives the zoom level from longitudeDelta, which needs a flat, north-up view.
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsUserLocation={false}
      showsMyLocationButton={false}
      showsPointsOfInterests={false}
      showsIndoors={false}
      zoomControlEnabled={false}
      onRegionChangeComplete={handleRegionChange}
      onPress={handlePress}
      style={StyleSheet.absoluteFill}
    >
      <PlatformMarkers markers={markers} />
    </MapView>
  );
}

/** Returns null for an Android build without a Google Maps key, where MapView would crash. */
export function getDeviceMapView(): Services['MapView'] {
  const hasGoogleMapsKey = Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
  return Platform.OS === 'android' && !hasGoogleMapsKey ? null : PlatformMapView;
}
