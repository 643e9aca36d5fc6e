import { distance as calculateEditDistance } from 'fastest-levenshtein';
import { rankEntries } from './rankEntries';
import type { SearchIndex } from './searchPlaces';
import { createQueryVariants } from './searchText';

const MAX_SUGGESTION_COUNT = 3;
const MIN_MISSPELLING_LENGTH = 4;
const CHARACTERS_PER_EDIT = 3;
const MAX_EDIT_DISTANCE = 3;

interface Misspelling {
  query: string;
  maxDistance: number;
  fragmentPattern: RegExp;
}

/**
 * Splits `query` into `maxDistance + 1` fragments. An edit changes at most one, so text that matches none of them
 * is too distant. A normalized query has no character that needs escaping.
 */
function createFragmentPattern(query: string, maxDistance: number): RegExp {
  const fragmentLength = query.length / (maxDistance + 1);
  const fragments = Array.from({ length: maxDistance + 1 }, (_, index) =>
    query.slice(Math.round(index * fragmentLength), Math.round((index + 1) * fragmentLength)),
  );
  return new RegExp(fragments.join('|'));
}

/** Returns the smallest edit distance between `query` and any run of consecutive words in `names`. */
function calculateClosestDistance(
  { query, maxDistance, fragmentPattern }: Misspelling,
  names: string,
): number {
  if (!fragmentPattern.test(names)) return Infinity;
  const words = names.split(' ');
  let closestDistance = Infinity;
  for (let startIndex = 0; startIndex < words.length; startIndex++) {
    for (let endIndex = startIndex + 1; endIndex <= words.length; endIndex++) {
      const phrase = words.slice(startIndex, endIndex).join(' ');
      if (phrase.length > query.length + maxDistance) break;
      if (phrase.length < query.length - maxDistance || !fragmentPattern.test(phrase)) continue;
      closestDistance = Math.min(closestDistance, calculateEditDistance(query, phrase));
    }
  }
  return closestDistance;
}

/** Returns the names of the places that `query` most probably misspells, closest first. */
export function suggestPlaceNames(index: SearchIndex, query: string): string[] {
  const expandedQuery = createQueryVariants(query).at(-1) ?? '';
  if (expandedQuery.length < MIN_MISSPELLING_LENGTH) return [];
  const maxDistance = Math.min(MAX_EDIT_DISTANCE, Math.round(expandedQuery.length / CHARACTERS_PER_EDIT));
  const fragmentPattern = createFragmentPattern(expandedQuery, maxDistance);
  const misspelling = { query: expandedQuery, maxDistance, fragmentPattern };
  const closestEntries = rankEntries(index.entries, ({ name, alternateNames }) => {
    const editDistance = calculateClosestDistance(
      misspelling,
      `${name} ${alternateNames}`.replaceAll('\n', ' '),
    );
    return editDistance > 0 && editDistance <= maxDistance ? editDistance : null;
  });
  return closestEntries.slice(0, MAX_SUGGESTION_COUNT).map((entry) => entry.place.name);
}
