export * from './catalogContracts';
export * from './createSlug';
export * from './getCoordinatesError';
export * from './moderationContracts';
export * from './parseCoordinates';
export * from './placeEdit';
export * from './placeForm';
export * from './placeFormConversion';
