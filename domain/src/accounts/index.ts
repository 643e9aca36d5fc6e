export * from './userSchemas';
