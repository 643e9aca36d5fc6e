import { View } from 'react-native';
import type { IconName } from './Icon';
import { OptionRow } from './OptionRow';
import { Sheet, type SheetProps } from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  iconName?: IconName;
  iconColor?: string;
}

interface OptionSheetProps<Value> extends Omit<SheetProps, 'children'> {
  options: readonly Option<Value>[];
  selectedValue?: Value;
  onSelect: (value: Value) => void;
}

/** A sheet for choosing one value. It closes on selection. */
export function OptionSheet<Value>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  function selectValue(value: Value): void {
    sheetProps.onClose();
    onSelect(value);
  }

  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup">
        {options.map(({ value, label, iconName, iconColor }) => (
          <OptionRow
            key={label}
            label={label}
            iconName={iconName}
            iconColor={iconColor}
            isSelected={value === selectedValue}
            onPress={() => selectValue(value)}
          />
        ))}
      </View>
    </Sheet>
  );
}
