import type { PlaceFormValues } from '@fantail/domain';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { PLACE_FIELDS } from '../../../../constants/placeFields';
import { ROW_LAYOUT, SPACING } from '../../../../constants/theme';
import { Icon } from '../../../common/Icon';
import { RowText } from '../../../common/RowText';
import { Touchable } from '../../../common/Touchable';

interface CheckboxFieldProps {
  name: 'isNationalPark' | 'isFeatured';
  hint: string;
}

export function CheckboxField({ name, hint }: CheckboxFieldProps) {
  const { value: isChecked, onChange } = useController<PlaceFormValues, typeof name>({ name }).field;
  const { label } = PLACE_FIELDS[name];
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={hint}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <RowText title={label} subtitle={hint} />
      <Icon
        name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
        size={28}
        color={isChecked ? 'success' : 'textSecondary'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { ...ROW_LAYOUT, paddingVertical: SPACING.gap },
});
