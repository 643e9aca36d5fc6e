export * from './applyListWrites';
export * from './checkOffEvents';
export * from './createListWrite';
export * from './listPositions';
export * from './listProgress';
export * from './listSchemas';
export * from './listTargets';
