import { selectLatestVersions, type Category, type Place } from '@fantail/domain';
import { useMemo } from 'react';
import { useCatalog } from '../catalog/useCatalog';
import { useFetchedValue, type FetchedValue } from '../common/useFetchedValue';
import { useEditorQueries } from './useEditorQueries';

/** Returns the published places of the synchronized catalog together with the drafts. */
export function useEditorPlaces(): { places: Place[]; drafts: FetchedValue<Place[]> } {
  const publishedPlaces = useCatalog().places;
  const drafts = useFetchedValue(useEditorQueries().drafts);
  const places = useMemo(
    () => selectLatestVersions([...publishedPlaces, ...(drafts.value ?? [])]),
    [publishedPlaces, drafts.value],
  );
  return { places, drafts };
}

/** Unlike the catalog's categories, these include a change as soon as the server acknowledges it. */
export function useEditorCategories(): Category[] {
  const catalog = useCatalog();
  const { value } = useFetchedValue(useEditorQueries().categories);
  return [...(value ?? catalog.categories)].sort((first, second) => first.sortOrder - second.sortOrder);
}
