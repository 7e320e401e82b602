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
  const tagsByKey = new Map<string, string>();
  for (let index = sortedEntries.length - 1; index >= 0 && tagsByKey.size < maxCount; index--) {
    for (const tag of sortedEntries[index]?.tags ?? []) {
      const key = getTagKey(tag);
      tagsByKey.set(key, tagsByKey.get(key) ?? tag);
    }
  }
  return [...tagsByKey.values()].slice(0, maxCount);
}
