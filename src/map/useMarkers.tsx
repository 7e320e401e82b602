import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Entry } from '../entries/entry';
import { getGoldenRank } from '../entries/goldenRank';
import { useFormatters } from '../i18n/useFormatters';
import type { MapMarker, ViewportSize } from '../services/MapView';
import { memoizeFunction } from '../utils/memoizeFunction';
import { getZoomLevel, type Camera } from './camera';
import {
  computeClusters,
  getSingleEntry,
  selectVisibleClusters,
  type Cluster,
  type SiteIndex,
} from './clusters';
import { ClusterSticker, type ClusterStickerProps } from './ClusterSticker';
import { describeCluster } from './describeCluster';
import { unprojectPoint } from './projection';

interface MarkerOptions {
  /** The whole log, which determines the golden ranks. */
  sortedEntries: readonly Entry[];
  siteIndex: SiteIndex;
  camera: Camera;
  viewportSize: ViewportSize;
  /** Any entry of the highlighted marker. */
  highlightedEntry: Entry | undefined;
  onPress: (cluster: Cluster) => void;
}

/** Returns the markers in and around the viewport. A pan describes only the ones that are new. */
export function useMarkers({
  sortedEntries,
  siteIndex,
  camera,
  viewportSize,
  highlightedEntry,
  onPress,
}: MarkerOptions): MapMarker[] {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const zoomLevel = getZoomLevel(camera);
  const { clusters, getDescription } = useMemo(
    () => ({
      clusters: computeClusters(siteIndex, zoomLevel),
      getDescription: memoizeFunction((cluster: Cluster) =>
        describeCluster(cluster, t, formatters),
      ),
    }),
    [siteIndex, zoomLevel, t, formatters],
  );

  return selectVisibleClusters(clusters, camera, viewportSize).map((cluster) => {
    const { id, entries } = cluster;
    const { sticker, label, caption } = getDescription(cluster);
    const singleEntry = getSingleEntry(entries);
    const appearance: ClusterStickerProps = {
      ...sticker,
      countText: singleEntry ? null : formatters.formatNumber(entries.length),
      isGolden: singleEntry !== undefined && getGoldenRank(sortedEntries, singleEntry) !== null,
      isSelected: highlightedEntry !== undefined && entries.includes(highlightedEntry),
    };
    return {
      id,
      appearanceKey: Object.values(appearance).join(':'),
      coordinates: unprojectPoint(cluster),
      entryShare: entries.length / siteIndex.entries.length,
      label,
      caption,
      content: <ClusterSticker {...appearance} />,
      onPress: () => onPress(cluster),
    };
  });
}
