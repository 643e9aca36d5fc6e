export * from './mediaSchemas';
