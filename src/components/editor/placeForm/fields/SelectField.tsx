import type { PlaceFormValues } from '@fantail/domain';
import { useState } from 'react';
import { useController, type FieldPathByValue } from 'react-hook-form';
import { View } from 'react-native';
import { RADII, ROW_LAYOUT, SIZES } from '../../../../constants/theme';
import { createThemedStyles } from '../../../../contexts/ThemeContext';
import { AppText } from '../../../common/AppText';
import { FieldError } from '../../../common/FieldError';
import { Icon } from '../../../common/Icon';
import { OptionSheet, type Option } from '../../../common/OptionSheet';
import { Touchable } from '../../../common/Touchable';

type SelectFieldName = FieldPathByValue<PlaceFormValues, string | null>;

interface SelectFieldProps {
  name: SelectFieldName;
  label: string;
  options: Option<string | null>[];
}

export function SelectField({ name, label, options }: SelectFieldProps) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController<PlaceFormValues, SelectFieldName>({ name });
  const selectedOption = options.find((option) => option.value === value);

  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <Touchable
        aria-label={label}
        aria-valuetext={selectedOption?.label}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        style={[styles.control, error && styles.invalidControl]}
      >
        {selectedOption?.iconName && (
          <Icon name={selectedOption.iconName} customColor={selectedOption.iconColor} />
        )}
        <AppText color={selectedOption ? 'text' : 'textSecondary'} style={styles.value}>
          {selectedOption?.label ?? 'Choose'}
        </AppText>
        <Icon name="chevron-down" size={18} color="textSecondary" />
      </Touchable>
      {error?.message ? <FieldError message={error.message} /> : null}
      <OptionSheet
        isOpen={isOpen}
        title={label}
        options={options}
        selectedValue={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  control: {
    ...ROW_LAYOUT,
    minHeight: SIZES.button,
    paddingHorizontal: 14,
    borderRadius: RADII.control,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.inputBackground,
  },
  invalidControl: { borderColor: colors.error, backgroundColor: colors.surface },
  value: { flex: 1, paddingVertical: 8 },
}));
