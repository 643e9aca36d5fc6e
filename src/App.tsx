import { QueryClientProvider } from '@tanstack/react-query';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppShell } from './AppShell';
import { NativeViewsContext, type NativeViews } from './contexts/NativeViewsContext';
import { ServicesContext } from './contexts/ServicesContext';
import { preloadAppFonts } from './hooks/common/useAppFonts';
import type { Services } from './services/createServices';

void preventAutoHideAsync();
preloadAppFonts();

interface AppProps {
  services: Services;
  nativeViews: NativeViews;
}

export function App({ services, nativeViews }: AppProps) {
  return (
    <ServicesContext value={services}>
      <NativeViewsContext value={nativeViews}>
        <QueryClientProvider client={services.queryStore.queryClient}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardProvider>
                <AppShell />
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </NativeViewsContext>
    </ServicesContext>
  );
}
