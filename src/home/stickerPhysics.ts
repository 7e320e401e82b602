import type { Tilt } from '../services/TiltSensor';
import { clampValue } from '../utils/clampValue';

/** A disc. Lengths are in points, velocities in points per second and `angle` in radians. */
export interface Body {
  id: string;
  radius: number;
  x: number;
  y: number;
  velocityX: number;
  velocityY: number;
  angle: number;
  /** The position at which the world's stillDurationSec was last reset. */
  anchorX: number;
  anchorY: number;
}

export interface World {
  bodies: readonly Body[];
  width: number;
  height: number;
  gravity: Tilt;
  /** The time for which every body has stayed within REST_DISTANCE of its anchor. */
  stillDurationSec: number;
}

const GRAVITY_ACCELERATION = 1100;
const SUBSTEP_SEC = 1 / 240;
const MAX_SUBSTEP_COUNT = 8;
const MAX_SPEED = 700;
const VELOCITY_RETAINED_PER_SUBSTEP = 0.992;
const WALL_RESTITUTION = 0.35;
const MIN_BOUNCE_SPEED = 150;
const REST_DISTANCE = 0.6;
const REST_DURATION_SEC = 0.4;

function separateBodies(first: Body, second: Body): void {
  'worklet';
  const deltaX = second.x - first.x;
  const deltaY = second.y - first.y;
  const minDistance = first.radius + second.radius;
  const squaredDistance = deltaX * deltaX + deltaY * deltaY;
  if (squaredDistance >= minDistance * minDistance) {
    return;
  }
  const distance = Math.sqrt(squaredDistance);
  const shift = (minDistance - distance) / 2;
  const shiftX = distance === 0 ? shift : (deltaX / distance) * shift;
  const shiftY = distance === 0 ? 0 : (deltaY / distance) * shift;
  first.x -= shiftX;
  first.y -= shiftY;
  second.x += shiftX;
  second.y += shiftY;
}

/** Returns the velocity along one axis after a substep that moved the body by `displacement`. */
function computeVelocity(
  displacement: number,
  previousVelocity: number,
  hasHitWall: boolean,
): number {
  'worklet';
  if (hasHitWall && Math.abs(previousVelocity) > MIN_BOUNCE_SPEED) {
    return -previousVelocity * WALL_RESTITUTION;
  }
  return clampValue(
    (displacement / SUBSTEP_SEC) * VELOCITY_RETAINED_PER_SUBSTEP,
    -MAX_SPEED,
    MAX_SPEED,
  );
}

/** One substep of position-based dynamics: move, resolve overlaps, then derive the velocities. */
function runSubstep(bodies: Body[], { width, height, gravity }: World): void {
  'worklet';
  const origins = bodies.map(({ x, y }) => ({ x, y }));
  for (const body of bodies) {
    body.x += (body.velocityX + gravity.x * GRAVITY_ACCELERATION * SUBSTEP_SEC) * SUBSTEP_SEC;
    body.y += (body.velocityY + gravity.y * GRAVITY_ACCELERATION * SUBSTEP_SEC) * SUBSTEP_SEC;
  }
  bodies.forEach((body, index) => {
    for (let otherIndex = index + 1; otherIndex < bodies.length; otherIndex++) {
      separateBodies(body, bodies[otherIndex] as Body);
    }
  });
  origins.forEach((origin, index) => {
    const body = bodies[index] as Body;
    const x = clampValue(body.x, body.radius, width - body.radius);
    const y = clampValue(body.y, body.radius, height - body.radius);
    body.velocityX = computeVelocity(x - origin.x, body.velocityX, x !== body.x);
    body.velocityY = computeVelocity(y - origin.y, body.velocityY, y !== body.y);
    body.angle += ((x - origin.x) * Math.sign(gravity.y)) / body.radius;
    body.x = x;
    body.y = y;
  });
}

/** Returns `world` after `elapsedSec`. A long frame is shortened, so that no body passes through another. */
export function stepWorld(world: World, elapsedSec: number): World {
  'worklet';
  const substepCount = clampValue(Math.round(elapsedSec / SUBSTEP_SEC), 1, MAX_SUBSTEP_COUNT);
  const bodies = world.bodies.map((body) => ({ ...body }));
  for (let index = 0; index < substepCount; index++) {
    runSubstep(bodies, world);
  }
  if (
    bodies.every((body) => Math.hypot(body.x - body.anchorX, body.y - body.anchorY) < REST_DISTANCE)
  ) {
    return {
      ...world,
      bodies,
      stillDurationSec: world.stillDurationSec + substepCount * SUBSTEP_SEC,
    };
  }
  for (const body of bodies) {
    body.anchorX = body.x;
    body.anchorY = body.y;
  }
  return { ...world, bodies, stillDurationSec: 0 };
}

export function isWorldAtRest(world: World): boolean {
  'worklet';
  return world.bodies.length === 0 || world.stillDurationSec >= REST_DURATION_SEC;
}
