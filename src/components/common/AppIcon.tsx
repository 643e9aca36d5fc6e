import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { GRADIENTS, RADII } from '../../constants/theme';
import { BrandMark } from './BrandMark';

export const APP_ICON_SIZE = 72;

export function AppIcon({ style }: { style?: StyleProp<ViewStyle> }) {
  return (
    <LinearGradient aria-hidden colors={GRADIENTS.list} style={[styles.icon, style]}>
      <BrandMark size={52} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  icon: {
    width: APP_ICON_SIZE,
    height: APP_ICON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.gradient,
  },
});
