import type { CoreServices } from '../createCoreServices';

// SCAFFOLD
export interface CarSpotService {}

export function createCarSpotService(core: CoreServices): CarSpotService {
  return {};
}
