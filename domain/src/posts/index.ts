export * from './blockedUsers';
export * from './postContracts';
export * from './postFilter';
export * from './postSchemas';
export * from './postWrites';
