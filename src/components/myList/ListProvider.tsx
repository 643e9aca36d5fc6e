import { applyListWrites } from '@fantail/domain';
import { useLayoutEffect, useState, type PropsWithChildren } from 'react';
import { createStore } from 'zustand';
import { ListContext, type ListState } from '../../contexts/ListContext';
import { useServices } from '../../contexts/ServicesContext';
import { useQueueEntries } from '../../hooks/common/useQueueEntries';
import { useUid } from '../../hooks/common/useSession';
import { useStoredValue } from '../../hooks/common/useStoredValue';
import { getListQuery } from '../../services/list/listQuery';

const INITIAL_STATE: ListState = {
  items: [],
  itemsById: new Map(),
  hasServerCopy: false,
  isLoaded: false,
  stampedParkId: null,
};

/** Applies the queued writes to the server's list once, for every component that shows list state. */
export function ListProvider({ children }: PropsWithChildren) {
  const [store] = useState(() => createStore(() => INITIAL_STATE));
  const uid = useUid();
  const serverItems = useStoredValue(uid === null ? null : getListQuery(uid));
  const entries = useQueueEntries(useServices().list.queue);

  useLayoutEffect(() => {
    const writes = entries.map((entry) => entry.write);
    const items = applyListWrites(serverItems ?? [], writes).filter((item) => !item.isRemoved);
    store.setState({
      items,
      itemsById: new Map(items.map((item) => [item.id, item])),
      hasServerCopy: Array.isArray(serverItems),
      isLoaded: serverItems !== undefined,
    });
  }, [store, serverItems, entries]);

  return <ListContext value={store}>{children}</ListContext>;
}
