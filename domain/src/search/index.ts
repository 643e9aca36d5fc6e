export * from './searchActivities';
export * from './searchPlaces';
export { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH, normalizeSearchText } from './searchText';
export * from './suggestPlaceNames';
