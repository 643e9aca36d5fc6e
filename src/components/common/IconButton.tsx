import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RADII, SHADOWS, SIZES, type ColorName } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  iconName: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  /** "overlay" is for use on a picture and "floating" on a map. */
  variant?: 'filled' | 'overlay' | 'floating' | 'plain';
  color?: ColorName;
  /** The visible diameter. The touch target is never smaller than 44 points. */
  size?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  iconName,
  accessibilityLabel,
  onPress,
  variant = 'filled',
  color,
  size = 40,
  isDisabled,
  style,
}: IconButtonProps) {
  const styles = useStyles();
  const defaultColor = variant === 'overlay' ? 'onAccent' : 'primary';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.target, isDisabled && styles.disabled, style]}
    >
      <View style={[styles.circle, styles[variant], { width: size, height: size }]}>
        <Icon name={iconName} size={Math.round(size * 0.52)} color={color ?? defaultColor} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { borderRadius: RADII.pill, alignItems: 'center', justifyContent: 'center' },
  filled: { backgroundColor: colors.inputBackground },
  overlay: { backgroundColor: colors.overlay },
  floating: { backgroundColor: colors.surface, boxShadow: SHADOWS.floating },
  plain: { backgroundColor: 'transparent' },
  disabled: { opacity: 0.4 },
}));
