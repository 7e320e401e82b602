import { useTranslation } from 'react-i18next';
import type { Entry } from '../entries/entry';
import { getGoldenRank } from '../entries/goldenRank';
import { getShapeLabel } from '../entry-list/entryLabels';
import { useFormatters } from '../i18n/useFormatters';
import type { MapMarker } from '../services/MapView';
import type { Cluster } from './clusters';
import { ClusterSticker, type ClusterStickerProps } from './ClusterSticker';
import { unprojectPoint } from './projection';

interface MarkerOptions {
  /** The whole log, which determines the golden ranks. */
  sortedEntries: readonly Entry[];
  /** Any one of the entries that the sheet shows. */
  selectedEntry: Entry | undefined;
  onPress: (cluster: Cluster) => void;
}

export function useBuildMarker({
  sortedEntries,
  selectedEntry,
  onPress,
}: MarkerOptions): (cluster: Cluster) => MapMarker {
  const { t } = useTranslation();
  const { formatDateTime, formatNumber } = useFormatters();

  function getEntryLabel({ shape, startAt }: Entry): string {
    return t('map.marker.entry', { shape: getShapeLabel(shape, t), time: formatDateTime(startAt) });
  }

  function getClusterLabel({ entries, sites, sticker }: Cluster): string {
    const countKey = sites.length === 1 ? 'map.entriesHere' : 'map.marker.entriesNearby';
    const countLabel = t(countKey, { count: entries.length });
    return sticker.shape === null
      ? countLabel
      : t('map.marker.cluster', { entries: countLabel, shape: getShapeLabel(sticker.shape, t) });
  }

  return (cluster) => {
    const { id, entries, sticker } = cluster;
    const singleEntry = entries.length === 1 ? entries[0] : undefined;
    const appearance: ClusterStickerProps = {
      ...sticker,
      countText: singleEntry ? null : formatNumber(entries.length),
      isGolden: singleEntry !== undefined && getGoldenRank(sortedEntries, singleEntry) !== null,
      isSelected: selectedEntry !== undefined && entries.includes(selectedEntry),
    };
    return {
      id,
      appearanceKey: Object.values(appearance).join(':'),
      coordinates: unprojectPoint(cluster),
      label: singleEntry ? getEntryLabel(singleEntry) : getClusterLabel(cluster),
      content: <ClusterSticker {...appearance} />,
      onPress: () => onPress(cluster),
    };
  };
}
