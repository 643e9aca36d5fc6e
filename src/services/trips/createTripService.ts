import type { CoreServices } from '../createCoreServices';
import type { ListTripDependencies } from '../list/createListService';
import type { MediaStore } from '../media/createMediaStore';

// SCAFFOLD
export interface TripService extends ListTripDependencies {}

export function createTripService(core: CoreServices, mediaStore: MediaStore): TripService {
  return { loadTrips: async () => [], sendCheckOffEvent: async () => {} };
}
