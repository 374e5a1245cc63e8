export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/** Equivalent of `Map.groupBy`, which neither Node 20 nor Hermes provides. */
export function groupItems<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

/** Removes `item` if `items` contains it, and appends it otherwise. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** Returns the items in the order of `ids`, skipping each id that `itemsById` lacks. */
export function findItemsByIds<Item>(
  ids: readonly string[],
  itemsById: ReadonlyMap<string, Item>,
): Item[] {
  return ids.map((id) => itemsById.get(id)).filter((item) => item !== undefined);
}

export function swapItems<Item>(
  items: readonly Item[],
  firstIndex: number,
  secondIndex: number,
): Item[] {
  const result = [...items];
  result[firstIndex] = items[secondIndex];
  result[secondIndex] = items[firstIndex];
  return result;
}

export function* splitIntoBatches<Item>(
  items: readonly Item[],
  batchSize: number,
): Generator<Item[]> {
  for (let offset = 0; offset < items.length; offset += batchSize) {
    yield items.slice(offset, offset + batchSize);
  }
}
