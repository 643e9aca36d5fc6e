import { formatNewZealandDate, type ListItem } from '@fantail/domain';
import { useState } from 'react';
import { useCheckOff } from '../../hooks/list/useCheckOff';
import { useListActions } from '../../hooks/list/useListActions';
import { MenuRow } from '../common/MenuRow';
import { RowGroup } from '../common/RowGroup';
import { VisitDatePicker } from './VisitDatePicker';

interface ListItemOptionsProps {
  item: ListItem;
  onRemove: () => void;
}

export function ListItemOptions({ item, onRemove }: ListItemOptionsProps) {
  const checkOffTarget = useCheckOff();
  const { uncheckItem } = useListActions();
  const [isPickingDate, setIsPickingDate] = useState(false);
  return (
    <>
      <RowGroup>
        {item.doneAt !== null && (
          <MenuRow
            title="Change visit date"
            subtitle={formatNewZealandDate(item.doneAt)}
            iconName="calendar"
            tone="success"
            onPress={() => setIsPickingDate(true)}
          />
        )}
        {item.state === 'done' ? (
          <MenuRow
            title="Move back to To Do"
            iconName="arrow-undo"
            tone="info"
            trailing={null}
            onPress={() => uncheckItem(item)}
          />
        ) : (
          <MenuRow
            title="Check Off"
            iconName="checkmark-circle"
            tone="success"
            trailing={null}
            onPress={() => checkOffTarget(item)}
          />
        )}
        <MenuRow
          title="Remove from My List"
          iconName="trash"
          tone="error"
          trailing={null}
          onPress={onRemove}
        />
      </RowGroup>
      <VisitDatePicker item={item} isOpen={isPickingDate} onClose={() => setIsPickingDate(false)} />
    </>
  );
}
