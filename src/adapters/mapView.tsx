import Constants from 'expo-constants';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { type MapPressEvent, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapRegion, MapViewProps } from '../services/MapView';
import type { Services } from '../services/Services';
import { useIsDarkTheme } from '../ui/theme';
import { useIsInForeground } from '../utils/useIsInForeground';
import { PlatformMarkers } from './PlatformMarkers';

const ANIMATION_DURATION_MS = 350;

function NativeMapView({
  region,
  padding,
  markers,
  onRegionChange,
  onBackgroundPress,
}: MapViewProps): ReactNode {
  const mapView = useRef<MapView>(null);
  /** Null until the first move, which corrects initialRegion for the padding. */
  const displayedRegion = useRef<MapRegion | null>(null);
  const [isReady, setIsReady] = useState(false);
  const isDarkTheme = useIsDarkTheme();
  const durationMs = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;

  useEffect(() => {
    // Android drops a camera command that precedes onMapReady.
    if (isReady && region !== displayedRegion.current) {
      mapView.current?.animateToRegion(region, displayedRegion.current === null ? 0 : durationMs);
      displayedRegion.current = region;
    }
  }, [isReady, region, durationMs]);

  function handleRegionChange({ longitudeDelta, ...reportedRegion }: Region): void {
    if (displayedRegion.current === null) {
      return;
    }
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
      ref={mapView}
      userInterfaceStyle={isDarkTheme ? 'dark' : 'light'}
      mapType={Platform.OS === 'ios' ? 'mutedStandard' : 'standard'}
      initialRegion={region}
      // Android throws a NullPointerException if mapPadding changes between layout and onMapReady.
      mapPadding={isReady ? { ...padding, left: 0, right: 0 } : undefined}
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
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={handleRegionChange}
      onPress={handlePress}
      style={StyleSheet.absoluteFill}
    >
      <PlatformMarkers markers={markers} />
    </MapView>
  );
}

/**
 * Mounts the map only while it is visible. A paused or detached Android map (MapView.savedFeatures
 * in react-native-maps 1.27) misses marker removals, and would show a deleted entry again.
 */
function AndroidMapView(props: MapViewProps): ReactNode {
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  // Android reads userInterfaceStyle only when it creates the view.
  const themeKey = String(useIsDarkTheme());
  return isFocused && isInForeground && <NativeMapView key={themeKey} {...props} />;
}

/** Returns null for an Android build without a Google Maps key, where MapView would crash. */
export function getDeviceMapView(): Services['MapView'] {
  if (Platform.OS === 'ios') {
    return NativeMapView;
  }
  return Constants.expoConfig?.extra?.hasGoogleMapsKey === true ? AndroidMapView : null;
}
