import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Sheet, type SheetProps } from './Sheet';
import { Touchable } from './Touchable';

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
        {options.map(({ value, label, iconName, iconColor }) => {
          const isSelected = value === selectedValue;
          return (
            <Touchable
              key={label}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => selectValue(value)}
              style={styles.option}
            >
              {iconName && <Icon name={iconName} customColor={iconColor} />}
              <AppText
                variant={isSelected ? 'item' : 'body'}
                color={isSelected ? 'primaryText' : 'text'}
                style={styles.label}
              >
                {label}
              </AppText>
              {isSelected && <Icon name="checkmark-circle" size={22} />}
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  label: { flex: 1 },
});
