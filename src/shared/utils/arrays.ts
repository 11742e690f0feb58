/** Returns `items` without `item` if it is there, and with it otherwise. */
export function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item)
    ? items.filter(other => other !== item)
    : [...items, item];
}

export function sortByCreation<Item extends { createdAt: number }>(
  items: Item[],
): Item[] {
  return [...items].sort((first, second) => first.createdAt - second.createdAt);
}
