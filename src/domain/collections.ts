export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  const chunks: Item[][] = [];
  for (let startIndex = 0; startIndex < items.length; startIndex += chunkSize) {
    chunks.push(items.slice(startIndex, startIndex + chunkSize));
  }
  return chunks;
}

export function groupItems<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const itemsByKey = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = itemsByKey.get(key);
    if (group) {
      group.push(item);
    } else {
      itemsByKey.set(key, [item]);
    }
  }
  return itemsByKey;
}

export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map(item => [item.id, item]));
}

export function removeDuplicates<Item>(items: readonly Item[]): Item[] {
  return [...new Set(items)];
}

/** Returns the items with a key in `firstKeys`, in that order, followed by the other items. */
export function moveToFront<Item, Key>(
  items: readonly Item[],
  firstKeys: readonly Key[],
  getKey: (item: Item) => Key,
): Item[] {
  return removeDuplicates([
    ...firstKeys.flatMap(key => items.filter(item => getKey(item) === key)),
    ...items,
  ]);
}

/** Of equally frequent items, returns the first. Returns undefined when `items` is empty. */
export function findMostFrequent<Item>(items: readonly Item[]): Item | undefined {
  const groups = [...groupItems(items, item => item).values()];
  return groups.sort((left, right) => right.length - left.length)[0]?.[0];
}
