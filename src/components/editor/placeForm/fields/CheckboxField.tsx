import type { PlaceFormValues } from '@fantail/domain';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { PLACE_FIELDS } from '../../../../constants/placeFields';
import { SPACING } from '../../../../constants/theme';
import { AppText } from '../../../common/AppText';
import { Icon } from '../../../common/Icon';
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
      <View style={styles.text}>
        <AppText variant="item">{label}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {hint}
        </AppText>
      </View>
      <Icon
        name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
        size={28}
        color={isChecked ? 'success' : 'textSecondary'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, paddingVertical: SPACING.gap },
  text: { flex: 1 },
});
