import type { Entry } from '../entries/entry';
import type { Tilt } from '../services/TiltSensor';
import { clampValue } from '../utils/clampValue';
import { SECONDS_PER_MINUTE } from '../utils/timeUnits';
import { isWorldAtRest, stepWorld, type Body, type World } from './stickerPhysics';

export type Disc = Pick<Body, 'id' | 'radius'>;
export type FieldSize = Pick<World, 'width' | 'height'>;

export const FIXED_GRAVITY: Tilt = { x: 0, y: 1 };
export const EMPTY_WORLD: World = {
  bodies: [],
  width: 0,
  height: 0,
  gravity: FIXED_GRAVITY,
  stillDurationSec: 0,
};

export const MIN_RADIUS = 20;
export const MAX_RADIUS = 36;
const MAX_RADIUS_DURATION_SEC = 15 * SECONDS_PER_MINUTE;
/** The duration that sizes the sticker of an untimed entry. */
const DEFAULT_DURATION_SEC = 2 * SECONDS_PER_MINUTE;
/** The largest part of the field's area that the discs may cover. */
const MAX_AREA_RATIO = 0.4;
/** Multiples of this value modulo 1 are spread evenly for any count. */
const GOLDEN_RATIO_CONJUGATE = 0.618;
const FRAME_SEC = 1 / 30;
const MAX_SETTLING_FRAME_COUNT = 300;

/** Returns a disc per entry, sized by duration. All shrink equally when they would crowd the field. */
export function computeDiscs(entries: readonly Entry[], { width, height }: FieldSize): Disc[] {
  const discs = entries.map(({ id, durationSec }) => {
    const ratio = clampValue((durationSec ?? DEFAULT_DURATION_SEC) / MAX_RADIUS_DURATION_SEC, 0, 1);
    return { id, radius: MIN_RADIUS + (MAX_RADIUS - MIN_RADIUS) * Math.sqrt(ratio) };
  });
  const totalArea = discs.reduce((area, { radius }) => area + Math.PI * radius * radius, 0);
  const scale = Math.min(1, Math.sqrt((width * height * MAX_AREA_RATIO) / totalArea));
  return discs.map(({ id, radius }) => ({ id, radius: radius * scale }));
}

/** Returns a body near the top of the field. The first few start on the left, clear of the outhouse. */
function createBody({ id, radius }: Disc, index: number, { width, height }: FieldSize): Body {
  'worklet';
  const spread = Math.min(1, 0.36 + index * 0.04);
  const x = radius + ((0.45 + index * GOLDEN_RATIO_CONJUGATE) % 1) * spread * (width - 2 * radius);
  const y = radius + ((index % 3) / 4) * (height - 2 * radius);
  return { id, radius, x, y, velocityX: 0, velocityY: 0, angle: 0, anchorX: x, anchorY: y };
}

/** Returns `world` with one body per disc. A body that already exists keeps its position. */
export function setWorldDiscs(world: World, discs: readonly Disc[], size: FieldSize): World {
  'worklet';
  const bodies = discs.map((disc, index) => {
    const body = world.bodies.find(({ id }) => id === disc.id);
    return body === undefined ? createBody(disc, index, size) : { ...body, radius: disc.radius };
  });
  return { ...world, ...size, bodies, stillDurationSec: 0 };
}

/** Returns `world` as it is once its bodies have come to rest. */
export function settleWorld(world: World): World {
  'worklet';
  let result = world;
  for (let index = 0; index < MAX_SETTLING_FRAME_COUNT && !isWorldAtRest(result); index++) {
    result = stepWorld(result, FRAME_SEC);
  }
  return result;
}
