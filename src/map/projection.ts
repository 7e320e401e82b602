import type { Coordinates } from '../entries/coordinates';
import { clampValue } from '../utils/clampValue';

/** A Web Mercator position. The world is 1 unit wide; x grows eastwards and y southwards. */
export interface WorldPoint {
  x: number;
  y: number;
}

export const WORLD_WIDTH_DEGREES = 360;

const RADIANS_PER_DEGREE = Math.PI / 180;
const EQUATOR_LENGTH_METERS = 40_075_017;
/** The projection of a pole is infinite. */
const MAX_LATITUDE = 89.9999;

export function projectCoordinates({ lat, lng }: Coordinates): WorldPoint {
  const radians = clampValue(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return {
    x: lng / WORLD_WIDTH_DEGREES + 0.5,
    y: 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI),
  };
}

/** Returns the shortest signed distance from `originX` to `x`, which may cross the antimeridian. */
export function getWrappedOffset(x: number, originX: number): number {
  'worklet';
  const offset = x - originX;
  return offset - Math.round(offset);
}

export function unprojectPoint({ x, y }: WorldPoint): Coordinates {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lng: getWrappedOffset(x, 0.5) * WORLD_WIDTH_DEGREES,
  };
}

export function getMetersPerWorldUnit(point: WorldPoint): number {
  return EQUATOR_LENGTH_METERS * Math.cos(unprojectPoint(point).lat * RADIANS_PER_DEGREE);
}
