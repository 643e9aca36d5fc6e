import type { Coordinates } from '../common';
import type { ArticleDocument, Category, Place, PlaceDocument } from './catalogSchemas';

export interface CatalogContent {
  places: Place[];
  categories: Category[];
}

/** The published guide with its lookup tables. */
export interface Catalog extends CatalogContent {
  placesById: ReadonlyMap<string, Place>;
  categoriesById: ReadonlyMap<string, Category>;
  nationalParks: Place[];
}

export interface NamedCoordinates extends Coordinates {
  name: string;
}

export function createCatalog(content: CatalogContent): Catalog {
  const places = content.places.filter((place) => place.status === 'published');
  const categories = [...content.categories].sort((first, second) => first.sortOrder - second.sortOrder);
  return {
    places,
    categories,
    placesById: new Map(places.map((place) => [place.id, place])),
    categoriesById: new Map(categories.map((category) => [category.id, category])),
    nationalParks: places.filter((place) => place.isNationalPark),
  };
}

/** Returns the location that directions, routes and weather use for `place`. */
export function getAccessPoint(place: Pick<Place, 'name' | 'lat' | 'lng' | 'accessPoint'>): NamedCoordinates {
  return place.accessPoint ?? { name: place.name, lat: place.lat, lng: place.lng };
}

/** Returns true when the access point has the name of `place`, or either part of its dual name. */
export function isAccessPointNamedAfterPlace(place: Place): boolean {
  return [place.name, ...place.name.split(' / ')].includes(getAccessPoint(place).name);
}

/** Returns the place with those of `articleDocuments` that belong to it, in their stored order. */
export function joinPlaceArticles(placeDocument: PlaceDocument, articleDocuments: ArticleDocument[]): Place {
  const articles = articleDocuments
    .filter((article) => article.placeId === placeDocument.id)
    .sort((first, second) => first.sortOrder - second.sortOrder)
    .map(({ id, placeId, title, url, source }) => ({ id, placeId, title, url, source }));
  return { ...placeDocument, articles };
}

/** Returns the version of each entry that has the latest `updatedAt`. Of equal versions, the first is kept. */
export function selectLatestVersions<Entry extends Place | Category>(entries: Entry[]): Entry[] {
  const entriesById = new Map<string, Entry>();
  for (const entry of entries) {
    if (entry.updatedAt > (entriesById.get(entry.id)?.updatedAt ?? '')) entriesById.set(entry.id, entry);
  }
  return [...entriesById.values()];
}
