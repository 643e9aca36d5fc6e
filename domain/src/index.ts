// Each area re-exports by name. With `export *` there, launch would evaluate every module and build every schema.
export * from './accounts';
export * from './catalog';
export * from './common';
export * from './editor';
export * from './export';
export * from './list';
export * from './map';
export * from './media';
export * from './passport';
export * from './posts';
export * from './routing';
export * from './search';
export * from './trips';
export * from './weather';
