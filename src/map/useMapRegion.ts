import { useMemo, useState } from 'react';
import { shallow } from 'zustand/shallow';
import type { MapRegion, ViewportSize } from '../services/MapView';
import { convertCameraToRegion, convertRegionToCamera, type Camera } from './camera';
import { fitCamera, type Bounds } from './fitCamera';

interface MapRegionState {
  region: MapRegion;
  camera: Camera;
  setRegion: (region: MapRegion) => void;
  setCamera: (camera: Camera) => void;
  fitBounds: () => void;
}

/** Holds the map's region. It fits `bounds` at first and when they change, unless `isPinned`. */
export function useMapRegion(
  bounds: Bounds,
  size: ViewportSize,
  isPinned: boolean,
): MapRegionState {
  const [currentBounds, setCurrentBounds] = useState(bounds);
  const [customRegion, setCustomRegion] = useState<MapRegion | null>(null);
  const fittedRegion = useMemo(
    () => convertCameraToRegion(fitCamera(currentBounds, size), size),
    [currentBounds, size],
  );
  const region = customRegion ?? fittedRegion;

  if (!shallow(bounds, currentBounds)) {
    setCurrentBounds(bounds);
    setCustomRegion(isPinned ? region : null);
  }

  return {
    region,
    camera: convertRegionToCamera(region, size),
    setRegion: setCustomRegion,
    setCamera: (camera) => setCustomRegion(convertCameraToRegion(camera, size)),
    fitBounds: () => setCustomRegion(null),
  };
}
