import type { Entry } from './entry';

export const MAX_TAG_COUNT = 20;
export const MAX_TAG_LENGTH = 40;

/** Returns the key under which tags that differ only in case or Unicode composition are equal. */
export function getTagKey(tag: string): string {
  return tag.normalize().toLowerCase();
}

export function hasTag(tags: readonly string[], tag: string): boolean {
  const key = getTagKey(tag);
  return tags.some((other) => getTagKey(other) === key);
}

/** Appends the trimmed `text` unless it is empty or already present. */
export function addTag(tags: readonly string[], text: string): readonly string[] {
  const tag = text.trim();
  return tag === '' || hasTag(tags, tag) ? tags : [...tags, tag];
}

export function removeTag(tags: readonly string[], tag: string): readonly string[] {
  const key = getTagKey(tag);
  return tags.filter((other) => getTagKey(other) !== key);
}

/** Returns up to `maxCount` distinct tags, most recently used first. */
export function listRecentTags(sortedEntries: readonly Entry[], maxCount: number): string[] {
  // Case folding is slow on Hermes, so each spelling is folded only once.
  const seenSpellings = new Set<string>();
  let recentTags: readonly string[] = [];
  for (let index = sortedEntries.length - 1; index >= 0 && recentTags.length < maxCount; index--) {
    for (const tag of sortedEntries[index]?.tags ?? []) {
      if (!seenSpellings.has(tag)) {
        seenSpellings.add(tag);
        recentTags = addTag(recentTags, tag);
      }
    }
  }
  return recentTags.slice(0, maxCount);
}
