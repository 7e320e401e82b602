import { buildEntry } from '../../../test/buildEntry';
import {
  canZoomCamera,
  convertCameraToRegion,
  convertRegionToCamera,
  getResolution,
  getScreenOffset,
  getZoomLevel,
  isInViewport,
  panCamera,
  zoomCamera,
} from '../camera';
import { buildSiteIndex, computeClusters } from '../clusters';
import { computeScale } from '../computeScale';
import { computeBounds, fitCamera, panAboveSheet, zoomIntoBounds } from '../fitCamera';
import { getMetersPerWorldUnit, projectCoordinates } from '../projection';

const SIZE = { width: 390, height: 600 };
const CAMERA = { ...projectCoordinates({ lat: 38.7, lng: -9.1 }), resolution: getResolution(12) };

function projectPairs(pairs) {
  return pairs.map(([lat, lng]) => projectCoordinates({ lat, lng }));
}

function convertThroughRegion(camera) {
  return convertRegionToCamera(convertCameraToRegion(camera, SIZE), SIZE);
}

function fitPoints(points) {
  return convertThroughRegion(fitCamera(computeBounds(points[0], points), SIZE));
}

it('keeps an integer zoom level through 200 pans that are reported as regions', () => {
  let camera = CAMERA;
  const zoomLevels = new Set();

  for (let panIndex = 0; panIndex < 200; panIndex++) {
    camera = convertThroughRegion(panCamera(camera, { x: 37, y: 211 }));
    zoomLevels.add(getZoomLevel(camera));
  }

  expect([...zoomLevels]).toEqual([12]);
});

it('keeps the point at the focus of a zoom stationary', () => {
  const focus = { x: 80, y: -120 };
  const point = panCamera(CAMERA, { x: -focus.x, y: -focus.y });

  const offset = getScreenOffset(point, zoomCamera(CAMERA, 3, focus, SIZE));

  expect(offset).toEqual({ x: expect.closeTo(focus.x), y: expect.closeTo(focus.y) });
});

it.each([2, 0.5])('stops repeated zooming by %d at a limit that it can leave', (scale) => {
  const camera = zoomCamera(CAMERA, scale ** 40, { x: 0, y: 0 }, SIZE);

  expect(canZoomCamera(camera, scale, SIZE)).toBe(false);
  expect(canZoomCamera(camera, 1 / scale, SIZE)).toBe(true);
});

it.each([
  ['one site', [38.7, -9.1], [38.7, -9.1]],
  ['two cities', [38.7, -9.1], [41.1, -8.6]],
  ['two continents', [38.7, -9.1], [-33.9, 151.2]],
  ['both sides of the antimeridian', [-16.8, 179.99], [-16.8, -179.99]],
])('fits %s in the viewport', (_name, first, second) => {
  const points = projectPairs([first, second]);

  const camera = fitPoints(points);

  expect(points.map((point) => isInViewport(point, camera, SIZE))).toEqual([true, true]);
});

it('fits across the antimeridian instead of around the world', () => {
  const points = [179.99, -179.99].map((lng) => projectCoordinates({ lat: -16.8, lng }));

  const region = convertCameraToRegion(fitPoints(points), SIZE);

  expect(Math.abs(region.longitude)).toBeCloseTo(180);
  expect(region.longitudeDelta).toBeLessThan(0.05);
});

it.each([0.001, 0.1, 10])('splits two sites %d degrees apart with one zoomIntoBounds', (offset) => {
  const siteIndex = buildSiteIndex([10, 10 + offset].map((lng) => buildEntry({ lat: 50, lng })));
  const [cluster] = computeClusters(siteIndex, 2);
  const worldCamera = { ...CAMERA, resolution: getResolution(2) };

  const camera = zoomIntoBounds(worldCamera, computeBounds(cluster, cluster.sites), SIZE);

  expect(cluster.sites).toHaveLength(2);
  expect(computeClusters(siteIndex, getZoomLevel(camera))).toHaveLength(2);
});

it.each([
  [200, -198],
  [-250, -250],
])('moves a point at y offset %d to %d for the sheet', (offsetY, expectedOffsetY) => {
  const point = panCamera(CAMERA, { x: 0, y: -offsetY });

  const camera = panAboveSheet(CAMERA, point, SIZE);

  expect(getScreenOffset(point, camera).y).toBeCloseTo(expectedOffsetY);
});

it('halves the meters per world unit at latitude 60', () => {
  const point = projectCoordinates({ lat: 60, lng: 0 });

  expect(getMetersPerWorldUnit(point)).toBeCloseTo(40_075_017 / 2);
});

it.each([
  [1, 'metric', 50, 'meters', 50],
  [25, 'metric', 2, 'kilometers', 80],
  [1, 'imperial', 200, 'feet', 60.96],
  [200, 'imperial', 10, 'miles', 80.467],
])('scales %d m per point (%s) as %d %s', (metersPerPoint, system, distance, unit, width) => {
  expect(computeScale(metersPerPoint, system)).toEqual({
    distance,
    unit,
    width: expect.closeTo(width),
  });
});
