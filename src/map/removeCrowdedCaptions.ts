import type { MapMarker } from '../services/MapView';
import { isInViewport } from './camera';
import { projectCoordinates } from './projection';

export const MAX_CAPTION_WIDTH = 124;

/** A marker below this entryShare needs MINOR_CLEARANCE around it to keep its caption. */
const MIN_MAJOR_SHARE = 0.04;
/** Rectangles centred on a marker, in points. The first only keeps two captions from overlapping. */
const MAJOR_CLEARANCE = { width: 2 * MAX_CAPTION_WIDTH, height: 40 };
const MINOR_CLEARANCE = { width: 2 * MAX_CAPTION_WIDTH, height: 220 };

/** Returns `markers` without the caption of each one that has an earlier marker in its clearance. */
export function removeCrowdedCaptions(
  markers: readonly MapMarker[],
  resolution: number,
): MapMarker[] {
  const points = markers.map(({ coordinates }) => projectCoordinates(coordinates));
  return markers.map((marker, index) => {
    const center = { ...projectCoordinates(marker.coordinates), resolution };
    const clearance = marker.entryShare < MIN_MAJOR_SHARE ? MINOR_CLEARANCE : MAJOR_CLEARANCE;
    const isCrowded = points
      .slice(0, index)
      .some((point) => isInViewport(point, center, clearance));
    return isCrowded ? { ...marker, caption: null } : marker;
  });
}
