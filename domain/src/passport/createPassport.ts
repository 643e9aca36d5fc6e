import { REGIONS, type Catalog, type Category, type Place } from '../catalog';
import type { ListItem } from '../list';

export interface PassportStamp {
  park: Place;
  /** Null until the park is checked off. */
  visitedAt: string | null;
}

export interface CategoryTotal {
  category: Category;
  doneCount: number;
  totalCount: number;
}

export interface Passport {
  /** Visited parks in visiting order, then the others from north to south. */
  stamps: PassportStamp[];
  visitedParkCount: number;
  visitedPlaceCount: number;
  /** The regions with a checked-off place or activity. */
  visitedRegions: string[];
  categoryTotals: CategoryTotal[];
}

function getVisitTimeMs({ visitedAt }: PassportStamp): number {
  return visitedAt === null ? Number.MAX_SAFE_INTEGER : Date.parse(visitedAt);
}

/** Derives the passport from the list. Only published places count. */
export function createPassport(items: ListItem[], catalog: Catalog): Passport {
  const doneItems = items.filter((item) => item.state === 'done');
  const doneAtByItemId = new Map(doneItems.map((item) => [item.id, item.doneAt]));
  const regions = new Set(doneItems.map((item) => catalog.placesById.get(item.placeId)?.region));
  const countVisited = (places: Place[]): number => places.filter(({ id }) => doneAtByItemId.has(id)).length;

  return {
    stamps: catalog.nationalParks
      .map((park) => ({ park, visitedAt: doneAtByItemId.get(park.id) ?? null }))
      .sort(
        (first, second) => getVisitTimeMs(first) - getVisitTimeMs(second) || second.park.lat - first.park.lat,
      ),
    visitedParkCount: countVisited(catalog.nationalParks),
    visitedPlaceCount: countVisited(catalog.places),
    visitedRegions: REGIONS.filter((region) => regions.has(region)),
    categoryTotals: catalog.categories.flatMap((category) => {
      const places = catalog.places.filter((place) => place.categoryId === category.id);
      return places.length > 0
        ? { category, doneCount: countVisited(places), totalCount: places.length }
        : [];
    }),
  };
}
