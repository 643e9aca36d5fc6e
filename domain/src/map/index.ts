export * from './bounds';
export * from './camera';
export * from './formatCoordinates';
export * from './layoutLabels';
export * from './overview';
export * from './projection';
