import type { Catalog, Place } from '../catalog';
import type { ListItem } from './listSchemas';

export interface Progress {
  doneCount: number;
  totalCount: number;
  percent: number;
}

function createProgress(doneCount: number, totalCount: number): Progress {
  // Multiplying first keeps the result exact: 29 / 50 * 100 is 57.99999999999999.
  return {
    doneCount,
    totalCount,
    percent: totalCount === 0 ? 0 : Math.floor((doneCount * 100) / totalCount),
  };
}

export function calculateListProgress(items: ListItem[]): Progress {
  return createProgress(items.filter((item) => item.state === 'done').length, items.length);
}

/** An activity inside a park does not count, because its item id is not the park's id. */
export function calculateParkProgress(items: ListItem[], nationalParks: Place[]): Progress {
  const doneIds = new Set(items.filter((item) => item.state === 'done').map((item) => item.id));
  return createProgress(nationalParks.filter((park) => doneIds.has(park.id)).length, nationalParks.length);
}

/** Returns false when the item's place is unpublished or its guide activity was removed. */
export function isItemInCatalog(item: ListItem, catalog: Catalog): boolean {
  const place = catalog.placesById.get(item.placeId);
  if (!place) return false;
  if (item.activityId === null || item.isCommunityActivity) return true;
  return place.activities.some((activity) => activity.id === item.activityId);
}

/** Returns the national park that contains `item`, or undefined when there is none or the item is the park. */
export function findContainingPark(
  item: Pick<ListItem, 'placeId' | 'activityId'>,
  catalog: Catalog,
): Place | undefined {
  const place = catalog.placesById.get(item.placeId);
  if (place?.isNationalPark) return item.activityId === null ? undefined : place;
  return place?.parentParkId ? catalog.placesById.get(place.parentParkId) : undefined;
}
