export { createListGpx, createRoutePlanGpx } from './createGpx';
