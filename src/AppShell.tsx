import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { CrashFallback } from './components/feedback/CrashFallback';
import { useServices } from './contexts/ServicesContext';
import { ThemeContext } from './contexts/ThemeContext';
import { useIsCatalogLoaded } from './hooks/catalog/useCatalog';
import { useAppFonts } from './hooks/common/useAppFonts';
import { useAppTheme } from './hooks/common/useAppTheme';
import { useIsSessionLoaded } from './hooks/common/useSession';
import { AppNavigation } from './navigation/AppNavigation';

/** Waits behind the splash screen for local reads only: fonts, the theme, the stored uid and the catalog overlay. */
export function AppShell() {
  const { crashReporter, lifecycle } = useServices();
  const theme = useAppTheme();
  const areFontsLoaded = useAppFonts();
  const isSessionLoaded = useIsSessionLoaded();
  const isCatalogLoaded = useIsCatalogLoaded();
  if (!theme || !areFontsLoaded || !isSessionLoaded || !isCatalogLoaded) return null;

  function handleRenderError(error: unknown): void {
    crashReporter.recordError(error);
    // Unsent changes must reach the server even when no screen can render.
    lifecycle.completeLaunch();
  }

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <ErrorBoundary FallbackComponent={CrashFallback} onError={handleRenderError}>
        <AppNavigation />
      </ErrorBoundary>
    </ThemeContext>
  );
}
