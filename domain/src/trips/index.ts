export * from './applyTripWrites';
export * from './sharedTripSchemas';
export * from './tripContracts';
export * from './tripEvents';
export * from './tripRoute';
export * from './tripSchemas';
export * from './tripText';
