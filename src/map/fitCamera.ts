import type { ViewportSize } from '../services/MapView';
import { clampValue } from '../utils/clampValue';
import { clampResolution, getResolution, getScreenOffset, type Camera } from './camera';
import { getWrappedOffset, WORLD_WIDTH_DEGREES, type WorldPoint } from './projection';

/** A rectangle around its centre, in world units. */
export interface Bounds extends WorldPoint {
  width: number;
  height: number;
}

/** The space at each edge, in points, for half a marker and, at the bottom, the zoom buttons. */
const FIT_MARGIN = { side: 60, top: 60, bottom: 126 };
const MIN_FIT_FRACTION = 0.4;
/** A single site opens with its neighbourhood around it. */
const MAX_OVERVIEW_ZOOM_LEVEL = 15.5;
/** On a phone, a platform map may not zoom out beyond about 65 degrees of longitude. */
const MAX_ANCHOR_OFFSET = 25 / WORLD_WIDTH_DEGREES;
/** The part of the viewport's height, from its top, in which a marker is clear of the sheet. */
const UNCOVERED_FRACTION = 0.17;

/**
 * Returns bounds that contain `points` and `anchor`. Their centre is near enough to `anchor` that
 * it stays visible on a map that cannot show all of the bounds.
 */
export function computeBounds(anchor: WorldPoint, points: readonly WorldPoint[]): Bounds {
  let [west, east, north, south] = [0, 0, anchor.y, anchor.y];
  for (const point of points) {
    const offset = getWrappedOffset(point.x, anchor.x);
    west = Math.min(west, offset);
    east = Math.max(east, offset);
    north = Math.min(north, point.y);
    south = Math.max(south, point.y);
  }
  const center = clampValue((west + east) / 2, -MAX_ANCHOR_OFFSET, MAX_ANCHOR_OFFSET);
  return {
    x: anchor.x + center,
    y: (north + south) / 2,
    width: 2 * Math.max(east - center, center - west),
    height: south - north,
  };
}

function getFitResolution(bounds: Bounds, { width, height }: ViewportSize): number {
  return Math.max(
    bounds.width / Math.max(width - 2 * FIT_MARGIN.side, width * MIN_FIT_FRACTION),
    bounds.height /
      Math.max(height - FIT_MARGIN.top - FIT_MARGIN.bottom, height * MIN_FIT_FRACTION),
  );
}

/** Returns the camera that centres `bounds` between the margins. */
function centerBounds({ x, y }: Bounds, resolution: number, size: ViewportSize): Camera {
  const camera = { x, y, resolution: clampResolution(resolution, size) };
  return { ...camera, y: y + ((FIT_MARGIN.bottom - FIT_MARGIN.top) / 2) * camera.resolution };
}

/** Returns the camera with which the map opens. */
export function fitCamera(bounds: Bounds, size: ViewportSize): Camera {
  const resolution = Math.max(
    getFitResolution(bounds, size),
    getResolution(MAX_OVERVIEW_ZOOM_LEVEL),
  );
  return centerBounds(bounds, resolution, size);
}

/** Fits `bounds`, but zooms in by at least one level, so that repeated calls split any cluster. */
export function zoomIntoBounds(camera: Camera, bounds: Bounds, size: ViewportSize): Camera {
  const resolution = Math.min(getFitResolution(bounds, size), camera.resolution / 2);
  return centerBounds(bounds, resolution, size);
}

/** Pans by the least distance that keeps `point` above an open sheet. */
export function panAboveSheet(camera: Camera, point: WorldPoint, size: ViewportSize): Camera {
  const coveredDistance =
    getScreenOffset(point, camera).y + size.height * (0.5 - UNCOVERED_FRACTION);
  return { ...camera, y: camera.y + Math.max(0, coveredDistance) * camera.resolution };
}
