import fc from 'fast-check';
import { createRandom } from '../../../dev/samples/createRandom';
import { buildEntries, buildEntry } from '../../../test/buildEntry';
import { convertRegionToCamera, getResolution, getZoomLevel, panCamera } from '../camera';
import {
  buildSiteIndex,
  computeClusters,
  MARKER_SIZE,
  OVERSCAN,
  selectVisibleClusters,
} from '../clusters';
import { getWrappedOffset, projectCoordinates } from '../projection';

const SIZE = { width: 390, height: 600 };
const LISBON = { lat: 38.7223, lng: -9.1393 };
const PROPERTY_OPTIONS = { seed: 6, numRuns: 200 };

function buildCamera(coordinates, zoomLevel) {
  return { ...projectCoordinates(coordinates), resolution: getResolution(zoomLevel) };
}

function listVisibleClusters(siteIndex, camera, size = SIZE) {
  return selectVisibleClusters(computeClusters(siteIndex, getZoomLevel(camera)), camera, size);
}

function listEntryCounts(clusters) {
  return clusters.map(({ entries }) => entries.length);
}

function wrapLongitude(degrees) {
  return ((degrees + 900) % 360) - 180;
}

function generateDecimal(min, max) {
  return fc.noBias(fc.integer({ min: min * 1e6, max: max * 1e6 })).map((value) => value / 1e6);
}

/** A region from street to world scale, with entries inside it and up to half a span outside it. */
const scenarios = fc
  .record({
    latitude: generateDecimal(-80, 80),
    longitude: fc.oneof(generateDecimal(-180, 180), fc.constantFrom(-180, 180)),
    zoomLevel: generateDecimal(0, 21),
    offsets: fc.array(fc.tuple(generateDecimal(-1, 1), generateDecimal(-1, 1)), {
      minLength: 20,
      maxLength: 60,
    }),
  })
  .map(({ latitude, longitude, zoomLevel, offsets }) => {
    const longitudeDelta = 360 / 2 ** zoomLevel;
    const latitudeDelta = Math.min(longitudeDelta, 85 - Math.abs(latitude));
    const projectY = (offset) =>
      projectCoordinates({ lat: latitude + offset * latitudeDelta, lng: 0 }).y;
    const height = ((projectY(-0.5) - projectY(0.5)) * SIZE.width * 360) / longitudeDelta;
    const size = { width: SIZE.width, height };
    const entries = offsets.map(([north, east]) =>
      buildEntry({
        lat: latitude + north * latitudeDelta,
        lng: wrapLongitude(longitude + east * longitudeDelta),
      }),
    );
    return {
      size,
      camera: convertRegionToCamera({ latitude, longitude, latitudeDelta, longitudeDelta }, size),
      siteIndex: buildSiteIndex(entries),
      visibleEntries: entries.filter((_, index) =>
        offsets[index].every((offset) => Math.abs(offset) <= 0.5),
      ),
    };
  });

