import { IconButton } from '../common/IconButton';

interface MoveButtonsProps {
  /** Names the item in the buttons' accessibility labels. */
  itemName: string;
  index: number;
  itemCount: number;
  onMove: (index: number, targetIndex: number) => void;
}

export function MoveButtons({ itemName, index, itemCount, onMove }: MoveButtonsProps) {
  return (
    <>
      <IconButton
        iconName="arrow-up"
        accessibilityLabel={`Move ${itemName} up`}
        size={34}
        isDisabled={index === 0}
        onPress={() => onMove(index, index - 1)}
      />
      <IconButton
        iconName="arrow-down"
        accessibilityLabel={`Move ${itemName} down`}
        size={34}
        isDisabled={index === itemCount - 1}
        onPress={() => onMove(index, index + 1)}
      />
    </>
  );
}
