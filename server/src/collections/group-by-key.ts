/**
 * Returns one non-empty group for each key, in the order of `items`.
 * Replace it with `Map.groupBy` once Node 20 is no longer supported.
 */
export function groupByKey<Item>(
  items: Item[],
  getKey: (item: Item) => string,
): [Item, ...Item[]][] {
  const groupsByKey = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groupsByKey.get(key);
    if (group) group.push(item);
    else groupsByKey.set(key, [item]);
  }
  return [...groupsByKey.values()];
}
