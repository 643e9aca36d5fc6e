import { calculateDistanceKm, type Coordinates } from '../common';
import type { Activity, Place } from './catalogSchemas';
import { PLACE_REGIONS } from './regions';

const MAX_SHORT_WALK_MINUTES = 60;

export interface PlaceActivity {
  place: Place;
  activity: Activity;
}

export interface PlaceDistance {
  place: Place;
  distanceKm: number;
}

export interface RegionSummary {
  region: string;
  placeCount: number;
  coverPlace: Place;
}

/** Keeps the first of each region's places, so that a collection spans the country. */
function selectOnePerRegion(places: Place[]): Place[] {
  return PLACE_REGIONS.flatMap((region) => places.find((place) => place.region === region) ?? []);
}

/** Returns the regions that have places. The cover is the place with the most activities. */
export function summarizeRegions(places: Place[]): RegionSummary[] {
  const placesByActivityCount = [...places].sort(
    (first, second) => second.activities.length - first.activities.length,
  );
  return selectOnePerRegion(placesByActivityCount).map((coverPlace) => ({
    region: coverPlace.region,
    placeCount: places.filter((place) => place.region === coverPlace.region).length,
    coverPlace,
  }));
}

/** Returns, for each region, the place with the shortest season that includes `month` (1 to 12). */
export function selectPlacesForMonth(places: Place[], month: number): Place[] {
  return selectOnePerRegion(
    places
      .filter((place) => place.recommendedMonths.includes(month))
      .sort((first, second) => first.recommendedMonths.length - second.recommendedMonths.length),
  );
}

export function isShortWalk({ type, durationMinutes, difficulty }: Activity): boolean {
  const isEasy = difficulty === 'easiest' || difficulty === 'easy';
  return type === 'walk' && isEasy && durationMinutes <= MAX_SHORT_WALK_MINUTES;
}

/**
 * Returns one activity that satisfies `predicate` for each region that has one. Places with more such activities
 * are preferred within a region, and come first.
 */
export function selectActivities(
  places: Place[],
  predicate: (activity: Activity) => boolean,
): PlaceActivity[] {
  const countMatches = (place: Place) => place.activities.filter(predicate).length;
  const comparePlaces = (first: Place, second: Place) => countMatches(second) - countMatches(first);
  const selectedPlaces = selectOnePerRegion([...places].sort(comparePlaces)).sort(comparePlaces);
  return selectedPlaces.flatMap((place) => {
    const activity = place.activities.find(predicate);
    return activity ? [{ place, activity }] : [];
  });
}

/** Returns `places` with their straight-line distance from `origin`, nearest first. */
export function sortPlacesByDistance(places: Place[], origin: Coordinates): PlaceDistance[] {
  return places
    .map((place) => ({ place, distanceKm: calculateDistanceKm(origin, place) }))
    .sort((first, second) => first.distanceKm - second.distanceKm);
}
