import { useMemo } from 'react';
import { createListPack, createRegionPacks, type DownloadPack } from '../../services/downloads/downloadPacks';
import { useCatalog } from '../catalog/useCatalog';
import { useListItems } from '../list/useListItems';

export function useDownloadPacks(): { listPack: DownloadPack; regionPacks: DownloadPack[] } {
  const { places, placesById } = useCatalog();
  const { items } = useListItems();
  return useMemo(
    () => ({
      listPack: createListPack(items.flatMap(({ placeId }) => placesById.get(placeId) ?? [])),
      regionPacks: createRegionPacks(places),
    }),
    [items, places, placesById],
  );
}
