export * from './catalog';
export * from './catalogOverlay';
export * from './catalogSchemas';
export * from './collections';
export * from './defaultIllustration';
export * from './regions';
