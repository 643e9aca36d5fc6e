import type { Place } from '@fantail/domain';
import { useMemo, useState } from 'react';
import type { MapFilter } from '../../components/map/MapFilterBar';
import { useCatalog } from '../catalog/useCatalog';
import { useListedPlaceIds } from '../list/useListItems';

interface FilteredPlaces {
  filter: MapFilter;
  places: Place[];
  /** Returns the places that the new filter selects. */
  applyFilter: (filter: MapFilter) => Place[];
}

function filterPlaces(places: Place[], listedPlaceIds: Set<string>, filter: MapFilter): Place[] {
  if (filter.kind === 'all') return places;
  if (filter.kind === 'category') return places.filter((place) => place.categoryId === filter.categoryId);
  return places.filter((place) => listedPlaceIds.has(place.id));
}

export function useFilteredPlaces(): FilteredPlaces {
  const { places } = useCatalog();
  const listedPlaceIds = useListedPlaceIds();
  const [filter, setFilter] = useState<MapFilter>({ kind: 'all' });
  return {
    filter,
    places: useMemo(() => filterPlaces(places, listedPlaceIds, filter), [places, listedPlaceIds, filter]),
    applyFilter(newFilter) {
      setFilter(newFilter);
      return filterPlaces(places, listedPlaceIds, newFilter);
    },
  };
}
