import type { Entry, Shape } from './entry';

export type StickerAppearance = Pick<Entry, 'shape' | 'color'>;

/**
 * Returns the most frequent shape, with the colour of its latest entry. A tie goes to the shape
 * with the latest entry. Without any recorded shape, `shape` is null (the generic sticker).
 */
export function findDominantSticker(sortedEntries: readonly Entry[]): StickerAppearance {
  const countsByShape = new Map<Shape, number>();
  let dominantEntry = sortedEntries[sortedEntries.length - 1];
  let dominantCount = 0;
  for (const entry of sortedEntries) {
    if (entry.shape === null) {
      continue;
    }
    const count = (countsByShape.get(entry.shape) ?? 0) + 1;
    countsByShape.set(entry.shape, count);
    if (count >= dominantCount) {
      dominantCount = count;
      dominantEntry = entry;
    }
  }
  return { shape: dominantEntry?.shape ?? null, color: dominantEntry?.color ?? null };
}
