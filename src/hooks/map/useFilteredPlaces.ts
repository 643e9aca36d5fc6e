import type { ListItem, Place } from '@fantail/domain';
import { useMemo, useState } from 'react';
import type { MapFilter } from '../../components/map/MapFilterBar';
import { useCatalog } from '../catalog/useCatalog';
import { useListItems } from '../list/useListItems';

interface FilteredPlaces {
  filter: MapFilter;
  places: Place[];
  /** Returns the places that the new filter selects. */
  applyFilter: (filter: MapFilter) => Place[];
}

function filterPlaces(places: Place[], listItems: ListItem[], filter: MapFilter): Place[] {
  if (filter.kind === 'all') return places;
  if (filter.kind === 'category') return places.filter((place) => place.categoryId === filter.categoryId);
  const listedPlaceIds = new Set(listItems.map((item) => item.placeId));
  return places.filter((place) => listedPlaceIds.has(place.id));
}

export function useFilteredPlaces(): FilteredPlaces {
  const { places } = useCatalog();
  const { items } = useListItems();
  const [filter, setFilter] = useState<MapFilter>({ kind: 'all' });
  return {
    filter,
    places: useMemo(() => filterPlaces(places, items, filter), [places, items, filter]),
    applyFilter(newFilter) {
      setFilter(newFilter);
      return filterPlaces(places, items, newFilter);
    },
  };
}
