import type { ActivityType, Place, PlaceActivity } from '../catalog';
import { rankEntries } from './rankEntries';
import { containsQuery, createIndexedText, createQueryVariants } from './searchText';

interface ActivityEntry {
  result: PlaceActivity;
  /** The title, the place's names and the description, in rank order. */
  texts: string[];
  /** The joined `texts`, with which one scan rejects most entries. */
  fullText: string;
}

export interface ActivityIndex {
  entries: ActivityEntry[];
}

export interface ActivityFilters {
  query?: string;
  activityType?: ActivityType | null;
  region?: string | null;
}

export function createActivityIndex(places: Place[]): ActivityIndex {
  const entries = places.flatMap((place) => {
    const placeNames = [place.name, ...place.alternateNames].map(createIndexedText).join('\n');
    return place.activities.map((activity) => {
      const texts = [createIndexedText(activity.title), placeNames, createIndexedText(activity.description)];
      return { result: { place, activity }, texts, fullText: texts.join('\n') };
    });
  });
  return { entries };
}

function getMatchRank(entry: ActivityEntry, queryVariants: string[]): number | null {
  if (!containsQuery(entry.fullText, queryVariants)) return null;
  return entry.texts.findIndex((text) => containsQuery(text, queryVariants));
}

export function searchActivities(
  index: ActivityIndex,
  { query = '', activityType, region }: ActivityFilters,
): PlaceActivity[] {
  const queryVariants = createQueryVariants(query);
  const candidates = index.entries.filter(
    ({ result }) =>
      (!activityType || result.activity.type === activityType) && (!region || result.place.region === region),
  );
  const matches =
    queryVariants.length === 0
      ? candidates
      : rankEntries(candidates, (entry) => getMatchRank(entry, queryVariants));
  return matches.map((entry) => entry.result);
}
