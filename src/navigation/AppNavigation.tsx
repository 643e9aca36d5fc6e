import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { hideAsync } from 'expo-splash-screen';
import { startTransition, useEffect, useMemo, useState } from 'react';
import { SignInEffects } from '../components/signIn/SignInEffects';
import { FeedbackProvider } from '../components/feedback/FeedbackProvider';
import { ListProvider } from '../components/myList/ListProvider';
import { ParkStampSheet } from '../components/passport/ParkStampSheet';
import { GalleryRecovery } from '../components/photos/GalleryRecovery';
import { useServices } from '../contexts/ServicesContext';
import { useTheme } from '../contexts/ThemeContext';
import { createLinkingOptions } from './linking';
import { RootNavigator } from './RootNavigator';

export function AppNavigation() {
  const { config, lifecycle } = useServices();
  const { colors, isDark } = useTheme();
  const [isReady, setIsReady] = useState(false);
  const linking = useMemo(() => createLinkingOptions(config.pagesBaseUrl), [config]);
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, primary: colors.primary, background: colors.background },
    };
  }, [colors, isDark]);

  useEffect(() => {
    if (isReady) lifecycle.completeLaunch();
  }, [isReady, lifecycle]);

  function handleReady(): void {
    void hideAsync();
    // A transition renders after the first screen is displayed.
    startTransition(() => setIsReady(true));
  }

  return (
    <NavigationContainer linking={linking} theme={navigationTheme} onReady={handleReady}>
      <ListProvider>
        <FeedbackProvider>
          <RootNavigator />
          {isReady && <SignInEffects />}
          {isReady && <GalleryRecovery />}
          {isReady && <ParkStampSheet />}
        </FeedbackProvider>
      </ListProvider>
    </NavigationContainer>
  );
}
