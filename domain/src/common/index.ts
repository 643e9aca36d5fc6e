export * from './callableContract';
export * from './createShallowSchema';
export * from './distance';
export * from './fields';
export * from './formatAge';
export * from './newZealandTime';
export * from './revision';
export * from './sunTimes';
