import { View } from 'react-native';
import { RADII, SIZES } from '../../../constants/theme';
import { createThemedStyles } from '../../../contexts/ThemeContext';
import { AppText } from '../../common/AppText';
import { Icon, type IconName } from '../../common/Icon';
import { Touchable } from '../../common/Touchable';

interface Swatch {
  value: string;
  label: string;
  /** The background. A swatch without one is neutral. */
  color?: string;
  iconName?: IconName;
}

interface SwatchGroupProps {
  label: string;
  swatches: Swatch[];
  selectedValue: string;
  onSelect: (value: string) => void;
}

export function SwatchGroup({ label, swatches, selectedValue, onSelect }: SwatchGroupProps) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {swatches.map(({ value, color, iconName, ...swatch }) => (
          <Touchable
            key={value}
            role="radio"
            aria-label={swatch.label}
            aria-checked={value === selectedValue}
            onPress={() => onSelect(value)}
            style={[styles.swatch, color !== undefined && { backgroundColor: color }]}
          >
            {iconName && <Icon name={iconName} size={22} color={color ? 'onAccent' : 'textSecondary'} />}
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 8 },
  swatch: {
    width: '15%',
    minWidth: SIZES.touchTarget,
    height: SIZES.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    backgroundColor: colors.inputBackground,
  },
}));
