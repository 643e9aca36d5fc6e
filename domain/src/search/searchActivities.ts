import type { ActivityType, Place, PlaceActivity } from '../catalog';
import { rankEntries } from './rankEntries';
import { containsQuery, createIndexedText, createQueryVariants } from './searchText';

interface ActivityEntry {
  result: PlaceActivity;
  /** The title, the place's names and the description, in rank order. */
  texts: string[];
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
    return place.activities.map((activity) => ({
      result: { place, activity },
      texts: [createIndexedText(activity.title), placeNames, createIndexedText(activity.description)],
    }));
  });
  return { entries };
}

function getMatchRank(entry: ActivityEntry, queryVariants: string[]): number | null {
  const textIndex = entry.texts.findIndex((text) => containsQuery(text, queryVariants));
  return textIndex === -1 ? null : textIndex;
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
