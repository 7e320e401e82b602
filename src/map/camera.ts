import type { MapRegion, ViewportSize } from '../services/MapView';
import { clampValue } from '../utils/clampValue';
import {
  getWrappedOffset,
  projectCoordinates,
  unprojectPoint,
  WORLD_WIDTH_DEGREES,
  type WorldPoint,
} from './projection';

/** The centre of the viewport and its scale. */
export interface Camera extends WorldPoint {
  /** World units per screen point. */
  resolution: number;
}

/** A distance from the centre of the viewport, in screen points. */
export interface ScreenOffset {
  x: number;
  y: number;
}

/** The width of the world at zoom level 0, in screen points. Each level doubles it. */
const BASE_WORLD_WIDTH = 256;
const MAX_ZOOM_LEVEL = 19;
/** Keeps rounding errors in a reported region from changing an integer level during a pan. */
const ZOOM_LEVEL_TOLERANCE = 0.01;

export function getResolution(zoomLevel: number): number {
  'worklet';
  return 1 / (BASE_WORLD_WIDTH * 2 ** zoomLevel);
}

/** Returns the zoom level of `camera`, rounded down to an integer. */
export function getZoomLevel({ resolution }: Camera): number {
  return Math.floor(ZOOM_LEVEL_TOLERANCE - Math.log2(resolution * BASE_WORLD_WIDTH));
}

export function convertRegionToCamera(region: MapRegion, { width }: ViewportSize): Camera {
  const { latitude, longitude: lng, latitudeDelta, longitudeDelta } = region;
  const north = projectCoordinates({ lat: latitude + latitudeDelta / 2, lng });
  const south = projectCoordinates({ lat: latitude - latitudeDelta / 2, lng });
  const resolution = longitudeDelta / WORLD_WIDTH_DEGREES / width;
  return { x: north.x, y: (north.y + south.y) / 2, resolution };
}

export function convertCameraToRegion({ x, y, resolution }: Camera, size: ViewportSize): MapRegion {
  const north = unprojectPoint({ x, y: y - (size.height / 2) * resolution });
  const south = unprojectPoint({ x, y: y + (size.height / 2) * resolution });
  return {
    latitude: (north.lat + south.lat) / 2,
    longitude: north.lng,
    latitudeDelta: north.lat - south.lat,
    longitudeDelta: size.width * resolution * WORLD_WIDTH_DEGREES,
  };
}

export function getScreenOffset(point: WorldPoint, camera: Camera): ScreenOffset {
  'worklet';
  return {
    x: getWrappedOffset(point.x, camera.x) / camera.resolution,
    y: (point.y - camera.y) / camera.resolution,
  };
}

export function isInViewport(point: WorldPoint, camera: Camera, size: ViewportSize): boolean {
  return (
    Math.abs(point.y - camera.y) <= (size.height / 2) * camera.resolution &&
    Math.abs(getWrappedOffset(point.x, camera.x)) <= (size.width / 2) * camera.resolution
  );
}

/** Moves the map's content by `translation`. The centre stays on the map. */
export function panCamera({ x, y, resolution }: Camera, translation: ScreenOffset): Camera {
  'worklet';
  return {
    x: x - translation.x * resolution,
    y: clampValue(y - translation.y * resolution, 0, 1),
    resolution,
  };
}

/** Limits `resolution` to the range from MAX_ZOOM_LEVEL to one world per viewport width. */
export function clampResolution(resolution: number, { width }: ViewportSize): number {
  'worklet';
  return clampValue(resolution, getResolution(MAX_ZOOM_LEVEL), 1 / width);
}

/** Magnifies the map by `scale`, keeping the content at `focus` stationary. */
export function zoomCamera(
  camera: Camera,
  scale: number,
  focus: ScreenOffset,
  size: ViewportSize,
): Camera {
  'worklet';
  const resolution = clampResolution(camera.resolution / scale, size);
  return {
    x: camera.x + focus.x * (camera.resolution - resolution),
    y: camera.y + focus.y * (camera.resolution - resolution),
    resolution,
  };
}

/** Returns whether the zoom limits allow any magnification in the direction of `scale`. */
export function canZoomCamera({ resolution }: Camera, scale: number, size: ViewportSize): boolean {
  const levelChange = Math.log2(resolution / clampResolution(resolution / scale, size));
  return levelChange * Math.sign(scale - 1) > ZOOM_LEVEL_TOLERANCE;
}
