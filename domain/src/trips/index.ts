export * from './tripSchemas';
