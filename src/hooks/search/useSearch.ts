import {
  createActivityIndex,
  createSearchIndex,
  MAX_QUERY_LENGTH,
  searchActivities,
  searchPlaces,
  sortPlacesByDistance,
  suggestPlaceNames,
  type ActivityType,
  type Coordinates,
  type Place,
  type PlaceActivity,
} from '@fantail/domain';
import memoizeOne from 'memoize-one';
import { useMemo } from 'react';
import { useCatalog } from '../catalog/useCatalog';

export interface SearchFilters {
  query: string;
  categoryId: string | null;
  activityType: ActivityType | null;
  region: string | null;
  isSortedByDistance: boolean;
}

export const EMPTY_SEARCH_FILTERS: SearchFilters = {
  query: '',
  categoryId: null,
  activityType: null,
  region: null,
  isSortedByDistance: false,
};

// Each index is built on first use and shared by every screen until the catalog changes.
const getSearchIndex = memoizeOne(createSearchIndex);
const getActivityIndex = memoizeOne(createActivityIndex);

/** Returns matching places by rank, or nearest first when `origin` is given. */
export function usePlaceSearch(
  { query, categoryId, region }: Partial<SearchFilters>,
  origin: Coordinates | null = null,
): Place[] {
  const { places } = useCatalog();
  return useMemo(() => {
    const matches = searchPlaces(getSearchIndex(places), { query, categoryId, region });
    return origin ? sortPlacesByDistance(matches, origin).map(({ place }) => place) : matches;
  }, [places, query, categoryId, region, origin]);
}

export function useActivitySearch({ query, activityType, region }: SearchFilters): PlaceActivity[] {
  const { places } = useCatalog();
  return useMemo(
    () => searchActivities(getActivityIndex(places), { query, activityType, region }),
    [places, query, activityType, region],
  );
}

export function useSpellingSuggestions(query: string): string[] {
  const { places } = useCatalog();
  return useMemo(
    () => (query.length > MAX_QUERY_LENGTH ? [] : suggestPlaceNames(getSearchIndex(places), query)),
    [places, query],
  );
}
