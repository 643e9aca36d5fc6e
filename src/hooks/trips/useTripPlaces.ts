import type { Place } from '@fantail/domain';
import { useCatalog } from '../catalog/useCatalog';
import { useListItems } from '../list/useListItems';

/** Returns the published places that were checked off during a trip, most recent first. */
export function useTripPlaces(tripId: string): Place[] {
  const { placesById } = useCatalog();
  return useListItems()
    .doneItems.filter((item) => item.tripId === tripId)
    .flatMap((item) => placesById.get(item.id) ?? []);
}
