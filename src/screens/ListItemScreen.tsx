import { useState } from 'react';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ListItemForm } from '../components/myList/ListItemForm';
import { useListItem } from '../hooks/list/useListItems';
import type { ScreenProps } from '../navigation/types';

export function ListItemScreen({ route }: ScreenProps<'ListItem'>) {
  const currentItem = useListItem(route.params.itemId);
  // The form keeps its text when the item is removed, during the closing transition or by another device.
  const [initialItem] = useState(currentItem);
  const item = currentItem ?? initialItem;
  return (
    <Screen>
      <ScreenHeader title="On your list" subtitle={item?.title} backKind="close" />
      {item && <ListItemForm item={item} />}
    </Screen>
  );
}
