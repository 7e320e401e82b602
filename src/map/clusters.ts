import { hasCoordinates, type Coordinates } from '../entries/coordinates';
import type { Entry } from '../entries/entry';
import type { ViewportSize } from '../services/MapView';
import { getResolution, isInViewport, type Camera } from './camera';
import { groupPoints } from './groupPoints';
import { projectCoordinates, type WorldPoint } from './projection';

/** The width and height of a marker, and so the least distance between two, in points. */
export const MARKER_SIZE = 60;
/** Clusters within this many points of the viewport are drawn too, so that a pan reveals them. */
export const OVERSCAN = 200;
/** At this level a marker covers 40 to 70 m, which is about the error of an indoor fix. */
const SITE_ZOOM_LEVEL = 17;
const SITE_SPACING = MARKER_SIZE * getResolution(SITE_ZOOM_LEVEL);

/** The entries of one toilet, which no zoom level splits. It has the id of its first entry. */
export interface Site extends WorldPoint {
  id: string;
  entryCount: number;
}

export interface SiteIndex {
  /** The entries that have coordinates, sorted by startAt. */
  entries: readonly (Entry & Coordinates)[];
  /** The site of each of `entries`, at the same index. */
  entrySites: readonly Site[];
  /** Each site once, by descending entryCount. */
  sites: readonly Site[];
}

/** The sites under one marker. It has the id and the position of the one with the most entries. */
export interface Cluster extends WorldPoint {
  id: string;
  sites: Site[];
  /** Sorted by startAt. */
  entries: Entry[];
}

export function buildSiteIndex(sortedEntries: readonly Entry[]): SiteIndex {
  const entries = sortedEntries.filter(hasCoordinates);
  const sites: Site[] = [];
  const points = entries.map(projectCoordinates);
  const entrySites = groupPoints(points, SITE_SPACING, ({ x, y }, index) => {
    const site = { id: (entries[index] as Entry).id, x, y, entryCount: 0 };
    sites.push(site);
    return site;
  });
  for (const site of entrySites) {
    site.entryCount += 1;
  }
  sites.sort((first, second) => second.entryCount - first.entryCount);
  return { entries, entrySites, sites };
}

/** Returns the clusters of the whole world. They depend on no region, so a pan never changes them. */
export function computeClusters(
  { entries, entrySites, sites }: SiteIndex,
  zoomLevel: number,
): Cluster[] {
  const clusters: Cluster[] = [];
  const spacing = MARKER_SIZE * getResolution(zoomLevel);
  const siteClusters = groupPoints(sites, spacing, ({ id, x, y }) => {
    const cluster: Cluster = { id, x, y, sites: [], entries: [] };
    clusters.push(cluster);
    return cluster;
  });

  const clustersBySite = new Map<Site, Cluster>();
  sites.forEach((site, index) => {
    const cluster = siteClusters[index] as Cluster;
    cluster.sites.push(site);
    clustersBySite.set(site, cluster);
  });
  entries.forEach((entry, index) =>
    clustersBySite.get(entrySites[index] as Site)?.entries.push(entry),
  );
  return clusters;
}

export function selectVisibleClusters(
  clusters: readonly Cluster[],
  camera: Camera,
  { width, height }: ViewportSize,
): Cluster[] {
  // A visible entry can be SITE_SPACING from its marker, which exceeds OVERSCAN from level 19.
  const margin = OVERSCAN + SITE_SPACING / camera.resolution;
  const size = { width: width + 2 * margin, height: height + 2 * margin };
  return clusters.filter((cluster) => isInViewport(cluster, camera, size));
}

/** Returns the only element of `entries`, or undefined when entries.length is not 1. */
export function getSingleEntry(entries: readonly Entry[]): Entry | undefined {
  return entries.length === 1 ? entries[0] : undefined;
}
