import { loadAsync, useFonts } from 'expo-font';
import { Feather, Ionicons } from '../../constants/iconSets';
import { FONT_FAMILIES } from '../../constants/theme';

const FONT_SOURCES = {
  [FONT_FAMILIES.medium]: require('../../assets/fonts/PlusJakartaSans_500Medium.ttf'),
  [FONT_FAMILIES.bold]: require('../../assets/fonts/PlusJakartaSans_700Bold.ttf'),
  [FONT_FAMILIES.extraBold]: require('../../assets/fonts/PlusJakartaSans_800ExtraBold.ttf'),
  ...Feather.font,
  ...Ionicons.font,
};

/** Starts loading before the first render. `useAppFonts` handles a failure. */
export function preloadAppFonts(): void {
  void Promise.allSettled([loadAsync(FONT_SOURCES)]);
}

/** Returns true once loading of the bundled fonts has ended. After a failure the system font is used. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_SOURCES);
  return isLoaded || error !== null;
}
