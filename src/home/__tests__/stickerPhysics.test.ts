import fc from 'fast-check';
import { buildEntries, buildEntry } from '../../../test/buildEntry';
import { isWorldAtRest, stepWorld } from '../stickerPhysics';
import {
  computeDiscs,
  EMPTY_WORLD,
  MAX_RADIUS,
  MIN_RADIUS,
  settleWorld,
  setWorldDiscs,
} from '../stickerWorld';

const FIELD_SIZE = { width: 360, height: 128 };
const FRAME_SEC = 1 / 60;

function buildWorld(count, gravity = EMPTY_WORLD.gravity) {
  const entries = buildEntries({ count }).map((entry, index) => ({
    ...entry,
    durationSec: (index * 137) % 1200,
  }));
  return { ...setWorldDiscs(EMPTY_WORLD, computeDiscs(entries, FIELD_SIZE), FIELD_SIZE), gravity };
}

function isInsideField({ x, y, radius }) {
  return (
    x >= radius && x <= FIELD_SIZE.width - radius && y >= radius && y <= FIELD_SIZE.height - radius
  );
}

function getMaxOverlap({ bodies }) {
  const overlaps = bodies.flatMap((body, index) =>
    bodies
      .slice(index + 1)
      .map((other) => body.radius + other.radius - Math.hypot(body.x - other.x, body.y - other.y)),
  );
  return Math.max(...overlaps);
}

it('does not mutate its argument', () => {
  const world = buildWorld(3);
  const expectedWorld = structuredClone(world);

  stepWorld(world, FRAME_SEC);

  expect(world).toEqual(expectedWorld);
});

it('drops a body to the floor under fixed gravity', () => {
  const [body] = settleWorld(buildWorld(1)).bodies;

  expect(body.y).toBeCloseTo(FIELD_SIZE.height - body.radius);
});

it('rolls a body clockwise to the right wall under a rightward tilt', () => {
  const [body] = settleWorld(buildWorld(1, { x: 0.5, y: 0.8 })).bodies;

  expect(body.x).toBeCloseTo(FIELD_SIZE.width - body.radius);
  expect(body.angle).toBeGreaterThan(0);
});

describe.each([
  { x: 0, y: 1 },
  { x: 0.7, y: 0.7 },
  { x: -1, y: 0.3 },
  { x: 0, y: -0.7 },
])('30 bodies under gravity %j', (gravity) => {
  const settledWorld = settleWorld(buildWorld(30, gravity));

  it('come to rest within 10 seconds', () => {
    expect(isWorldAtRest(settledWorld)).toBe(true);
  });

  it('overlap by less than 2 points', () => {
    expect(getMaxOverlap(settledWorld)).toBeLessThan(2);
  });
});

it('keeps 30 bodies inside the field for any tilts and frame durations', () => {
  const axis = fc.double({ min: -3, max: 3, noNaN: true });
  const frame = fc.record({
    gravity: fc.record({ x: axis, y: axis }),
    elapsedSec: fc.double({ min: 0, max: 5, noNaN: true }),
  });

  fc.assert(
    fc.property(fc.array(frame, { minLength: 40, maxLength: 40 }), (frames) => {
      const { bodies } = frames.reduce(
        (world, { gravity, elapsedSec }) => stepWorld({ ...world, gravity }, elapsedSec),
        buildWorld(30),
      );
      expect(bodies.every(isInsideField)).toBe(true);
    }),
    { seed: 1, numRuns: 20 },
  );
});

it('sizes discs by duration between MIN_RADIUS and MAX_RADIUS', () => {
  const entries = [0, 225, 14_400].map((durationSec) => buildEntry({ durationSec }));

  const radii = computeDiscs(entries, FIELD_SIZE).map(({ radius }) => radius);

  expect(radii).toEqual([MIN_RADIUS, (MIN_RADIUS + MAX_RADIUS) / 2, MAX_RADIUS]);
});
