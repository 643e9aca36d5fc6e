/** Returns `items` with the item of the same id replaced by `item`, or with `item` appended. */
export function upsertItem<Item extends { id: string }>(items: Item[] | null, item: Item): Item[] {
  const storedItems = items ?? [];
  const index = storedItems.findIndex(({ id }) => id === item.id);
  return index === -1 ? [...storedItems, item] : storedItems.with(index, item);
}
