import type { ReactElement } from 'react';
import type { Coordinates } from '../entries/coordinates';

/** A centre and a span, in degrees. longitudeDelta is positive, also across the antimeridian. */
export interface MapRegion {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

export interface MapMarker {
  id: string;
  /** Changes whenever `content` looks different. */
  appearanceKey: string;
  coordinates: Coordinates;
  /** The fraction of the map's entries that the marker represents, from 0 to 1. */
  entryShare: number;
  /** The name for screen readers. */
  label: string;
  /** The name of the place group, for a view that has no tiles to identify the position. */
  caption: string | null;
  /** A view of fixed size, centred on `coordinates`. */
  content: ReactElement;
  onPress: () => void;
}

/** Width and height in points. */
export interface ViewportSize {
  width: number;
  height: number;
}

export interface MapViewProps {
  /** The region of the viewport. The view animates to any value that it did not report itself. */
  region: MapRegion;
  /** The size of the view without `padding`. */
  viewportSize: ViewportSize;
  /** The heights that the floating controls and the tab bar cover. */
  padding: { top: number; bottom: number };
  /** In order of priority: the marker with the most used site is first. */
  markers: readonly MapMarker[];
  /** Called when a pan or a zoom ends. */
  onRegionChange: (region: MapRegion) => void;
  onBackgroundPress: () => void;
}
