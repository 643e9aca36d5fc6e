import type { ListItem } from './listSchemas';

const POSITION_STEP = 65_536;

type PositionedItem = Pick<ListItem, 'id' | 'position'>;

/** The position is at least the current time, so it also follows items that this device has not loaded. */
export function getAppendPosition(items: PositionedItem[], now: Date): number {
  return items.reduce((position, item) => Math.max(position, item.position + POSITION_STEP), now.getTime());
}

/** Returns the index of the first item whose position is not below that of its successor, or -1. */
function findUnorderedIndex(items: PositionedItem[]): number {
  return items.findIndex((item, index) => item.position >= (items[index + 1]?.position ?? Infinity));
}

function getPositionBetween(previous: PositionedItem | undefined, next: PositionedItem | undefined): number {
  if (previous && next) return Math.floor((previous.position + next.position) / 2);
  return previous ? previous.position + POSITION_STEP : (next?.position ?? 0) - POSITION_STEP;
}

function repositionItem(items: PositionedItem[], movedIndex: number): PositionedItem[] {
  const position = getPositionBetween(items[movedIndex - 1], items[movedIndex + 1]);
  return items.map((item, index) => (index === movedIndex ? { id: item.id, position } : item));
}

/**
 * Returns the new positions that give `orderedItems` ascending positions. One moved item needs one change,
 * unless no integer is left between its neighbours; any other order renumbers the items.
 */
export function calculatePositionChanges(orderedItems: PositionedItem[]): PositionedItem[] {
  const unorderedIndex = findUnorderedIndex(orderedItems);
  if (unorderedIndex === -1) return [];
  const repositionedItems =
    [unorderedIndex, unorderedIndex + 1]
      .map((movedIndex) => repositionItem(orderedItems, movedIndex))
      .find((items) => findUnorderedIndex(items) === -1) ??
    orderedItems.map(({ id }, index) => ({ id, position: index * POSITION_STEP }));
  return repositionedItems.filter((item, index) => item.position !== orderedItems[index]?.position);
}
