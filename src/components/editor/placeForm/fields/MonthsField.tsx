import { MONTH_NAMES, type PlaceFormValues } from '@fantail/domain';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { PLACE_FIELDS } from '../../../../constants/placeFields';
import { RADII, SIZES } from '../../../../constants/theme';
import { createThemedStyles } from '../../../../contexts/ThemeContext';
import { AppText } from '../../../common/AppText';
import { Touchable } from '../../../common/Touchable';

export function MonthsField() {
  const styles = useStyles();
  const { value: months, onChange } = useController<PlaceFormValues, 'recommendedMonths'>({
    name: 'recommendedMonths',
  }).field;

  function toggleMonth(month: number): void {
    const changedMonths = months.includes(month)
      ? months.filter((other) => other !== month)
      : [...months, month];
    onChange(changedMonths.sort((first, second) => first - second));
  }

  return (
    <View style={styles.field}>
      <AppText variant="label">{PLACE_FIELDS.recommendedMonths.label}</AppText>
      <View style={styles.grid}>
        {MONTH_NAMES.map((monthName, index) => {
          const isSelected = months.includes(index + 1);
          return (
            <Touchable
              key={monthName}
              role="checkbox"
              aria-label={monthName}
              aria-checked={isSelected}
              onPress={() => toggleMonth(index + 1)}
              style={[styles.month, isSelected && styles.selectedMonth]}
            >
              <AppText variant="label" color={isSelected ? 'onAccent' : 'text'} maxFontSizeMultiplier={1.5}>
                {monthName.slice(0, 3)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  month: {
    flexBasis: '21%',
    flexGrow: 1,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedMonth: { borderColor: colors.primaryButton, backgroundColor: colors.primaryButton },
}));
