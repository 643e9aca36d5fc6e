import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { RADII, SHADOWS, SIZES, type ColorName } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  tinted: 'primaryText',
  outline: 'text',
  inverse: 'surface',
  success: 'success',
  destructive: 'error',
  plain: 'primaryText',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  iconName?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  iconName,
  isLoading,
  isDisabled,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = isDisabled ? 'textSecondary' : LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[isDisabled ? 'disabled' : variant], style]}
    >
      {isLoading && <ActivityIndicator color={colors[labelColor]} />}
      {!isLoading && iconName && <Icon name={iconName} size={18} color={labelColor} />}
      <AppText variant="item" color={labelColor} isCentered maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 8,
    borderRadius: RADII.control,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primaryButton, boxShadow: SHADOWS.button },
  tinted: { backgroundColor: colors.primaryTint },
  outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.textSecondary },
  inverse: { backgroundColor: colors.text },
  success: { backgroundColor: colors.successTint },
  destructive: { backgroundColor: colors.errorTint },
  plain: { minHeight: SIZES.touchTarget },
  // A disabled label can hold information, such as a countdown, so it keeps its contrast.
  disabled: { backgroundColor: colors.border },
}));
