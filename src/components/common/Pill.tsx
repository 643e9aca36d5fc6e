import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADII, TONES, type Tone } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface PillProps {
  label: string;
  tone?: Tone;
  iconName?: IconName;
  trailingIconName?: IconName;
  numberOfLines?: number;
  style?: StyleProp<ViewStyle>;
}

export function Pill({
  label,
  tone = 'primary',
  iconName,
  trailingIconName,
  numberOfLines = 1,
  style,
}: PillProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }, style]}>
      {iconName && <Icon name={iconName} size={12} color={foreground} />}
      <AppText
        variant="pill"
        color={foreground}
        numberOfLines={numberOfLines}
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIconName && <Icon name={trailingIconName} size={12} color={foreground} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
