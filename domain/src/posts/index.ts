export * from './blockedUsers';
export * from './postContracts';
export * from './postSchemas';
export * from './postWrites';
