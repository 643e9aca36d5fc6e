export * from './createGpx';
