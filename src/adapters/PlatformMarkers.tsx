import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { MapMarker } from '../services/MapView';
import { useIsScreenReaderEnabled } from '../utils/useIsScreenReaderEnabled';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** Android draws a marker into a bitmap, so a new appearance needs a new marker. */
function getMarkerKey({ id, appearanceKey }: MapMarker): string {
  return `${id}:${appearanceKey}`;
}

/**
 * Returns `markers` with the mounted ones first, in their previous order. On Android,
 * react-native-maps 1.27 (MapView.safeAddFeature) overwrites the child at the index of an
 * insertion, which leaves that marker on the map for good. Appending is safe.
 */
function useAppendOnlyOrder(markers: readonly MapMarker[]): readonly MapMarker[] {
  const [state, setState] = useState({ markers, orderedMarkers: markers });
  if (state.markers !== markers) {
    const markersByKey = new Map(markers.map((marker) => [getMarkerKey(marker), marker]));
    const keys = new Set([...state.orderedMarkers.map(getMarkerKey), ...markersByKey.keys()]);
    setState({ markers, orderedMarkers: [...keys].flatMap((key) => markersByKey.get(key) ?? []) });
  }
  return state.orderedMarkers;
}

export function PlatformMarkers({ markers }: { markers: readonly MapMarker[] }): ReactNode {
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  return useAppendOnlyOrder(markers).map((marker) => (
    <Marker
      key={getMarkerKey(marker)}
      coordinate={{ latitude: marker.coordinates.lat, longitude: marker.coordinates.lng }}
      anchor={CENTER_ANCHOR}
      // The native maps announce a marker by its title, but also show it in a callout on a press.
      title={isScreenReaderEnabled ? marker.label : undefined}
      onPress={marker.onPress}
    >
      <View accessible role="button" aria-label={marker.label} collapsable={false}>
        {marker.content}
      </View>
    </Marker>
  ));
}
