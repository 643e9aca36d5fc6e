export * from './getHighwayLines';
