import { StyleSheet } from 'react-native';
import { ROW_LAYOUT } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface OptionRowProps {
  label: string;
  iconName?: IconName;
  iconColor?: string;
  isSelected?: boolean;
  onPress: () => void;
}

export function OptionRow({ label, iconName, iconColor, isSelected = false, onPress }: OptionRowProps) {
  return (
    <Touchable role="radio" aria-label={label} aria-checked={isSelected} onPress={onPress} style={styles.row}>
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
}

const styles = StyleSheet.create({
  row: { ...ROW_LAYOUT, minHeight: 48, paddingVertical: 8 },
  label: { flex: 1 },
});
