export { createActivityIndex, searchActivities } from './searchActivities';
export { createSearchIndex, findMatchedAlternateName, searchPlaces } from './searchPlaces';
export { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH, normalizeSearchText } from './searchText';
export { suggestPlaceNames } from './suggestPlaceNames';
