import { View } from 'react-native';
import { RADII, SIZES } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  iconName?: IconName;
  iconColor?: string;
  trailingIconName?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  iconName,
  iconColor,
  trailingIconName,
  accessibilityLabel,
}: ChipProps) {
  const styles = useStyles();
  const labelColor = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          trailingIconName && styles.chipWithTrailingIcon,
          isSelected && styles.selectedChip,
        ]}
      >
        {iconName && (
          <Icon
            name={iconName}
            size={16}
            color={isSelected ? 'onAccent' : 'primary'}
            customColor={isSelected ? undefined : iconColor}
          />
        )}
        <AppText
          variant="label"
          color={labelColor}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIconName && <Icon name={trailingIconName} size={15} color={labelColor} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: SIZES.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 38,
    minWidth: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  chipWithTrailingIcon: { gap: 4, paddingRight: 10 },
  selectedChip: { borderColor: colors.primaryButton, backgroundColor: colors.primaryButton },
  label: { flexShrink: 1 },
}));
