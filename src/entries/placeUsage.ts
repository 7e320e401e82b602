import { PLACE_GROUPS, type Entry, type PlaceGroup } from './entry';

interface PlaceUsage {
  placeGroup: PlaceGroup;
  count: number;
  lastUsedAt: number;
}

/** Returns every place group, ordered by usage count and then by most recent use. */
export function sortPlaceGroupsByUsage(sortedEntries: readonly Entry[]): PlaceGroup[] {
  const usageByGroup = new Map<PlaceGroup | null, PlaceUsage>(
    PLACE_GROUPS.map((placeGroup) => [placeGroup, { placeGroup, count: 0, lastUsedAt: 0 }]),
  );
  for (const entry of sortedEntries) {
    const usage = usageByGroup.get(entry.placeGroup);
    if (usage !== undefined) {
      usage.count += 1;
      usage.lastUsedAt = entry.startAt;
    }
  }
  // Hermes does not guarantee a stable sort, so the default order is the explicit last criterion.
  return [...usageByGroup.values()]
    .sort(
      (first, second) =>
        second.count - first.count ||
        second.lastUsedAt - first.lastUsedAt ||
        PLACE_GROUPS.indexOf(first.placeGroup) - PLACE_GROUPS.indexOf(second.placeGroup),
    )
    .map((usage) => usage.placeGroup);
}
