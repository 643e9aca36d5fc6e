export * from './weatherFreshness';
export * from './weatherSchemas';
