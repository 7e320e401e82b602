/** Groups `items` by key, in their order. Hermes lacks Map.groupBy. */
export function groupItems<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const itemsByKey = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = itemsByKey.get(key);
    if (group === undefined) {
      itemsByKey.set(key, [item]);
    } else {
      group.push(item);
    }
  }
  return itemsByKey;
}
