export * from './createPassport';
export * from './getStampTitle';
