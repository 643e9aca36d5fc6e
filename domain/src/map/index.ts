export * from './bounds';
export * from './formatCoordinates';
export * from './overview';
export * from './projection';
