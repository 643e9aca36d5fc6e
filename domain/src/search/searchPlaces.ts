import type { Place } from '../catalog';
import { rankEntries } from './rankEntries';
import { containsQuery, createIndexedText, createQueryVariants } from './searchText';

interface PlaceEntry {
  place: Place;
  name: string;
  alternateNames: string;
  description: string;
}

export interface SearchIndex {
  entries: PlaceEntry[];
}

export interface PlaceFilters {
  query?: string;
  categoryId?: string | null;
  region?: string | null;
}

const MATCH_RANKS = { nameStart: 0, name: 1, alternateName: 2, description: 3 };

export function createSearchIndex(places: Place[]): SearchIndex {
  const entries = places.map((place) => ({
    place,
    name: createIndexedText(place.name),
    alternateNames: place.alternateNames.map(createIndexedText).join('\n'),
    description: createIndexedText(place.description),
  }));
  return { entries: entries.sort((first, second) => (first.name < second.name ? -1 : 1)) };
}

function getMatchRank(entry: PlaceEntry, queryVariants: string[]): number | null {
  if (containsQuery(entry.name, queryVariants)) {
    const isNameStart = queryVariants.some((variant) => entry.name.startsWith(variant));
    return isNameStart ? MATCH_RANKS.nameStart : MATCH_RANKS.name;
  }
  if (containsQuery(entry.alternateNames, queryVariants)) return MATCH_RANKS.alternateName;
  return containsQuery(entry.description, queryVariants) ? MATCH_RANKS.description : null;
}

/** Returns matching places by rank and then by name. A query under `MIN_QUERY_LENGTH` filters nothing. */
export function searchPlaces(index: SearchIndex, { query = '', categoryId, region }: PlaceFilters): Place[] {
  const queryVariants = createQueryVariants(query);
  const candidates = index.entries.filter(
    ({ place }) => (!categoryId || place.categoryId === categoryId) && (!region || place.region === region),
  );
  const matches =
    queryVariants.length === 0
      ? candidates
      : rankEntries(candidates, (entry) => getMatchRank(entry, queryVariants));
  return matches.map((entry) => entry.place);
}

/** Returns the alternate name that contains `query`, or null when the name contains it or no alternate does. */
export function findMatchedAlternateName(place: Place, query: string): string | null {
  const queryVariants = createQueryVariants(query);
  const isMatch = (name: string) => containsQuery(createIndexedText(name), queryVariants);
  return isMatch(place.name) ? null : (place.alternateNames.find(isMatch) ?? null);
}
