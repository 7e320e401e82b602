import type { TFunction } from 'i18next';
import { findDominantSticker, type StickerAppearance } from '../entries/dominantSticker';
import type { Entry, Shape } from '../entries/entry';
import { sortPlaceGroupsByUsage } from '../entries/placeUsage';
import { getChoiceLabel, getShapeLabel } from '../entry-list/entryLabels';
import type { Formatters } from '../i18n/createFormatters';
import type { MapMarker } from '../services/MapView';
import { getSingleEntry, type Cluster } from './clusters';

interface ClusterDescription extends Pick<MapMarker, 'label' | 'caption'> {
  sticker: StickerAppearance;
}

/** Names the most frequent placeGroup of `entries`, or returns null when none is recorded. */
function formatCaption(entries: readonly Entry[], t: TFunction): string | null {
  const placeGroups = new Set(entries.map(({ placeGroup }) => placeGroup));
  const [dominantGroup, otherGroup] = sortPlaceGroupsByUsage(entries).filter((placeGroup) =>
    placeGroups.has(placeGroup),
  );
  if (dominantGroup === undefined) {
    return null;
  }
  const place = getChoiceLabel('placeGroup', dominantGroup, t);
  return otherGroup === undefined ? place : t('map.marker.mixedPlaces', { place });
}

function formatCountSummary(cluster: Cluster, shape: Shape | null, t: TFunction): string {
  const countKey = cluster.sites.length === 1 ? 'map.entriesHere' : 'map.marker.entriesNearby';
  const entries = t(countKey, { count: cluster.entries.length });
  return shape === null
    ? entries
    : t('map.marker.cluster', { entries, shape: getShapeLabel(shape, t) });
}

/** Returns the dominant sticker of `cluster` and the texts of its marker. */
export function describeCluster(
  cluster: Cluster,
  t: TFunction,
  { formatDateTime }: Formatters,
): ClusterDescription {
  const sticker = findDominantSticker(cluster.entries);
  const singleEntry = getSingleEntry(cluster.entries);
  const summary = singleEntry
    ? t('map.marker.entry', {
        shape: getShapeLabel(singleEntry.shape, t),
        time: formatDateTime(singleEntry.startAt),
      })
    : formatCountSummary(cluster, sticker.shape, t);

  const caption = formatCaption(cluster.entries, t);
  const label = caption === null ? summary : t('map.marker.withPlace', { place: caption, summary });
  return { sticker, label, caption };
}
