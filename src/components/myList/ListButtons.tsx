import { getListItemId, type ListTarget } from '@fantail/domain';
import { useNavigation } from '@react-navigation/native';
import { useCheckOff } from '../../hooks/list/useCheckOff';
import { useListActions } from '../../hooks/list/useListActions';
import { useListItem } from '../../hooks/list/useListItems';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';

interface ListButtonsProps {
  target: ListTarget;
  /** Called before each action, for example to close the sheet that holds the buttons. */
  onAction?: () => void;
}

/** Add to List and Check Off, for a place or an activity. */
export function ListButtons({ target, onAction }: ListButtonsProps) {
  const navigation = useNavigation();
  const item = useListItem(getListItemId(target));
  const { addToList, uncheckItem } = useListActions();
  const checkOffTarget = useCheckOff();
  const isDone = item?.state === 'done';

  function addOrOpenItem(): void {
    onAction?.();
    if (item) navigation.navigate('ListItem', { itemId: item.id });
    else addToList([target]);
  }

  function toggleDone(): void {
    onAction?.();
    if (isDone) uncheckItem(item);
    else checkOffTarget(target);
  }

  return (
    <ButtonRow>
      <Button
        label={item ? 'On My List' : 'Add to List'}
        iconName={item ? 'bookmark' : 'bookmark-outline'}
        variant="tinted"
        onPress={addOrOpenItem}
      />
      <Button
        label={isDone ? 'Done' : 'Check Off'}
        accessibilityLabel={isDone ? 'Done, move back to To Do' : undefined}
        iconName="checkmark-circle"
        variant={isDone ? 'success' : 'primary'}
        onPress={toggleDone}
      />
    </ButtonRow>
  );
}
