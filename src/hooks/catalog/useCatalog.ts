import type { Catalog, Category, Place } from '@fantail/domain';
import { useStore } from 'zustand';
import { useServices } from '../../contexts/ServicesContext';

export function useCatalog(): Catalog {
  return useStore(useServices().catalog.store, (state) => state.catalog);
}

export function useIsCatalogLoaded(): boolean {
  return useStore(useServices().catalog.store, (state) => state.isLoaded);
}

/** Returns undefined when the place is not published. */
export function usePlace(placeId: string | null | undefined): Place | undefined {
  return useStore(useServices().catalog.store, ({ catalog }) => catalog.placesById.get(placeId ?? ''));
}

export function useCategory(categoryId: string | undefined): Category | undefined {
  return useStore(useServices().catalog.store, ({ catalog }) => catalog.categoriesById.get(categoryId ?? ''));
}
