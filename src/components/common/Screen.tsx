import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../contexts/ThemeContext';

interface ScreenProps extends PropsWithChildren {
  /** Set while a picture is under the status bar. */
  hasLightStatusBar?: boolean;
}

export function Screen({ hasLightStatusBar, children }: ScreenProps) {
  const isFocused = useIsFocused();
  return (
    <View style={useStyles().screen}>
      {hasLightStatusBar && isFocused && <StatusBar style="light" />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
