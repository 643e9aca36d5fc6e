import { View } from 'react-native';
import { MenuRow, type MenuRowProps } from './MenuRow';
import { Sheet, type SheetProps } from './Sheet';

interface ActionSheetProps extends SheetProps {
  /** An entry that is false or undefined has no row. */
  actions: (MenuRowProps | false | undefined)[];
}

/** A sheet with one row for each action, below `children`. It closes before the selected action runs. */
export function ActionSheet({ actions, children, ...sheetProps }: ActionSheetProps) {
  function runAction({ onPress }: MenuRowProps): void {
    sheetProps.onClose();
    onPress();
  }

  return (
    <Sheet {...sheetProps}>
      {children}
      <View>
        {actions.map(
          (action, index) => action && <MenuRow key={index} {...action} onPress={() => runAction(action)} />,
        )}
      </View>
    </Sheet>
  );
}
