export * from './displayName';
export * from './userSchemas';