it('puts each visible entry in exactly one cluster, for any region', () => {
  fc.assert(
    fc.property(scenarios, ({ siteIndex, camera, size, visibleEntries }) => {
      const entries = listVisibleClusters(siteIndex, camera, size).flatMap(
        (cluster) => cluster.entries,
      );

      for (const visibleEntry of visibleEntries) {
        expect(entries.filter((entry) => entry === visibleEntry)).toHaveLength(1);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

it('keeps any two markers at least MARKER_SIZE apart', () => {
  fc.assert(
    fc.property(scenarios, ({ siteIndex, camera }) => {
      const zoomLevel = getZoomLevel(camera);
      const clusters = computeClusters(siteIndex, zoomLevel);

      const distances = clusters.flatMap((first, index) =>
        clusters
          .slice(index + 1)
          .map(({ x, y }) =>
            Math.max(Math.abs(getWrappedOffset(x, first.x)), Math.abs(y - first.y)),
          ),
      );
      expect(Math.min(...distances) / getResolution(zoomLevel)).toBeGreaterThanOrEqual(MARKER_SIZE);
    }),
    PROPERTY_OPTIONS,
  );
});

it('keeps the id, position and entries of each cluster that stays visible after a pan', () => {
  const distances = fc.integer({ min: -300, max: 300 });
  const translations = fc.record({ x: distances, y: distances });
  fc.assert(
    fc.property(scenarios, translations, ({ siteIndex, camera, size }, translation) => {
      const previousClusters = listVisibleClusters(siteIndex, camera, size);

      const clusters = listVisibleClusters(siteIndex, panCamera(camera, translation), size);

      const selectShared = (first, second) => {
        const secondEntries = new Set(second.flatMap(({ entries }) => entries));
        return first.filter(({ entries }) => entries.some((entry) => secondEntries.has(entry)));
      };
      expect(selectShared(clusters, previousClusters)).toEqual(
        selectShared(previousClusters, clusters),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

it.each([0.05, 80])(
  'bounds the marker count by the viewport for 10,000 entries within %d degrees',
  (spanDegrees) => {
    const { getFraction } = createRandom(6);
    const entries = Array.from({ length: 10_000 }, () =>
      buildEntry({
        lat: LISBON.lat + (getFraction() - 0.5) * spanDegrees,
        lng: LISBON.lng + (getFraction() - 0.5) * spanDegrees,
      }),
    );
    const siteIndex = buildSiteIndex(entries);

    const markerCounts = Array.from(
      { length: 21 },
      (_, zoomLevel) => listVisibleClusters(siteIndex, buildCamera(LISBON, zoomLevel)).length,
    );

    const countCells = (length) => Math.floor((length + 2 * OVERSCAN) / MARKER_SIZE) + 1;
    expect(Math.max(...markerCounts)).toBeGreaterThan(50);
    expect(Math.max(...markerCounts)).toBeLessThanOrEqual(
      countCells(SIZE.width) * countCells(SIZE.height),
    );
  },
);

it('keeps fixes that are 20 m apart in one site at the highest zoom level', () => {
  const entries = [0, 0.0001, -0.0001].map((offset) =>
    buildEntry({ ...LISBON, lat: LISBON.lat + offset }),
  );

  expect(listEntryCounts(computeClusters(buildSiteIndex(entries), 21))).toEqual([3]);
});

it('positions a cluster at its site with the most entries', () => {
  const entries = [buildEntry({ lat: 38.75, lng: -9.2 }), ...buildEntries({ count: 2, ...LISBON })];

  expect(computeClusters(buildSiteIndex(entries), 5)).toMatchObject([projectCoordinates(LISBON)]);
});

it('omits an entry without coordinates and includes one at latitude 0, longitude 0', () => {
  const entries = [buildEntry(), buildEntry({ lat: 0, lng: 0 })];

  expect(buildSiteIndex(entries).entries).toEqual([entries[1]]);
});

describe('across the antimeridian', () => {
  function buildIndexAt(longitudes) {
    return buildSiteIndex(longitudes.map((lng) => buildEntry({ lat: -16.8, lng })));
  }

  it('merges entries from both sides into a cluster that stays beside them', () => {
    const camera = buildCamera({ lat: -16.8, lng: -179.9 }, 8);

    const clusters = listVisibleClusters(buildIndexAt([179.99, -179.99]), camera);

    expect(listEntryCounts(clusters)).toEqual([2]);
  });

  it.each([179.995, 180, -180, -179.995])('shows both sides from longitude %d', (lng) => {
    const camera = buildCamera({ lat: -16.8, lng }, 14);

    const clusters = listVisibleClusters(buildIndexAt([179.99, -179.99, 0]), camera);

    expect(listEntryCounts(clusters)).toEqual([1, 1]);
  });

  it('treats longitudes 180 and -180 as one site', () => {
    expect(buildIndexAt([180, -180]).sites).toHaveLength(1);
  });
});
