import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useListStore } from '../../contexts/ListContext';
import { usePlace } from '../../hooks/catalog/useCatalog';
import { useLastDefinedValue } from '../../hooks/common/useLastDefinedValue';
import { useListItem } from '../../hooks/list/useListItems';
import { IconButton } from '../common/IconButton';
import { Sheet } from '../common/Sheet';
import { VisitDatePicker } from '../myList/VisitDatePicker';
import { ParkStampDetails } from './ParkStampDetails';

/** Opens over any screen when a national park is checked off. */
export function ParkStampSheet() {
  const listStore = useListStore();
  const stampedItem = useListItem(useStore(listStore, (state) => state.stampedParkId) ?? '');
  const isOpen = stampedItem?.state === 'done';
  const [isDatePickerOpen, setIsDatePickerOpen] = useState(false);
  // The last stamped item is kept, so that the sheet still has its content while it closes.
  const item = useLastDefinedValue(isOpen ? stampedItem : undefined);
  const park = usePlace(item?.placeId);
  if (!item || !park) return null;

  function closeSheet(): void {
    listStore.setState({ stampedParkId: null });
  }

  return (
    <>
      <Sheet isOpen={isOpen} onClose={closeSheet}>
        <ParkStampDetails
          key={park.id}
          park={park}
          item={item}
          onChangeDate={() => setIsDatePickerOpen(true)}
          onClose={closeSheet}
        />
        <IconButton
          iconName="close"
          accessibilityLabel="Close"
          color="textSecondary"
          size={32}
          onPress={closeSheet}
          style={styles.closeButton}
        />
      </Sheet>
      <VisitDatePicker item={item} isOpen={isDatePickerOpen} onClose={() => setIsDatePickerOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({ closeButton: { position: 'absolute', top: 0, right: 12 } });
