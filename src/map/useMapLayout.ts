import { useMemo, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent, type LayoutRectangle } from 'react-native';
import type { MapViewProps } from '../services/MapView';
import { useBottomClearance } from '../ui/layout';
import { MARKER_SIZE } from './clusters';

const ESTIMATED_HEADER_HEIGHT = 150;

interface MapLayout extends Pick<MapViewProps, 'viewportSize' | 'padding'> {
  onMapLayout: (event: LayoutChangeEvent) => void;
  onHeaderLayout: (event: LayoutChangeEvent) => void;
}

/** Returns the last non-empty layout of a view. A hidden tab can report an empty one. */
function useLayout(): [LayoutRectangle | undefined, (event: LayoutChangeEvent) => void] {
  const [layout, setLayout] = useState<LayoutRectangle>();

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    if (nativeEvent.layout.width > 0) {
      setLayout(nativeEvent.layout);
    }
  }

  return [layout, handleLayout];
}

/** Measures the part of the map between the header and the tab bar, estimating it until layout. */
export function useMapLayout(): MapLayout {
  const windowSize = useWindowDimensions();
  const [mapLayout, onMapLayout] = useLayout();
  const [headerLayout, onHeaderLayout] = useLayout();
  const top = headerLayout?.height ?? ESTIMATED_HEADER_HEIGHT;
  const bottom = useBottomClearance();
  const { width, height } = mapLayout ?? windowSize;
  const viewportSize = useMemo(
    () => ({ width, height: Math.max(height - top - bottom, MARKER_SIZE) }),
    [width, height, top, bottom],
  );
  return { viewportSize, padding: { top, bottom }, onMapLayout, onHeaderLayout };
}
