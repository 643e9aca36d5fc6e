import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../contexts/ThemeContext';

/** Hides scrolled content under the status bar of a screen that has no header. */
export function StatusBarCover() {
  return <View style={[useStyles().cover, { height: useSafeAreaInsets().top }]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  cover: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.background },
}));
