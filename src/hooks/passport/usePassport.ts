import { createPassport, type Passport } from '@fantail/domain';
import { useMemo } from 'react';
import { useCatalog } from '../catalog/useCatalog';
import { useListItems } from '../list/useListItems';

export function usePassport(): Passport {
  const { items } = useListItems();
  const catalog = useCatalog();
  return useMemo(() => createPassport(items, catalog), [items, catalog]);
}
